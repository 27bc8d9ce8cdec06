import type { Appointment } from '@chartwren/core';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate } from '../../../components/blankSlate';
import { CalendarX, History, WifiOff } from '../../../components/icons';
import { Column } from '../../../components/layout';
import { Loadable } from '../../../components/loadable';
import { Notice } from '../../../components/notice';
import { SPACE } from '../../../constants/tokens';
import { formatMoment, formatTime } from '../../../utils/format';
import { useSchedule } from '../../../queries/emrSchedule';
import { useVisits } from '../../../queries/visits';
import { hasCode } from '../../../services/apiError';
import { useOnline } from '../../../store/connectionStore';
import { AppointmentRow } from './appointmentRow';
import { dayOf } from './days';
import { WeekStrip } from './weekStrip';

function SavedNotice({ at, onRetry }: { at: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const time = dayOf(at) === dayOf() ? formatTime(at) : formatMoment(at);
  return (
    <Notice
      tone="inkSoft"
      icon={online ? History : WifiOff}
      title={t('emr.schedule.saved')}
      message={t('emr.schedule.updated', { time })}
      action={
        online ? { text: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}

interface Props {
  /** These scroll with the list. */
  above: ReactNode;
  below: ReactElement;
  onOpen: (appointment: Appointment) => void;
}

export function DaySchedule({ above, below, onOpen }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  // Unset for today, so that an app left open overnight moves on with it.
  const [otherDay, setOtherDay] = useState<string>();
  const day = otherDay ?? dayOf();
  const show = (picked: string) =>
    setOtherDay(picked === dayOf() ? undefined : picked);
  const schedule = useSchedule(day, useIsFocused());
  const { data, error, refetch } = schedule;
  const { visits } = useVisits();

  const header = (
    <Column gap={SPACE.md} style={styles.header}>
      {above}
      {data && (data.stale || !!error || !online) && (
        <SavedNotice at={data.cachedAt} onRetry={() => void refetch()} />
      )}
      <WeekStrip day={day} onPick={show} />
      {!data && !hasCode(error, 'emr_expired') && <Loadable query={schedule} />}
      {data?.appointments.length === 0 && (
        <BlankSlate
          icon={CalendarX}
          title={t('emr.schedule.none')}
          message={t('emr.schedule.noneHint')}
          action={
            otherDay
              ? {
                  text: t('emr.schedule.backToToday'),
                  onPress: () => show(dayOf()),
                }
              : undefined
          }
        />
      )}
    </Column>
  );

  return (
    <FlashList
      data={data?.appointments}
      extraData={visits}
      keyExtractor={({ emrAppointmentId }) => emrAppointmentId}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <AppointmentRow
            appointment={item}
            status={
              visits.find((one) => one.appointmentId === item.emrAppointmentId)
                ?.status
            }
            onPress={() => onOpen(item)}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={below}
      keyboardShouldPersistTaps="handled"
      // Otherwise a notice that appears above is scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  row: { paddingBottom: SPACE.sm },
});
