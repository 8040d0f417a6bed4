import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card, Content, DividedList, Header, ListRow, Screen } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { NotificationSettingsCard } from '../features/notifications/NotificationSettingsCard';
import { CommunityCard } from '../features/settings/CommunityCard';
import { DeleteAccountRow } from '../features/settings/DeleteAccountRow';
import { ExportRow } from '../features/settings/ExportRow';
import { LanguageRow } from '../features/settings/LanguageRow';
import { PlanCard } from '../features/settings/PlanCard';
import { SignOutRow } from '../features/settings/SignOutRow';
import { useServices } from '../hooks/useServices';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { DevPanel } = useServices().components;
  return (
    <Screen testID="settings-screen">
      <Header title={t('settings.title')} />
      <Content>
        <OfflineNotice />
        <PlanCard />
        <Card title={t('settings.general')}>
          <DividedList>
            <LanguageRow />
            <ExportRow />
          </DividedList>
        </Card>
        <NotificationSettingsCard />
        <CommunityCard />
        <Card title={t('settings.information')}>
          <DividedList>
            <ListRow
              icon={Info}
              title={t('account.about.title')}
              onPress={() => navigation.navigate('About')}
            />
            <ListRow
              icon={ShieldCheck}
              title={t('account.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon={Scale}
              title={t('account.licences.title')}
              onPress={() => navigation.navigate('Licences')}
            />
          </DividedList>
        </Card>
        <Card title={t('settings.account')}>
          <DividedList>
            <SignOutRow />
            <DeleteAccountRow />
          </DividedList>
        </Card>
        {DevPanel && <DevPanel />}
      </Content>
    </Screen>
  );
}
