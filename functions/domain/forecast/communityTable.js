import clamp from 'lodash/clamp.js';
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import { YOUNGEST_AGE } from '../calendar.js';
import { MAX_LEVEL } from '../skills.js';
import { AGEING_AGE } from './costCurve.js';

export const MINIMUM_COMMUNITY_SAMPLES = 20;

const SEARCH_RADII = [0, 1, 2];
const LAST_CELL_AGE = AGEING_AGE - 1 + Math.max(...SEARCH_RADII);
const JUNIOR_RANGE_QUANTILES = { low: 0.1, high: 0.9 };

// Histogram bins are 6% wide and cover 1 to 33 weeks, which bounds the number of counters.
const BIN_RATIO = 1.06;
const BIN_COUNT = 61;

function getCellKey(age, level) {
  return `a${age}l${level}`;
}

function getGroupKey(pop) {
  if (pop.isJunior) return 'junior';
  if (pop.skill === 'stamina') return 'stamina';
  return getCellKey(clamp(pop.age, YOUNGEST_AGE, AGEING_AGE - 1), pop.fromLevel);
}

function getBinIndex(talent) {
  return clamp(Math.round(Math.log(talent) / Math.log(BIN_RATIO)), 0, BIN_COUNT - 1);
}

/** Histogram counts of `communityPops` as `{'<group>_<bin>': count}`. Counts merge by addition. */
export function countCommunityPops(communityPops) {
  return countBy(communityPops, (pop) => `${getGroupKey(pop)}_${getBinIndex(pop.talent)}`);
}

export function mergeCommunityCounts(countMaps) {
  const merged = {};
  for (const [key, count] of countMaps.flatMap(Object.entries)) {
    merged[key] = (merged[key] ?? 0) + count;
  }
  return merged;
}

/** The `quantile` of a non-empty histogram, interpolated inside its bin. */
function getQuantile(histogram, quantile) {
  let remaining = sum(histogram) * quantile;
  let binIndex = 0;
  while (remaining > histogram[binIndex]) {
    remaining -= histogram[binIndex];
    binIndex += 1;
  }
  return round(BIN_RATIO ** (binIndex - 0.5 + remaining / histogram[binIndex]), 2);
}

function sumHistograms(binsByGroup, groupKeys) {
  const histogram = new Array(BIN_COUNT).fill(0);
  for (const groupKey of groupKeys) {
    for (const { binIndex, count } of binsByGroup[groupKey] ?? []) histogram[binIndex] += count;
  }
  return histogram;
}

function getMedianEntry(binsByGroup, groupKeys) {
  const histogram = sumHistograms(binsByGroup, groupKeys);
  const sampleSize = sum(histogram);
  if (sampleSize < MINIMUM_COMMUNITY_SAMPLES) return null;
  return { talent: getQuantile(histogram, 0.5), sampleSize };
}

function getCellEntry(binsByGroup, age, level) {
  for (const radius of SEARCH_RADII) {
    const offsets = range(-radius, radius + 1);
    const cellKeys = offsets.flatMap((ageOffset) =>
      offsets.map((levelOffset) => getCellKey(age + ageOffset, level + levelOffset)),
    );
    const entry = getMedianEntry(binsByGroup, cellKeys);
    if (entry) return { ...entry, radius };
  }
  return null;
}

function getJuniorEntry(binsByGroup) {
  const histogram = sumHistograms(binsByGroup, ['junior']);
  const sampleSize = sum(histogram);
  if (sampleSize === 0) return null;
  return {
    weeksPerLevel: getQuantile(histogram, 0.5),
    low: getQuantile(histogram, JUNIOR_RANGE_QUANTILES.low),
    high: getQuantile(histogram, JUNIOR_RANGE_QUANTILES.high),
    sampleSize,
  };
}

/**
 * The medians that the app caches: `{cells, overall, stamina, junior}`. A cell is already widened
 * until it has enough samples, and is absent when ±2 is not enough.
 */
export function buildTableFromCounts(counts) {
  const binsByGroup = {};
  for (const [key, count] of Object.entries(counts)) {
    const [groupKey, binIndex] = key.split('_');
    (binsByGroup[groupKey] ??= []).push({ binIndex: Number(binIndex), count });
  }

  const cells = {};
  const cellKeys = [];
  for (const age of range(YOUNGEST_AGE, LAST_CELL_AGE + 1)) {
    for (const level of range(MAX_LEVEL)) {
      const entry = getCellEntry(binsByGroup, age, level);
      if (entry) cells[getCellKey(age, level)] = entry;
      cellKeys.push(getCellKey(age, level));
    }
  }
  return {
    cells,
    overall: getMedianEntry(binsByGroup, cellKeys),
    stamina: getMedianEntry(binsByGroup, ['stamina']),
    junior: getJuniorEntry(binsByGroup),
  };
}

export function buildCommunityTable(communityPops) {
  return buildTableFromCounts(countCommunityPops(communityPops));
}

/** `{talent, sampleSize, radius?}` or null. `radius` is absent when all ages and levels are pooled. */
export function getCommunityMedian(communityTable, { skill, age, level }) {
  if (skill === 'stamina') return communityTable?.stamina ?? null;
  return communityTable?.cells?.[getCellKey(age, level)] ?? communityTable?.overall ?? null;
}

/** The juniors' median weeks per level, with the 10th and 90th percentile as `low` and `high`. */
export function getJuniorMedian(communityTable) {
  return communityTable?.junior ?? { weeksPerLevel: null, low: null, high: null, sampleSize: 0 };
}
