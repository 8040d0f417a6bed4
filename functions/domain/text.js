/** Why `text` is not a valid required input once trimmed: 'empty', 'tooLong' or null. */
export function getRequiredTextError(text, maxLength) {
  const { length } = text.trim();
  if (length === 0) return 'empty';
  return length > maxLength ? 'tooLong' : null;
}
