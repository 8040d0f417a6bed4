/** The colour of each compared record, by its index. */
export const SERIES_TONES = ['accent', 'warning', 'violet', 'positive'];

export function getShortName(record) {
  return record.surname ?? record.name.split(' ').at(-1);
}
