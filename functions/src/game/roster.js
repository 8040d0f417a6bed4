import { z } from 'zod';

const identifiedEntrySchema = z.object({ id: z.int() });

/**
 * Parses the entries of a squad or academy list to `{members, listedIds}`. A malformed entry is
 * left out of `members` but stays in `listedIds`, so that it is not taken for a departure.
 * `listedIds` is null if an entry has no readable id, since nobody is then known to have left.
 */
export function parseRoster(entries, parseMember) {
  const ids = entries.map((entry) => identifiedEntrySchema.safeParse(entry).data?.id);
  return {
    members: entries.map(parseMember).filter((member) => member !== null),
    listedIds: ids.includes(undefined) ? null : ids,
  };
}
