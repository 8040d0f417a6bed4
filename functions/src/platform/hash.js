import { createHmac } from 'node:crypto';

/** A keyed hash of `parts`, for document ids that must not reveal whom they concern. */
export function createKeyedHash({ getHashSecret }, ...parts) {
  return createHmac('sha256', getHashSecret()).update(JSON.stringify(parts)).digest('hex');
}
