import type { Addendum, VisitDetail } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { ErrorNotice } from '../../../components/errorNotice';
import { Hint } from '../../../components/hint';
import { Clock, CloudUpload, Info } from '../../../components/icons';
import { ListRow } from '../../../components/listRow';
import { Notice } from '../../../components/notice';
import { Panel } from '../../../components/panel';
import { Sheet } from '../../../components/sheet';
import { StatusTag } from '../../../components/statusTag';
import { Tag } from '../../../components/tag';
import { useAction } from '../../../components/useAction';
import { formatMoment } from '../../../utils/format';
import { sendAddendum } from '../../../queries/emrSync';
import { ExpiredNotice } from '../connection/expiredNotice';
import { ChartOwner } from './chartOwner';
import { SyncItemList } from './syncItemList';

function AddendumCard({
  visitId,
  ...addendum
}: Addendum & { visitId: string }) {
  const { t } = useTranslation();
  const { text, createdAt, syncedAt, errorMessage } = addendum;
  const time = formatMoment(createdAt);
  const retry = useAction(() => sendAddendum(visitId, addendum));
  const waiting = !errorMessage && (
    <Tag icon={Clock} text={t('emr.addendum.waiting')} />
  );
  return (
    <Panel
      title={t('emr.addendum.title')}
      action={syncedAt ? <StatusTag status="synced" /> : waiting}>
      <AppText variant="prose" selectable>
        {text}
      </AppText>
      <AppText variant="caption" tone="inkSoft">
        {time}
      </AppText>
      {errorMessage && (
        <Notice
          tone="bad"
          title={t('emr.sync.failed')}
          message={errorMessage}
          action={{
            text: t('common.retry'),
            label: t('emr.addendum.retryLabel', { time }),
            onPress: retry.run,
          }}
        />
      )}
      <ErrorNotice error={retry.error} />
    </Panel>
  );
}

function Entries({ emrEntries, patient }: VisitDetail) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const count = emrEntries.filter(({ state }) => state === 'sent').length;
  return (
    <>
      <ListRow
        icon={CloudUpload}
        title={t('emr.sync.entries')}
        caption={t('emr.sync.added', { count })}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('emr.sync.entries')}
        onClose={() => setOpen(false)}>
        <ChartOwner patient={patient} />
        <Hint icon={Info} text={t('emr.sync.entriesHint')} />
        <SyncItemList
          items={emrEntries}
          under={({ state, reference }) =>
            state === 'sent' && (
              <AppText variant="caption" tone="inkSoft" selectable>
                {reference}
              </AppText>
            )
          }
        />
      </Sheet>
    </>
  );
}

/** Under the note: its addenda, and what its sync made in the EMR. */
export function SyncPanel({ visit }: { visit: VisitDetail }) {
  const { id, addenda, emrEntries } = visit;
  return (
    <>
      {addenda.map((addendum) => (
        <AddendumCard key={addendum.id} visitId={id} {...addendum} />
      ))}
      {addenda.some(({ errorMessage }) => errorMessage) && <ExpiredNotice />}
      {emrEntries.length > 0 && <Entries {...visit} />}
    </>
  );
}
