import { useTranslation } from 'react-i18next';
import { Card } from '../../components';
import { colors } from '../../theme';
import { ChartLegend } from '../forecast/chartParts';
import { JuniorChart } from './JuniorChart';

/** The chart of a junior's `history` of two or more weeks. Without an `estimate` it has no trend. */
export function JuniorLevelsCard({ history, estimate, isFormer }) {
  const { t } = useTranslation();
  const { line, graduation } = estimate ?? {};
  const summary = [
    t('talent.chart.summary', {
      first: history[0].level,
      last: history.at(-1).level,
      count: history.length,
    }),
    graduation && t('talent.chart.projection', { level: graduation.level }),
  ]
    .filter(Boolean)
    .join(' ');
  const legendEntries = [
    { label: t('talent.chart.estimates'), shape: 'dot', color: colors.text },
    line && { label: t('talent.chart.trend'), shape: 'line', color: colors.accent },
  ].filter(Boolean);
  return (
    <Card title={t('talent.chart.title')} testID="junior-levels">
      <JuniorChart
        history={history}
        line={line}
        graduation={graduation}
        isFormer={isFormer}
        summary={summary}
      />
      <ChartLegend entries={legendEntries} />
    </Card>
  );
}
