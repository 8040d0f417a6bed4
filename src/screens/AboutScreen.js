import Constants from 'expo-constants';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Content, Header, Logo, Pill, Screen } from '../components';
import { InfoCard } from '../features/settings/InfoCard';
import { spacing } from '../theme';

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen testID="about-screen">
      <Header title={t('account.about.title')} />
      <Content>
        <Column gap="lg" align="center" style={styles.identity}>
          <Logo />
          {version && <Pill tone="secondary" label={t('account.about.version', { version })} />}
        </Column>
        <InfoCard
          icon={ChartLine}
          title={t('account.about.purposeTitle')}
          text={t('account.about.purpose')}
        />
        <InfoCard
          icon={Info}
          title={t('account.about.unofficialTitle')}
          text={t('account.about.unofficial')}
        />
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { paddingVertical: spacing.xl } });
