import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SheetBody } from '@/components/sheets/SheetBody';
import { useLocale, useToday } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { type Day, dayOf, timeOn } from '@/lib/rules/days';
import { Button } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { FieldButton, Labelled } from './Field';

interface CalendarSheetProps {
  title: string;
  value: Date;
  maximumDate?: Date;
  close: Close<Day>;
}

function CalendarSheet({ title, value, maximumDate, close }: CalendarSheetProps) {
  const { t, tag } = useLocale();
  const [date, setDate] = useState(value);
  return (
    <SheetBody title={title} onCancel={close}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={tag}
        value={date}
        maximumDate={maximumDate}
        onValueChange={(_, picked) => setDate(picked)}
      />
      <Button label={t('common.done')} onPress={() => close(dayOf(date))} />
    </SheetBody>
  );
}

export function DateField({ label, value, onChange, max, error, testID }: DateFieldProps) {
  const { t, date } = useLocale();
  const today = useToday();

  async function pick() {
    const range = { value: timeOn(value || today), maximumDate: max ? timeOn(max, 23) : undefined };
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...range,
        mode: 'date',
        onValueChange: (_, picked) => onChange(dayOf(picked)),
      });
      return;
    }
    const day = await showSheet<Day>((close) => <CalendarSheet title={label} {...range} close={close} />);
    if (day) onChange(day);
  }

  return (
    <Labelled label={label} error={error}>
      <FieldButton
        testID={testID}
        label={label}
        text={value ? date(value) : t('common.chooseDate')}
        icon="calendar"
        error={error}
        onPress={pick}
      />
    </Labelled>
  );
}
