/** Distance of each line from the goal that the team attacks, as a fraction of the pitch. */
const LINE_DEPTHS = { GK: 0.88, DEF: 0.665, MID: 0.4, ATT: 0.135 };
const MAX_PLAYER_SPACING = 0.28;
const MAX_LINE_WIDTH = 0.96;
const MIN_LINE_SIZE_WITH_WIDE_PLAYERS = 4;
const WIDE_PLAYER_ADVANCE = 0.04;

/**
 * Fractional `{ x, y, width }` for each entry of `positions` ('GK', 'DEF', 'MID' or 'ATT'), in the
 * same order. The players of a line stand from left to right, and the team attacks towards y = 0.
 */
export function getPitchCoordinates(positions) {
  return positions.map((position, index) => {
    const isInLine = (otherPosition) => otherPosition === position;
    const lineSize = positions.filter(isInLine).length;
    const lineIndex = positions.slice(0, index).filter(isInLine).length;
    const spacing = Math.min(MAX_PLAYER_SPACING, MAX_LINE_WIDTH / lineSize);
    const isWide =
      lineSize >= MIN_LINE_SIZE_WITH_WIDE_PLAYERS && [0, lineSize - 1].includes(lineIndex);
    return {
      x: 0.5 + (lineIndex - (lineSize - 1) / 2) * spacing,
      y: LINE_DEPTHS[position] - (isWide ? WIDE_PLAYER_ADVANCE : 0),
      width: spacing,
    };
  });
}
