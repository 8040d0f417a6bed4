/** The work that runs behind every screen of a signed-in user. */
export function SignedInEffects() {
  return null;
}
