import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { Badge, ProfileHeading, Row, StatTile } from '../../components';

function getStatus({ isFormer, promotedPlayerId }) {
  if (!isFormer) return 'current';
  return promotedPlayerId ? 'promoted' : 'former';
}

/** The top of a junior's screen: his name, status, level, age and weeks left. */
export function JuniorHeading({ junior }) {
  const { t } = useTranslation();
  return (
    <>
      <ProfileHeading
        badge={<Badge icon={GraduationCap} size="large" />}
        title={junior.name}
        subtitle={t(`talent.junior.statuses.${getStatus(junior)}`)}
      />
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
