import {
  LIMITS,
  renumbered,
  type NoteTemplate,
  type TemplateSection,
} from '@chartwren/core';
import { useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Plus } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { SectionHeading } from '../../components/sectionHeading';
import { SPACE } from '../../constants/tokens';
import { vibrate } from '../../services/haptics';
import { newId } from '../../services/ids';
import { announce } from '../../utils/announce';
import { SectionCard } from './sectionCard';

const MOST = LIMITS.templateSections.max;

interface Props {
  sections: TemplateSection[];
  errors: FieldErrors<NoteTemplate>['sections'];
  onChange: (sections: TemplateSection[]) => void;
  /** It scrolls when a card is dragged to its edge. */
  scroller: AnimatedRef<ScrollView>;
}

export function SectionList({ sections, errors, onChange, scroller }: Props) {
  const { t } = useTranslation();
  const [openKey, setOpenKey] = useState(
    () => sections.find(({ title }) => !title)?.key,
  );
  const listEnd = useRef(0);
  const added = useRef<{ key: string; top: number }>(undefined);

  function change(next: TemplateSection[]): void {
    added.current = undefined;
    onChange(renumbered(next));
  }

  /** A section that was just added would lie behind the buttons below. */
  function showAdded({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    listEnd.current = layout.y + layout.height;
    if (!added.current || added.current.key !== openKey) return;
    const y = added.current.top - SPACE.xxxl;
    scroller.current?.scrollTo({ y, animated: false });
  }

  function move(from: number, to: number): void {
    const section = sections[from];
    if (!section || !sections[to] || from === to) return;
    const others = sections.filter((other) => other !== section);
    change([...others.slice(0, to), section, ...others.slice(to)]);
    vibrate('tap');
    announce(
      t('templates.section.moved', {
        name: section.title,
        place: to + 1,
        all: sections.length,
      }),
    );
  }

  function edit(key: string, fields: Partial<TemplateSection>): void {
    setOpenKey(key);
    change(
      sections.map((section) =>
        section.key === key ? { ...section, ...fields } : section,
      ),
    );
  }

  function add(): void {
    const key = newId();
    setOpenKey(key);
    change([
      ...sections,
      { key, title: '', instruction: '', order: sections.length },
    ]);
    added.current = { key, top: listEnd.current };
  }

  return (
    <>
      <SectionHeading
        title={t('templates.editor.sections')}
        caption={t('templates.editor.count', {
          used: sections.length,
          most: MOST,
        })}
      />
      <View onLayout={showAdded}>
        <Sortable.Grid
          customHandle
          columns={1}
          rowGap={SPACE.sm}
          data={sections}
          keyExtractor={({ key }) => key}
          scrollableRef={scroller}
          overDrag="vertical"
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          dragActivationDelay={0}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <SectionCard
              section={item}
              errors={errors?.[index]}
              index={index}
              count={sections.length}
              open={item.key === openKey || !!errors?.[index]}
              onOpen={() => setOpenKey(item.key)}
              onChange={(fields) => edit(item.key, fields)}
              onMove={(to) => move(index, to)}
              onRemove={() =>
                change(sections.filter(({ key }) => key !== item.key))
              }
            />
          )}
        />
      </View>
      <PushButton
        small
        kind="soft"
        icon={Plus}
        text={t('templates.editor.addSection')}
        disabled={sections.length >= MOST}
        onPress={add}
      />
    </>
  );
}
