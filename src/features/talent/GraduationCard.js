import { useTranslation } from 'react-i18next';
import { MAX_LEVEL } from '../../../functions/domain/skills.js';
import { getGraduationAge } from '../../../functions/domain/talent/index.js';
import { Card, Column, ProgressRing, Row, Text } from '../../components';
import { useClub } from '../club/useClub';

/** The projected `graduation` of a `junior` `{age, weeksLeft}`. */
export function GraduationCard({ junior, graduation }) {
  const { t } = useTranslation();
  const age = getGraduationAge(junior, useClub());
  const { level, lowLevel, highLevel } = graduation;
  const levelText = t('talent.graduation.level', { level });
  return (
    <Card variant="highlighted" testID="graduation-card">
      <Row gap="lg">
        <ProgressRing progress={level / MAX_LEVEL} label={levelText}>
          <Text variant="figureLarge" maxFontSizeMultiplier={1}>
            {level}
          </Text>
        </ProgressRing>
        <Column flex gap="xxs">
          <Text role="heading" variant="label" tone="accent">
            {t('talent.graduation.title')}
          </Text>
          <Text variant="figureLarge">{levelText}</Text>
          <Text variant="caption">
            {junior.weeksLeft > 0
              ? t('talent.graduation.when', { count: junior.weeksLeft, age })
              : t('talent.graduation.now', { age })}
          </Text>
          {lowLevel < highLevel && (
            <Text variant="caption" tone="secondary">
              {t('talent.graduation.range', { low: lowLevel, high: highLevel })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
