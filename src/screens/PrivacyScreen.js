import CreditCard from 'lucide-react-native/icons/credit-card';
import Database from 'lucide-react-native/icons/database';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Content, Header, Row, Screen, Text } from '../components';
import { InfoCard } from '../features/settings/InfoCard';

const SECTION_ICONS = {
  signIn: KeyRound,
  stored: Database,
  community: Users,
  payments: CreditCard,
  control: SlidersHorizontal,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="privacy-screen">
      <Header title={t('account.privacy.title')} />
      <Content>
        <Card variant="highlighted">
          <Row gap="md">
            <Badge icon={ShieldCheck} tone="positive" size="large" />
            <Column flex gap="xs">
              <Text variant="heading">{t('account.privacy.headline')}</Text>
              <Text variant="caption" tone="secondary">
                {t('account.privacy.summary')}
              </Text>
            </Column>
          </Row>
        </Card>
        {Object.entries(SECTION_ICONS).map(([section, icon]) => (
          <InfoCard
            key={section}
            icon={icon}
            title={t(`account.privacy.sections.${section}.title`)}
            text={t(`account.privacy.sections.${section}.text`)}
          />
        ))}
      </Content>
    </Screen>
  );
}
