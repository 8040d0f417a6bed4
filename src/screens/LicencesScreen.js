import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardLink,
  Content,
  DividedList,
  Header,
  Icon,
  ListRow,
  Screen,
  Text,
} from '../components';
import { CREDITED_REPOSITORIES, PACKAGES_BY_LICENCE } from '../features/settings/licences';
import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';

export function LicencesScreen() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { run: openUrl } = useAction(links.openUrl);
  return (
    <Screen testID="licences-screen">
      <Header title={t('account.licences.title')} />
      <Content>
        <Card variant="highlighted" title={t('account.licences.creditsTitle')}>
          <Text>{t('account.licences.creditsMessage')}</Text>
          <DividedList>
            {Object.entries(CREDITED_REPOSITORIES).map(([credit, repository]) => (
              <ListRow
                key={credit}
                role="link"
                title={repository}
                subtitle={t(`account.licences.credits.${credit}`)}
                trailing={<Icon icon={ExternalLink} tone="secondary" size="iconSmall" />}
                onPress={() => openUrl(`https://github.com/${repository}`)}
              />
            ))}
          </DividedList>
        </Card>
        <Text role="heading" variant="bodyStrong">
          {t('account.licences.softwareTitle')}
        </Text>
        {Object.entries(PACKAGES_BY_LICENCE).map(([licence, packageNames]) => (
          <Card
            key={licence}
            title={licence}
            accessory={
              <CardLink
                role="link"
                label={t('account.licences.readLicence')}
                onPress={() => openUrl(`https://spdx.org/licenses/${licence}.html`)}
              />
            }
          >
            <Text variant="caption" tone="secondary">
              {packageNames.join('\n')}
            </Text>
          </Card>
        ))}
      </Content>
    </Screen>
  );
}
