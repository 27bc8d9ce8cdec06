import { isEmptyBody, type NoteSection } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/hint';
import { Check, CircleAlert, LoaderCircle } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { LinkButton } from '../../../components/linkButton';
import { Panel } from '../../../components/panel';
import { PhraseField } from '../../../components/phraseField';
import { SPACE } from '../../../constants/tokens';
import { useSectionDraft } from '../../../queries/notes';
import { describeError } from '../../../utils/describeError';
import type { Span } from './useReview';

const STATES = {
  saved: { icon: Check, words: 'common.saved' },
  saving: { icon: LoaderCircle, words: 'common.saving' },
  failed: { icon: CircleAlert, words: 'review.section.notSaved' },
} as const;

interface Props {
  visitId: string;
  section: NoteSection;
  /** The sentence to select at first. */
  span?: Span;
  onDone: () => void;
}

/** "Not discussed." is selected, so that typing replaces it. */
function firstSelection({ body }: NoteSection, span?: Span): Span {
  if (span) return { start: span.start, end: span.end };
  return { start: isEmptyBody(body) ? 0 : body.length, end: body.length };
}

export function SectionEditor({ visitId, section, span, onDone }: Props) {
  const { t } = useTranslation();
  const draft = useSectionDraft(visitId, section);
  const [selection, setSelection] = useState<Span | undefined>(() =>
    firstSelection(section, span),
  );
  const { icon, words } = STATES[draft.state];

  return (
    <Panel
      title={section.title}
      action={
        <Row gap={SPACE.md}>
          <Hint icon={icon} text={t(words)} />
          <LinkButton text={t('common.done')} onPress={onDone} />
        </Row>
      }>
      <PhraseField
        label={section.title}
        hideLabel
        autoFocus
        value={draft.text}
        onChangeText={(text) => {
          setSelection(undefined);
          draft.setText(text);
        }}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        error={draft.error ? describeError(draft.error) : undefined}
      />
    </Panel>
  );
}
