import { format } from 'date-fns/format';
import { colors, radii, sizes, spacing, typography } from '../src/theme';

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.control,
  background: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

/** Stands in for src/components/DateTimeField.js in the browser preview. */
export function BrowserDateTimeField({ label, value, onChange }) {
  function handleChange({ target }) {
    if (target.value) onChange(new Date(target.value).getTime());
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}
