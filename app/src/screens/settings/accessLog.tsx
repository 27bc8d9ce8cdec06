import type { AccessLogEntry, AuditAction } from '@chartwren/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlankSlate } from '../../components/blankSlate';
import type { LucideIcon } from '../../components/icon';
import {
  Check,
  CloudUpload,
  Eye,
  FileDown,
  KeyRound,
  Lock,
  LockOpen,
  LogIn,
  Pencil,
  ScrollText,
  ShieldCheck,
  Trash2,
} from '../../components/icons';
import { Column, Divider } from '../../components/layout';
import { Loadable } from '../../components/loadable';
import { LongList } from '../../components/longList';
import { Screen } from '../../components/screen';
import { GroupHeading } from '../../components/sectionHeading';
import { SettingRow } from '../../components/settingRow';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useTheme } from '../../constants/useTheme';
import { useAccessLog } from '../../queries/account';
import { formatDay, formatTime, joinCaption } from '../../utils/format';

const ICONS: Record<AuditAction, LucideIcon> = {
  'sign-in': LogIn,
  view: Eye,
  edit: Pencil,
  finalise: Check,
  export: FileDown,
  sync: CloudUpload,
  delete: Trash2,
  consent: ShieldCheck,
  'second-factor-on': KeyRound,
  'second-factor-off': KeyRound,
  disable: Lock,
  enable: LockOpen,
};

interface EntryProps {
  entry: AccessLogEntry;
  above?: AccessLogEntry;
  below?: AccessLogEntry;
}

/** One slice of its day's card, since a day can hold thousands of rows. */
function Entry({ entry, above, below }: EntryProps) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const opensDay = !above || !dayjs(entry.at).isSame(above.at, 'day');
  const closesDay = !below || !dayjs(entry.at).isSame(below.at, 'day');
  return (
    <Column gap={SPACE.sm}>
      {opensDay && <GroupHeading title={formatDay(entry.at)} />}
      <Column
        accessible
        style={[
          styles.slice,
          { backgroundColor: colours.card, borderColor: colours.line },
          opensDay && styles.first,
          closesDay && styles.last,
        ]}>
        {!opensDay && <Divider />}
        <SettingRow
          icon={ICONS[entry.action]}
          title={t(`settings.log.actions.${entry.action}`)}
          caption={joinCaption(entry.patientLabel, entry.deviceName)}
          value={formatTime(entry.at)}
        />
      </Column>
    </Column>
  );
}

export function AccessLog() {
  const { t } = useTranslation();
  const log = useAccessLog();
  const { entries } = log;
  const unknown = log.isPending || (log.error && entries.length === 0);

  return (
    <Screen
      title={t('settings.log.title')}
      caption={t('settings.log.caption')}
      scroll={false}>
      <Loadable
        query={{ ...log, data: unknown ? undefined : entries }}
        isEmpty={entries.length === 0}
        empty={<BlankSlate icon={ScrollText} title={t('settings.log.none')} />}>
        {() => (
          <LongList
            tabIndex={0}
            data={entries}
            keyExtractor={({ id }) => `${id}`}
            renderItem={({ item, index }) => (
              <Entry
                entry={item}
                above={entries[index - 1]}
                below={entries[index + 1]}
              />
            )}
            onEndReached={log.loadMore}
          />
        )}
      </Loadable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    marginBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
