import { useTranslation } from 'react-i18next';
import { getGraduationAge } from '../../../functions/domain/talent/index.js';
import { Card, Column, Pill, Row, Text } from '../../components';
import { useClub } from '../club/useClub';

/** The projected `graduation` of a `junior` `{age, weeksLeft}`. */
export function GraduationCard({ junior, graduation }) {
  const { t } = useTranslation();
  const age = getGraduationAge(junior, useClub());
  const { level, lowLevel, highLevel } = graduation;
  const rangePill = (
    <Pill label={t('talent.graduation.range', { low: lowLevel, high: highLevel })} />
  );
  return (
    <Card
      variant="highlighted"
      testID="graduation-card"
      title={t('talent.graduation.title')}
      accessory={lowLevel < highLevel && rangePill}
    >
      <Row gap="md">
        <Text variant="figureHero">{level}</Text>
        <Column flex gap="xxs">
          <Text variant="heading">
            {t('talent.graduation.level', { name: t(`skills.levels.${level}`) })}
          </Text>
          <Text variant="caption" tone="secondary">
            {junior.weeksLeft > 0
              ? t('talent.graduation.when', { count: junior.weeksLeft, age })
              : t('talent.graduation.now', { age })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
