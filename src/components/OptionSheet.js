import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { DividedList } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Picks one of `options` ({ value, label, description? }) and closes. */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  function selectOption(option) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <DividedList>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                title={option.label}
                titleTone={isSelected ? 'accent' : 'text'}
                subtitle={option.description}
                trailing={isSelected && <Icon icon={Check} tone="accent" />}
                onPress={() => selectOption(option)}
              />
            );
          })}
        </DividedList>
      </View>
    </Sheet>
  );
}
