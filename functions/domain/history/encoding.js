import { POSITIONS } from '../positions.js';
import { SKILLS } from '../skills.js';

// A history is stored as one string of about 40 characters per week, in Firestore and on the phone.
// The order of COLUMNS and of the enumerations that they index is part of the stored format.
const ROW_SEPARATOR = ';';
const COLUMN_SEPARATOR = ',';
const LEVEL_RADIX = 36;
const TRAINING_KINDS = ['advanced', 'formation', 'none'];

const numberCodec = { encode: String, decode: Number };
const flagCodec = { encode: (flag) => (flag ? '1' : ''), decode: () => true, fallback: false };
const skillsCodec = {
  encode: (skills) => SKILLS.map((skill) => skills[skill].toString(LEVEL_RADIX)).join(''),
  decode: (text) =>
    Object.fromEntries(SKILLS.map((skill, index) => [skill, parseInt(text[index], LEVEL_RADIX)])),
};

function createEnumCodec(values) {
  return { encode: (value) => values.indexOf(value), decode: (text) => values[Number(text)] };
}

const COLUMNS = Object.entries({
  week: numberCodec,
  age: numberCodec,
  skills: skillsCodec,
  trainedSkill: createEnumCodec(SKILLS),
  trainingKind: createEnumCodec(TRAINING_KINDS),
  intensity: numberCodec,
  injuryDays: numberCodec,
  position: createEnumCodec(POSITIONS),
  form: numberCodec,
  value: numberCodec,
  isBaseline: flagCodec,
});

function encodeRow(row) {
  return COLUMNS.map(([field, codec]) => {
    const value = row[field] ?? null;
    return value === null ? '' : codec.encode(value);
  }).join(COLUMN_SEPARATOR);
}

function decodeRow(encodedRow) {
  const cells = encodedRow.split(COLUMN_SEPARATOR);
  const row = {};
  COLUMNS.forEach(([field, { decode, fallback = null }], index) => {
    row[field] = cells[index] ? decode(cells[index]) : fallback;
  });
  return row;
}

/** Encodes weekly rows. Every row needs `week` and `skills`; other fields can be null or absent. */
export function encodeHistory(rows) {
  return rows.map(encodeRow).join(ROW_SEPARATOR);
}

/**
 * Returns rows of `{week, age, skills, trainedSkill, trainingKind, intensity, injuryDays, position,
 * form, value, isBaseline}`. `isBaseline` marks the first row after a buy-back: no change or pop
 * may be read between it and the row before.
 */
export function decodeHistory(encodedHistory) {
  return encodedHistory ? encodedHistory.split(ROW_SEPARATOR).map(decodeRow) : [];
}
