import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { Badge, DividedList, ListRow, Sheet } from '../../components';

const ICONS_BY_ROUTE = {
  Formation: Shirt,
  TalentCalculator: Calculator,
  Compare: GitCompareArrows,
};

export function SquadToolsSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTool(route) {
    onClose();
    navigation.navigate(route);
  }

  return (
    <Sheet title={t('squad.tools.title')} isOpen={isOpen} onClose={onClose}>
      <DividedList>
        {Object.entries(ICONS_BY_ROUTE).map(([route, icon]) => (
          <ListRow
            key={route}
            leading={<Badge icon={icon} />}
            title={t(`squad.tools.${route}.title`)}
            subtitle={t(`squad.tools.${route}.description`)}
            onPress={() => openTool(route)}
            testID={`tool-${route}`}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
