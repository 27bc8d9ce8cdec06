import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { LoaderCircle, WifiOff } from '../../components/icons';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import type { ScreenProps } from '../../navigation/routes';
import { usePaperwork, writeDocument } from '../../queries/documents';
import { useVisit } from '../../queries/visits';
import { useOnline } from '../../store/connectionStore';
import { DocumentEditor } from './documentEditor';

/** Opens a visit's document, writing it first if it is new. */
export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { visitId, kind, details = {} } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const { visit } = useVisit(visitId);
  const paperwork = usePaperwork(visitId);
  const [shown, stored] = [paperwork.data, paperwork.stored].map((known) =>
    known?.documents.find((document) => document.kind === kind),
  );
  const { mutate: write, error } = useMutation({
    mutationFn: () => writeDocument(visitId, kind, details),
  });
  // The server writes from its copy of the note, so edits must reach it first.
  const canWrite = online && !paperwork.noteUnsent;
  const isDue = canWrite && paperwork.stored !== undefined && !stored;
  useEffect(() => {
    if (isDue) write();
  }, [isDue, write]);

  if (visit?.note && shown && stored) {
    return (
      <DocumentEditor
        visit={visit}
        note={visit.note}
        shown={shown}
        stored={stored}
        canRegenerate={canWrite}
      />
    );
  }
  const failure = online && (error ?? paperwork.error);
  return (
    <Screen
      title={t(`documents.kinds.${kind}`)}
      caption={visit?.patient.displayLabel}
      offlineNotice={false}>
      {failure ? (
        <ErrorNotice
          title={t('documents.failed')}
          error={failure}
          onRetry={() => (error ? write() : paperwork.refetch())}
        />
      ) : (
        <Notice
          tone={online ? 'info' : 'inkSoft'}
          icon={online ? LoaderCircle : WifiOff}
          title={t(online ? 'documents.writing' : 'common.waiting')}
        />
      )}
    </Screen>
  );
}
