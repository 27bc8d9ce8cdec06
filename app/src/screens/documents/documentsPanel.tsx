import {
  documentKindSchema,
  type DocumentKind,
  type LetterDetails,
  type VisitDetail,
} from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BriefcaseBusiness,
  Check,
  FileText,
  Mail,
  TriangleAlert,
} from '../../components/icons';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/listRow';
import { Loadable } from '../../components/loadable';
import { SectionHeading } from '../../components/sectionHeading';
import { Tag, type TagProps } from '../../components/tag';
import { SPACE } from '../../constants/tokens';
import { usePaperwork } from '../../queries/documents';
import { saveSectionDrafts } from '../../queries/sectionDraft';
import { joinCaption } from '../../utils/format';
import { LetterSheet } from './letterSheet';
import { TodoList } from './todoList';

const ICONS = {
  instructions: FileText,
  referral: Mail,
  absence: BriefcaseBusiness,
};

export function DocumentsPanel({
  visit: { id, note },
}: {
  visit: VisitDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paperwork = usePaperwork(id, note?.revision);
  const [addressing, setAddressing] = useState(false);

  function statusOf(kind: DocumentKind): TagProps | undefined {
    const written = paperwork.data?.documents.find(
      (each) => each.kind === kind,
    );
    if (!written) return undefined;
    return written.noteRevision === note?.revision
      ? { tone: 'good', icon: Check, text: t('documents.written') }
      : { tone: 'warn', icon: TriangleAlert, text: t('documents.outdated') };
  }

  async function open(kind: DocumentKind, details?: LetterDetails) {
    await saveSectionDrafts();
    navigation.navigate('Document', { visitId: id, kind, details });
  }

  function row(kind: DocumentKind) {
    const status = statusOf(kind);
    const title = t(`documents.kinds.${kind}`);
    return (
      <ListRow
        key={kind}
        icon={ICONS[kind]}
        title={title}
        caption={t(`documents.hints.${kind}`)}
        label={joinCaption(title, status?.text)}
        tag={status && <Tag {...status} />}
        onPress={() =>
          kind === 'referral' && !status ? setAddressing(true) : void open(kind)
        }
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={t('documents.title')}
        caption={t('documents.caption')}
      />
      <Loadable query={paperwork}>
        {({ todos }) => (
          <>
            <Column gap={SPACE.sm}>
              {documentKindSchema.options.map(row)}
            </Column>
            <TodoList visitId={id} todos={todos} />
          </>
        )}
      </Loadable>
      {addressing && (
        <LetterSheet
          onWrite={(details) => open('referral', details)}
          onClose={() => setAddressing(false)}
        />
      )}
    </>
  );
}
