import seedrandom from 'seedrandom';

/** A deterministic random source: equal `seed` values yield equal sequences. */
export function createRandom(seed) {
  const nextFloat = seedrandom(String(seed));
  const getFloat = (min = 0, max = 1) => min + nextFloat() * (max - min);
  const getInteger = (min, max) => Math.floor(getFloat(min, max + 1));

  return {
    /** From `min` inclusive to `max` exclusive. */
    getFloat,
    /** From `min` to `max`, both inclusive. */
    getInteger,
    getBoolean: (probability) => nextFloat() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
