import { understandSection, type TemplateSection } from '@chartwren/core';
import { useMemo, useState } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { Icon } from '../../components/icon';
import {
  ArrowDown,
  ArrowUp,
  Trash2,
  TriangleAlert,
} from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { LinkButton } from '../../components/linkButton';
import { Menu } from '../../components/menu';
import { Panel } from '../../components/panel';
import { TextField } from '../../components/textField';
import { Touch } from '../../components/touch';
import { SIZE, SPACE } from '../../constants/tokens';
import { joinCaption } from '../../utils/format';
import { CollectsSheet } from './collectsSheet';
import { describeReading } from './readingWords';
import { SectionGrip } from './sectionGrip';

interface Props {
  section: TemplateSection;
  errors?: { title?: FieldError; instruction?: FieldError };
  index: number;
  count: number;
  open: boolean;
  onOpen: () => void;
  onChange: (fields: Partial<TemplateSection>) => void;
  onMove: (to: number) => void;
  onRemove: () => void;
}

export function SectionCard({
  section,
  errors,
  open,
  onOpen,
  onChange,
  onRemove,
  ...place
}: Props) {
  const { t } = useTranslation();
  const { index, count, onMove } = place;
  const [choosing, setChoosing] = useState(false);
  const reading = useMemo(() => understandSection(section), [section]);
  const name = section.title.trim() || t('templates.section.untitled');
  const menu = [
    {
      text: t('templates.section.moveUp'),
      icon: ArrowUp,
      disabled: index === 0,
      onPress: () => onMove(index - 1),
    },
    {
      text: t('templates.section.moveDown'),
      icon: ArrowDown,
      disabled: index === count - 1,
      onPress: () => onMove(index + 1),
    },
    {
      text: t('common.remove'),
      icon: Trash2,
      danger: true,
      disabled: count === 1,
      onPress: onRemove,
    },
  ];

  return (
    <Panel style={styles.card}>
      <SectionGrip name={name} {...place} />
      <Column fill gap={SPACE.sm} style={styles.body}>
        {open ? (
          <>
            <TextField
              autoFocus={!section.title}
              label={t('templates.section.title')}
              value={section.title}
              error={errors?.title?.message}
              onChangeText={(title) => onChange({ title })}
            />
            <TextField
              multiline
              label={t('templates.section.instruction')}
              hint={t(
                reading.layout === 'fixed'
                  ? 'templates.section.fixedHint'
                  : 'templates.section.instructionHint',
              )}
              value={section.instruction}
              error={errors?.instruction?.message}
              onChangeText={(instruction) => onChange({ instruction })}
            />
          </>
        ) : (
          <Touch
            label={t('common.editNamed', { name })}
            onPress={onOpen}
            style={styles.summary}>
            <AppText weight={600}>{name}</AppText>
            {!!section.instruction && (
              <AppText variant="caption" tone="inkSoft" numberOfLines={2}>
                {section.instruction}
              </AppText>
            )}
          </Touch>
        )}
        <AppText variant="caption" tone="link">
          {joinCaption(
            describeReading(reading),
            section.override && t('templates.section.chosen'),
          )}
        </AppText>
        {reading.unfollowed.map((text, at) => (
          <Row key={at}>
            <Icon of={TriangleAlert} size={16} tone="warn" />
            <AppText variant="caption" tone="warn">
              {t('templates.section.unfollowed', { text })}
            </AppText>
          </Row>
        ))}
        {open && (
          <LinkButton
            text={t('templates.section.change')}
            label={t('templates.section.changeNamed', { name })}
            onPress={() => setChoosing(true)}
            style={styles.change}
          />
        )}
      </Column>
      <Menu label={t('common.moreFor', { name })} title={name} items={menu} />
      {choosing && (
        <CollectsSheet
          name={name}
          section={section}
          onChange={(override) => onChange({ override })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: 0,
    paddingVertical: SPACE.xs,
  },
  body: { paddingVertical: SPACE.md - 1 },
  summary: { minHeight: SIZE.target, gap: SPACE.xs },
  change: { alignSelf: 'flex-start', marginVertical: -SPACE.sm },
});
