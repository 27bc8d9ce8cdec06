import { isBeingHeard, type Dictation } from '@chartwren/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { ErrorNotice } from '../../components/errorNotice';
import {
  CircleAlert,
  Copy,
  FileDown,
  LoaderCircle,
  Mail,
  Pencil,
  StickyNote,
  WifiOff,
} from '../../components/icons';
import { ListRow } from '../../components/listRow';
import { Tag, type TagProps } from '../../components/tag';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { usePageExport } from '../../components/usePageExport';
import { recordDictationExport } from '../../queries/dictationActions';
import { deleteDictation } from '../../recording/dictationRecording';
import { useOnline } from '../../store/connectionStore';
import { useRefused } from '../../store/outboxStore';
import { formatMoment, joinCaption } from '../../utils/format';
import { dictationPage, dictationTitle } from './dictationWords';

export interface RowActions {
  onOpen: (dictation: Dictation) => void;
  onDeleted: (id: string) => void;
}

interface Props extends RowActions {
  dictation: Dictation;
  /** It is the one in the composer. */
  open: boolean;
}

function useStatus({
  dictation: { id, takes },
  open,
}: Props): TagProps | undefined {
  const { t } = useTranslation();
  const online = useOnline();
  const trouble = { tone: 'bad', icon: CircleAlert } as const;
  if (useRefused(id).length > 0)
    return { ...trouble, text: t('dictate.notSaved') };
  if (takes.some(({ state }) => state === 'failed')) {
    return { ...trouble, text: t('common.status.failed') };
  }
  if (open) return { tone: 'link', icon: Pencil, text: t('dictate.open') };
  if (!takes.some(isBeingHeard)) return undefined;
  return online
    ? { tone: 'info', icon: LoaderCircle, text: t('dictate.transcribing') }
    : { icon: WifiOff, text: t('dictate.waiting') };
}

export const DictationRow = memo(function DictationRow(props: Props) {
  const { t } = useTranslation();
  const { dictation, onOpen, onDeleted } = props;
  const { id, kind, patient, text, createdAt } = dictation;
  const [asking, setAsking] = useState(false);
  const status = useStatus(props);
  const exporter = usePageExport(() =>
    recordDictationExport({ params: { id } }),
  );
  const remove = useAction(async () => {
    await deleteDictation(dictation);
    onDeleted(id);
    showToast(t('dictate.remove.done'));
  });
  const title = dictationTitle(dictation);
  const caption = joinCaption(
    patient?.displayLabel ?? t('dictate.patient.none'),
    formatMoment(createdAt),
  );

  return (
    <>
      <ListRow
        icon={kind === 'letter' ? Mail : StickyNote}
        title={title}
        caption={caption}
        label={joinCaption(
          title,
          caption,
          status?.text,
          t(`dictate.kinds.${kind}`),
        )}
        tag={status && <Tag {...status} />}
        onPress={() => onOpen(dictation)}
        menu={[
          {
            text: t('common.copy'),
            icon: Copy,
            onPress: () => exporter.copy(text),
          },
          {
            text: t('common.exportPdf'),
            icon: FileDown,
            onPress: () => exporter.pdf(dictationPage(dictation)),
          },
        ]}
        onDelete={() => setAsking(true)}
      />
      <ErrorNotice error={exporter.error} />
      <ConfirmDialog
        visible={asking}
        title={t('dictate.remove.title', { name: title })}
        message={t('dictate.remove.message')}
        confirmText={t('common.delete')}
        busy={remove.busy}
        error={remove.error}
        onConfirm={remove.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
});
