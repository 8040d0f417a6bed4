import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summarizeTrainer } from '../../../functions/domain/market/trainer.js';
import { SKILLS } from '../../../functions/domain/skills.js';
import {
  Badge,
  Card,
  Column,
  ProfileHeading,
  ProgressBar,
  Row,
  StatTile,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { AuctionCard } from './AuctionCard';

function SkillLine({ trainer, skill, isBest }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const name = t(`skills.names.${skill}`);
  const fraction = trainer.skillPercents[skill] / 100;
  return (
    <Row gap="md">
      <Column flex gap="xs">
        <Row justify="space-between">
          <Text variant={isBest ? 'bodyStrong' : 'body'}>{name}</Text>
          <Text variant="caption" tone="secondary">
            {formatPercent(fraction)}
          </Text>
        </Row>
        <ProgressBar progress={fraction} tone={isBest ? 'positive' : 'accent'} label={name} />
      </Column>
      <Text variant="figure" align="right" style={styles.level}>
        {trainer.skills[skill]}
      </Text>
    </Row>
  );
}

function StrengthCard({ bestLevel, bestSkills }) {
  const { t } = useTranslation();
  return (
    <Card variant="highlighted" title={t('market.trainer.bestSkill')}>
      <Row gap="md">
        <Text variant="figureHero" style={styles.level}>
          {bestLevel}
        </Text>
        <Column flex gap="xxs">
          <Text variant="bodyStrong">
            {bestSkills.map((skill) => t(`skills.names.${skill}`)).join(' · ')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('market.trainer.bestLevel', {
              level: bestLevel,
              levelName: t(`skills.levels.${bestLevel}`),
            })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** A trainer of the club, or one on the market with his `listing`. */
export function TrainerProfile({ trainer, listing }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { formatMoney } = useMoneyFormat();
  const { bestLevel, bestSkills, averageFraction } = summarizeTrainer(trainer);
  const role = listing ? 'listed' : (trainer.assignment ?? 'none');
  return (
    <>
      <ProfileHeading
        badge={<Badge icon={GraduationCap} tone="violet" size="large" />}
        title={trainer.name}
        subtitle={`${t(`market.trainer.roles.${role}`)} · ${t('common.years', { count: trainer.age })}`}
      />
      {listing ? (
        <AuctionCard listing={listing} />
      ) : (
        <StrengthCard bestLevel={bestLevel} bestSkills={bestSkills} />
      )}
      <Row align="stretch">
        <StatTile label={t('market.trainer.average')} value={formatPercent(averageFraction)} />
        <StatTile label={t('market.trainer.salary')} value={formatMoney(trainer.salary)} />
      </Row>
      <Card title={t('player.sections.skills')}>
        {SKILLS.map((skill) => (
          <SkillLine
            key={skill}
            trainer={trainer}
            skill={skill}
            isBest={bestSkills.includes(skill)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ level: { minWidth: spacing.xxl, flexShrink: 0 } });
