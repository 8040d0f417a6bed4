import { useTranslation } from 'react-i18next';
import { estimateRoughTalent } from '../../../functions/domain/market/potential.js';
import { getTalentGrade } from '../../../functions/domain/talent/scale.js';
import { Card, Column, Pill, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useClub, useIsPremium } from '../club/useClub';
import { LockedCard } from '../premium/LockedCard';

/** The talent of a player without a history. A player too old for an estimate gets no card. */
export function RoughTalentCard({ player }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isPremium = useIsPremium();
  const talent = estimateRoughTalent(player, useClub().today.week);
  if (talent === null) return null;
  if (!isPremium) return <LockedCard feature="talent" />;
  return (
    <Card
      title={t('talent.title')}
      accessory={<Pill tone="violet" label={t('market.player.roughEstimate')} />}
    >
      <Row gap="md">
        <Text variant="figureHero" style={{ flexShrink: 0 }}>
          {formatNumber(talent, 1)}
        </Text>
        <Column flex gap="xxs">
          <Text variant="bodyStrong">{t('talent.unit')}</Text>
          <Text variant="caption" tone="secondary">
            {t(`talent.grades.${getTalentGrade(talent)}`)}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" tone="secondary">
        {t('market.player.talentExplanation')}
      </Text>
    </Card>
  );
}
