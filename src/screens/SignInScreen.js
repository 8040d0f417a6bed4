import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Content, Icon, Logo, Row, Screen, Text } from '../components';
import { SignInForm } from '../features/session/SignInForm';
import { spacing } from '../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="sign-in-screen">
      <Content style={styles.content}>
        <Column gap="xxl" justify="center" style={styles.main}>
          <Logo />
          <Column gap="lg">
            <SignInForm />
            <Row justify="center">
              <Icon icon={ShieldCheck} tone="positive" size="iconSmall" />
              <Text variant="caption" tone="secondary">
                {t('session.passwordNotice')}
              </Text>
            </Row>
          </Column>
        </Column>
        <Text variant="caption" tone="secondary" align="center">
          {t('session.unofficial')}
        </Text>
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  main: { flexGrow: 1, paddingVertical: spacing.xl },
});
