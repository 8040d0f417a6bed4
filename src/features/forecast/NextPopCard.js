import Pause from 'lucide-react-native/icons/pause';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, ProgressRing, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { SOURCE_LOOKS } from './sourceLooks';
import { useForecastText } from './useForecastText';

const MAX_LARGE_FIGURE_LENGTH = 3;
const LAYOUTS = {
  regular: { ringSize: 84, gap: 'lg', headlineVariant: 'figureLarge' },
  narrow: { ringSize: 68, gap: 'md', headlineVariant: 'figure' },
};
const IDLE_RINGS = {
  atCap: { icon: Trophy, tone: 'warning', progress: 1 },
  notTrained: { icon: Pause, tone: 'secondary', progress: 0 },
};

function PopRing({ skillForecast, size }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { status, progress, isProgressKnown } = skillForecast;

  if (progress === null) {
    const { icon, ...ring } = IDLE_RINGS[status];
    return (
      <ProgressRing {...ring} size={size} label={t(`forecast.verdicts.pill.${status}`)}>
        <Icon icon={icon} tone={ring.tone} size="iconLarge" />
      </ProgressRing>
    );
  }
  const percent = formatPercent(progress);
  // With the space that some languages put before "%", an approximate figure would touch the ring.
  const figure = isProgressKnown || status === 'due' ? percent : `≈${percent.replace(/\s/, '')}`;
  return (
    <ProgressRing
      progress={progress}
      size={size}
      tone={status === 'due' ? 'positive' : 'accent'}
      label={t('forecast.progressLabel', { percent })}
    >
      <Text
        variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'figureSmall' : 'figure'}
        maxFontSizeMultiplier={1}
      >
        {figure}
      </Text>
    </ProgressRing>
  );
}

function SourceLine({ skillForecast }) {
  const { formatSource } = useForecastText();
  const { icon, tone } = SOURCE_LOOKS[skillForecast.source];
  return (
    <Row gap="xs">
      <Icon icon={icon} tone={tone} size="iconSmall" />
      <Text variant="caption" tone={tone}>
        {formatSource(skillForecast)}
      </Text>
    </Row>
  );
}

/** When one skill pops. `isSoonest` says that no other skill pops earlier. Pressing it explains the estimate. */
export function NextPopCard({ skillForecast, trainingPlan, isSoonest, onPress }) {
  const { t } = useTranslation();
  const text = useForecastText();
  const isNarrow = useIsNarrowScreen();
  const layout = isNarrow ? LAYOUTS.narrow : LAYOUTS.regular;
  const hasPop = skillForecast.weeksUntilPop !== null;
  const sourceLine = hasPop && <SourceLine skillForecast={skillForecast} />;
  const step = hasPop ? text.formatStep(skillForecast) : text.formatLevel(skillForecast);
  return (
    <Card
      variant="highlighted"
      onPress={onPress}
      accessibilityHint={t('forecast.why.title')}
      testID="next-pop"
    >
      <Row gap={layout.gap}>
        <PopRing skillForecast={skillForecast} size={layout.ringSize} />
        <Column flex gap="xxs">
          <Text variant="label" tone="accent">
            {isSoonest && !isNarrow ? t('forecast.nextPop', { step }) : step}
          </Text>
          <Text variant={layout.headlineVariant}>
            {text.formatVerdict(skillForecast, 'headline')}
          </Text>
          <Text variant="caption" tone="secondary">
            {text.formatTiming(skillForecast, trainingPlan)}
          </Text>
          {!isNarrow && sourceLine}
        </Column>
      </Row>
      {isNarrow && sourceLine}
    </Card>
  );
}
