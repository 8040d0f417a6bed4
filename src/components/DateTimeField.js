import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { colors } from '../theme';
import { Button } from './Button';
import { Row } from './Layout';

/** Android has separate dialogs for the date and the time. Each keeps the other part of `value`. */
function AndroidPickerButtons({ pickerProps }) {
  const { formatDate, formatTime } = useFormat();
  const time = pickerProps.value.getTime();
  const openDialog = (mode) => DateTimePickerAndroid.open({ ...pickerProps, mode });
  return (
    <>
      <Button
        variant="secondary"
        icon={Calendar}
        label={formatDate(time)}
        onPress={() => openDialog('date')}
      />
      <Button
        variant="secondary"
        icon={Clock}
        label={formatTime(time)}
        onPress={() => openDialog('time')}
      />
    </>
  );
}

/**
 * The platform's date and time picker. `value` and the argument of `onChange` are epoch
 * milliseconds. Screens take it from `services.components`, since it needs a native module.
 */
export function DateTimeField({ label, value, onChange }) {
  const { i18n } = useTranslation();
  const pickerProps = {
    value: new Date(value),
    onValueChange: (event, date) => onChange(date.getTime()),
  };
  return (
    <Row wrap role="group" aria-label={label}>
      {Platform.OS === 'android' ? (
        <AndroidPickerButtons pickerProps={pickerProps} />
      ) : (
        <DateTimePicker
          {...pickerProps}
          mode="datetime"
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
          locale={i18n.language}
          accessibilityLabel={label}
        />
      )}
    </Row>
  );
}
