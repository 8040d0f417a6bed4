import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Countdown } from '../../components';
import { FixtureHeading } from './FixtureHeading';
import { ReminderSwitch } from './ReminderSwitch';
import { useOpenMatch } from './useOpenMatch';

/** The next match at the top of the Matches tab. */
export function KickoffCard({ match }) {
  const { t } = useTranslation();
  const openMatch = useOpenMatch();
  return (
    <Card
      variant="highlighted"
      title={t('matches.next.title')}
      accessory={
        <Countdown
          variant="figureLarge"
          targetAt={match.kickoffAt}
          endedLabel={t('matches.next.kickedOff')}
          style={styles.countdown}
        />
      }
    >
      <FixtureHeading match={match} />
      <ReminderSwitch />
      <Button
        icon={ScanSearch}
        label={t('matches.next.analyze')}
        onPress={() => openMatch(match)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ countdown: { flexShrink: 0 } });
