import {
  documentKindSchema,
  type DocumentKind,
  type LetterDetails,
} from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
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
import { Tag } from '../../components/tag';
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

const STATES = {
  written: { tone: 'good', icon: Check },
  outdated: { tone: 'warn', icon: TriangleAlert },
} as const;

interface RowProps {
  kind: DocumentKind;
  state?: keyof typeof STATES;
  onPress: (kind: DocumentKind) => void;
}

const DocumentRow = memo(function DocumentRow({
  kind,
  state,
  onPress,
}: RowProps) {
  const { t } = useTranslation();
  const title = t(`documents.kinds.${kind}`);
  const tag = state && { ...STATES[state], text: t(`documents.${state}`) };
  return (
    <ListRow
      icon={ICONS[kind]}
      title={title}
      caption={t(`documents.hints.${kind}`)}
      label={joinCaption(title, tag?.text)}
      tag={tag && <Tag {...tag} />}
      onPress={() => onPress(kind)}
    />
  );
});

interface Props {
  visitId: string;
  noteRevision: number;
}

export const DocumentsPanel = memo(function DocumentsPanel({
  visitId,
  noteRevision,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paperwork = usePaperwork(visitId, noteRevision);
  const [addressing, setAddressing] = useState(false);

  function stateOf(kind: DocumentKind): RowProps['state'] {
    const written = paperwork.data?.documents.find(
      (each) => each.kind === kind,
    );
    if (!written) return undefined;
    return written.noteRevision === noteRevision ? 'written' : 'outdated';
  }

  async function open(kind: DocumentKind, details?: LetterDetails) {
    await saveSectionDrafts();
    navigation.navigate('Document', { visitId, kind, details });
  }

  const choose = useLatestCallback((kind: DocumentKind) => {
    if (kind === 'referral' && !stateOf(kind)) setAddressing(true);
    else void open(kind);
  });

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
              {documentKindSchema.options.map((kind) => (
                <DocumentRow
                  key={kind}
                  kind={kind}
                  state={stateOf(kind)}
                  onPress={choose}
                />
              ))}
            </Column>
            <TodoList visitId={visitId} todos={todos} />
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
});
