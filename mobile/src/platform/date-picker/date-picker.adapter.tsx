import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromOsloDateTime, toOsloDateTime } from '@veilogg/domain/format';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useLanguage } from '../../i18n/use-format';
import { useTheme } from '../../theme';
import type { DatePickerMode, DatePickerProps } from './date-picker.types';

const TIME_ZONE_NAME = 'Europe/Oslo';
const MONDAY = 1;

/** Supplies the half that is not being edited. It is far from any change to or from summer time. */
const BASE_DATE_TIME = { date: '2026-01-15', time: '12:00' };

/** Both locales have a 24-hour clock and weeks that start on Monday. */
const IOS_LOCALES = { nb: 'nb-NO', en: 'en-GB' };

function toPickerDate(mode: DatePickerMode, value: string): Date {
  return new Date(fromOsloDateTime({ ...BASE_DATE_TIME, [mode]: value }));
}

function fromPickerDate(mode: DatePickerMode, date: Date): string {
  return toOsloDateTime(date.toISOString())[mode];
}

/** Uses the imperative API, because the library's component resets the open dialog whenever a callback prop changes. */
function AndroidDatePicker({ mode, value, onConfirm, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** The iOS picker is an inline view that reports every change, so a sheet holds the value until Done. */
function IosDatePicker({ mode, title, value, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, colorScheme } = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  const doneButton = <Button label={t('done')} onPress={() => onConfirm(fromPickerDate(mode, date))} />;
  return (
    <Sheet title={title} onDismiss={onDismiss} footer={doneButton}>
      <DateTimePicker
        testID="date-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        timeZoneName={TIME_ZONE_NAME}
        locale={IOS_LOCALES[language]}
        themeVariant={colorScheme}
        accentColor={colors.link}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
