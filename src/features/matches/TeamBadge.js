import { Badge } from '../../components';
import { OPPONENT_TONE } from './matchText';

function getInitials(name) {
  const words = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  const letters = words.length > 1 ? [words[0][0], words.at(-1)[0]] : words[0].slice(0, 2);
  return letters.join('').toUpperCase();
}

/** A club's initials. Decorative: the name always stands beside it. */
export function TeamBadge({ name, tone = OPPONENT_TONE, size }) {
  return <Badge aria-hidden label={getInitials(name)} tone={tone} size={size} />;
}
