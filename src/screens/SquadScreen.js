export function SquadScreen() {
  return null;
}
