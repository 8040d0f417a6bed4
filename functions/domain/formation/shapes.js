/** Defenders, midfielders and attackers. Every shape also has one keeper. */
export const SHAPES = [
  '4-4-2',
  '4-3-3',
  '3-5-2',
  '5-3-2',
  '4-5-1',
  '5-4-1',
  '3-4-3',
  '5-2-3',
  '2-5-3',
];

export const SLOT_COUNT = 11;

/** The number of slots in `shape` for each entry of `POSITIONS`. */
export function getSlotCounts(shape) {
  return [1, ...shape.split('-').map(Number)];
}
