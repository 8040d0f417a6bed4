import fs from 'node:fs';
import path from 'node:path';
import escapeRegExp from 'lodash/escapeRegExp.js';

/** The text of every JavaScript file under `directory` that is not a test. */
export function readSource(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => fs.readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}

function toKeyPattern(literal) {
  return new RegExp(
    `^${literal
      .split(/\$\{[^}]*\}/)
      .map(escapeRegExp)
      .join('.+')}$`,
  );
}

function matchKeyPatterns(source, expression) {
  const literals = [...source.matchAll(expression)].map(
    ({ groups }) => groups.quoted ?? groups.template,
  );
  return [...new Set(literals)].map(toKeyPattern);
}

const KEY_LITERAL = "(?:'(?<quoted>\\w+\\.[\\w.]+)'|`(?<template>\\w+\\.[^`]+)`)";

/** A pattern for each literal that is passed straight to `t`. A template's `${…}` matches any text. */
export const listTranslatedPatterns = (source) =>
  matchKeyPatterns(source, new RegExp(`\\bt\\(\\s*${KEY_LITERAL}`, 'g'));

/** A pattern for each literal that has the form of a key, wherever it stands. */
export const listMentionedPatterns = (source) =>
  matchKeyPatterns(source, new RegExp(KEY_LITERAL, 'g'));
