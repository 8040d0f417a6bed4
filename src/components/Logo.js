import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, withAlpha } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

/** The mark, the two-tone wordmark and the tagline. */
export function Logo() {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <Svg aria-hidden width={96} height={72} viewBox="0 0 96 72">
        <Path
          d="M6 64h20V48h19V32h19V16h14"
          stroke={colors.accent}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Circle cx={79} cy={16} r={13} fill={withAlpha(colors.accent, 0.25)} />
        <Circle cx={79} cy={16} r={6.5} fill={colors.text} />
      </Svg>
      <Text role="heading" variant="wordmark" maxFontSizeMultiplier={1}>
        Squad
        <Text variant="wordmark" tone="accent" maxFontSizeMultiplier={1}>
          Curve
        </Text>
      </Text>
      <Text variant="label" tone="secondary" align="center" style={{ letterSpacing: 2 }}>
        {t('common.tagline')}
      </Text>
    </Column>
  );
}
