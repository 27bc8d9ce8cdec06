import type { Appointment, VisitStatus } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/appText';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/listRow';
import { StatusTag } from '../../../components/statusTag';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { formatTime } from '../../../utils/format';

interface Props {
  appointment: Appointment;
  /** Of the visit recorded for it, if there is one. */
  status?: VisitStatus;
  onPress: () => void;
}

export function AppointmentRow({ appointment, status, onPress }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { patient, reason, start, durationMin } = appointment;
  const time = formatTime(start);
  const length = t('common.time.minutes', { count: durationMin });
  const state = status && t(`common.status.${status}`);
  return (
    <ListRow
      title={patient.displayLabel}
      caption={reason}
      label={[time, length, patient.displayLabel, reason, state]
        .filter(Boolean)
        .join(', ')}
      leading={
        <Column style={[styles.when, { borderColor: colours.line }]}>
          <AppText weight={600} tabular>
            {time}
          </AppText>
          <AppText variant="caption" tone="inkSoft" tabular>
            {length}
          </AppText>
        </Column>
      }
      tag={status && <StatusTag status={status} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  when: { minWidth: 60, paddingRight: SPACE.md, borderRightWidth: 1 },
});
