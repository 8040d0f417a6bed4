import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '../../components';

/** The pop count of `report` beside `label` and who popped. `note` extends that line. */
export function PopHeadline({ report, label, note, trailing }) {
  const { t } = useTranslation();
  const seniorCount = report.seniors.poppedPlayerCount;
  const juniorCount = report.juniors.poppedPlayerCount;
  const period = t('common.weeks', { count: report.weekCount });
  const details = [
    report.weekCount > 1 && t('report.period', { period }),
    report.popCount === 0 && t('report.nobodyPopped'),
    seniorCount > 0 && t('report.seniors', { count: seniorCount }),
    juniorCount > 0 && t('report.juniors', { count: juniorCount }),
    note,
  ];
  return (
    <Row gap="md">
      <Text variant="figureHero" testID="pop-count">
        {report.popCount}
      </Text>
      <Column flex gap="xxs">
        <Text variant="heading">{label}</Text>
        <Text variant="caption" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
