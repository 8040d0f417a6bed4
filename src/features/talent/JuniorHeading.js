import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Row, StatTile, Text } from '../../components';

function getStatus({ isFormer, promotedPlayerId }) {
  if (!isFormer) return 'current';
  return promotedPlayerId ? 'promoted' : 'former';
}

/** The top of a junior's screen: his name, status, level, age and weeks left. */
export function JuniorHeading({ junior }) {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md">
        <Badge icon={GraduationCap} size="large" />
        <Column flex gap="xxs">
          <Text role="heading" variant="title">
            {junior.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`talent.junior.statuses.${getStatus(junior)}`)}
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        <StatTile label={t('talent.junior.level')} value={junior.level} />
        <StatTile label={t('talent.junior.age')} value={junior.age} />
        {!junior.isFormer && (
          <StatTile label={t('talent.junior.weeksLeft')} value={junior.weeksLeft} />
        )}
      </Row>
    </>
  );
}
