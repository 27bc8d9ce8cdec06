import { problemBlocks, type NoteSection } from '@chartwren/core';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { IconButton } from '../../../components/iconButton';
import { Copy, Pencil, Quote } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Menu, type MenuItem } from '../../../components/menu';
import { Panel } from '../../../components/panel';
import { SPACE } from '../../../constants/tokens';
import { useTheme } from '../../../constants/useTheme';
import { MarkedInline } from './markedInline';
import { OfferedText } from './offeredText';
import { SectionEditor } from './sectionEditor';
import { SectionProse } from './sectionProse';
import { SourcesSheet } from './sourcesSheet';
import type { ReviewControls, Span } from './useReview';

interface Props {
  review: ReviewControls;
  section: NoteSection;
  /** Set while this section is being edited. */
  editor?: { span?: Span };
  /** The place of its selected sentence. */
  selected?: number;
  onReveal: (pageY: number) => void;
}

export const SectionCard = memo(function SectionCard({
  review,
  section,
  editor,
  selected,
  onReveal,
}: Props) {
  const { t } = useTranslation();
  const { twoPanes } = useTheme();
  const [listingSources, setListingSources] = useState(false);
  const { key: sectionKey, title } = section;
  const editing = editor !== undefined;

  // Done disappears with its editor, so the keyboard's focus needs a new home.
  const pencil = useRef<View>(null);
  const pressedDone = useRef(false);
  useEffect(() => {
    if (!editing && pressedDone.current) pencil.current?.focus();
    pressedDone.current = false;
  }, [editing]);

  if (editing) {
    return (
      <SectionEditor
        visitId={review.visitId}
        section={section}
        span={editor.span}
        onDone={() => review.closeEditor(() => (pressedDone.current = true))}
      />
    );
  }

  const menu: MenuItem[] = [
    {
      text: t('review.section.sources'),
      icon: Quote,
      disabled: section.sentences.length === 0,
      onPress: () => setListingSources(true),
    },
    {
      text: t('review.section.copy'),
      icon: Copy,
      onPress: () => review.exporter.copy({ sectionKey }),
    },
    ...problemBlocks(section.body).map(({ heading }, problem) => ({
      text: t('review.section.copyProblem', { heading }),
      icon: Copy,
      onPress: () => review.exporter.copy({ sectionKey, problem }),
    })),
  ];

  return (
    <Panel
      title={title}
      action={
        <Row gap={0} style={styles.actions}>
          {review.editable && (
            <IconButton
              ref={pencil}
              icon={Pencil}
              label={t('common.editNamed', { name: title })}
              onPress={() => review.edit(sectionKey)}
            />
          )}
          <Menu
            label={t('common.moreFor', { name: title })}
            title={title}
            items={menu}
          />
        </Row>
      }>
      <SectionProse
        section={section}
        selected={selected}
        onSelect={(index, pageY) => {
          review.selectSentence({ sectionKey, index });
          if (!twoPanes) onReveal(pageY);
        }}
      />
      {twoPanes &&
        section.sentences.map(
          (sentence, index) =>
            !sentence.supported && (
              <MarkedInline
                key={index}
                review={review}
                marked={{ sectionKey, index, sentence }}
                selected={index === selected}
                onReveal={onReveal}
              />
            ),
        )}
      {review.editable && <OfferedText review={review} section={section} />}
      {listingSources && (
        <SourcesSheet
          section={section}
          onSelect={(index) => review.selectSentence({ sectionKey, index })}
          onClose={() => setListingSources(false)}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  actions: { marginRight: -SPACE.md },
});
