import { dateSchema } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { FONTS, RADIUS, SIZE, SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import type { DatePickerProps } from './days';

export function DatePicker({ day, onPick, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const { colours, dark } = useTheme();
  const [chosen, setChosen] = useState(day);
  const isWhole = dateSchema.safeParse(chosen).success;
  return (
    <Sheet
      title={t('emr.schedule.pickDate')}
      onClose={onClose}
      footer={
        <PushButton
          text={t('emr.schedule.showDate')}
          disabled={!isWhole}
          onPress={() => onPick(chosen)}
        />
      }>
      <input
        type="date"
        aria-label={t('emr.schedule.date')}
        max="9999-12-31"
        value={chosen}
        onChange={({ target }) => setChosen(target.value)}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' || !isWhole) return;
          // The focus goes back to Pick date, which this key would press.
          event.preventDefault();
          onPick(chosen);
        }}
        style={{
          minHeight: SIZE.control,
          paddingInline: SPACE.lg,
          border: `1px solid ${colours.edge}`,
          borderRadius: RADIUS.field,
          outlineColor: colours.action,
          background: colours.card,
          color: colours.ink,
          colorScheme: dark ? 'dark' : 'light',
          font: `1rem ${FONTS[400]}`,
        }}
      />
    </Sheet>
  );
}
