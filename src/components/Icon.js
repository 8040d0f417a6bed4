import { colors, sizes } from '../theme';

/** A decorative Lucide icon. `size` is a key of `sizes`, and `tone` a key of `colors`. */
export function Icon({ icon: Glyph, tone = 'text', size = 'icon', isFilled = false }) {
  const color = colors[tone];
  return (
    <Glyph
      aria-hidden
      size={sizes[size]}
      color={color}
      fill={isFilled ? color : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
