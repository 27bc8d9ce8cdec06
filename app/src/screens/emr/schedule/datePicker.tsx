import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { useTheme } from '../../../constants/useTheme';
import { dayOf, type DatePickerProps } from './days';

export function DatePicker({ day, onPick, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const { colours, dark } = useTheme();
  const [chosen, setChosen] = useState(() => dayjs(day).toDate());

  // Android's picker is a dialog of its own.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={chosen}
        onValueChange={(_event, date) => onPick(dayOf(date))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('emr.schedule.pickDate')}
      onClose={onClose}
      footer={
        <PushButton
          text={t('emr.schedule.showDate')}
          onPress={() => onPick(dayOf(chosen))}
        />
      }>
      <DateTimePicker
        display="inline"
        value={chosen}
        accentColor={colours.action}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setChosen(date)}
      />
    </Sheet>
  );
}
