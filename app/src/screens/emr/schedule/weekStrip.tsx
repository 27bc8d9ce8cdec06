import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/appText';
import { Calendar } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { LinkButton } from '../../../components/linkButton';
import { Panel } from '../../../components/panel';
import { Touch } from '../../../components/touch';
import { RADIUS, SIZE, SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { formatWeekday } from '../../../utils/format';
import { DatePicker } from './datePicker';
import { dayOf, weekOf } from './days';

interface Props {
  day: string;
  onPick: (day: string) => void;
}

const LOOKS = {
  chosen: { ground: 'action', name: 'onAction', number: 'onAction' },
  today: { ground: 'tint', name: 'link', number: 'link' },
  other: { ground: 'clear', name: 'inkSoft', number: 'ink' },
} as const;

function Day({ day, chosen, onPick }: Props & { chosen: boolean }) {
  const { t } = useTranslation();
  const { colours, largeText } = useTheme();
  const date = dayjs(day);
  const isToday = day === dayOf();
  const look = chosen ? LOOKS.chosen : LOOKS[isToday ? 'today' : 'other'];
  const spoken = formatWeekday(date);
  return (
    <Touch
      label={isToday ? `${spoken}, ${t('common.time.today')}` : spoken}
      selected={chosen}
      onPress={() => onPick(day)}
      style={[
        styles.day,
        largeText ? styles.wrapped : styles.even,
        { backgroundColor: colours[look.ground] },
      ]}>
      <AppText variant="caption" tone={look.name}>
        {date.format('ddd')}
      </AppText>
      <AppText variant="heading" tone={look.number} tabular>
        {date.date()}
      </AppText>
    </Touch>
  );
}

export function WeekStrip({ day, onPick }: Props) {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const [picking, setPicking] = useState(false);
  return (
    <Panel
      title={dayjs(day).format('MMMM YYYY')}
      action={
        <LinkButton
          icon={Calendar}
          text={t('emr.schedule.pickDate')}
          onPress={() => setPicking(true)}
        />
      }>
      <Row gap={0} wrap={largeText} style={styles.week}>
        {weekOf(day).map((each) => (
          <Day key={each} day={each} chosen={each === day} onPick={onPick} />
        ))}
      </Row>
      {picking && (
        <DatePicker
          day={day}
          onPick={(picked) => {
            setPicking(false);
            onPick(picked);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  week: { maxWidth: undefined, margin: -SPACE.sm, marginTop: 0 },
  day: {
    minHeight: SIZE.target,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  even: { flex: 1 },
  wrapped: { width: '25%' },
});
