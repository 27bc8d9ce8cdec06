import { templateSchema, uncollectedTopics } from '@chartwren/core';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { ConfirmDialog } from '../../components/confirmDialog';
import { DockButton } from '../../components/dockButton';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField } from '../../components/formField';
import { Hint } from '../../components/hint';
import { Eye, Info, Star } from '../../components/icons';
import { Row } from '../../components/layout';
import { PushButton } from '../../components/pushButton';
import { Screen } from '../../components/screen';
import { Scroller } from '../../components/scroller';
import { SwitchRow } from '../../components/switchRow';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { SPACE } from '../../constants/tokens';
import type { ScreenProps } from '../../navigation/routes';
import { saveTemplate } from '../../queries/templates';
import { PreviewSheet } from './previewSheet';
import { topicNames } from './readingWords';
import { SectionList } from './sectionList';

export function TemplateEditor({
  route,
  navigation,
}: ScreenProps<'TemplateEditor'>) {
  const { template, isNew } = route.params;
  const { t } = useTranslation();
  const scroller = useAnimatedRef<ScrollView>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateSchema),
    defaultValues: template,
  });
  const sections = useController({ control, name: 'sections' }).field;
  const isDefault = useController({ control, name: 'isDefault' }).field;
  const uncollected = uncollectedTopics(sections.value);
  const [previewing, setPreviewing] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const saved = useRef(false);

  usePreventRemove(formState.isDirty, ({ data: { action } }) =>
    saved.current ? navigation.dispatch(action) : setLeaving(action),
  );
  const save = useAction(() =>
    handleSubmit(async ({ id, ...body }) => {
      await saveTemplate({ params: { id }, body });
      saved.current = true;
      navigation.goBack();
      showToast(t('templates.editor.saved'));
    })(),
  );

  return (
    <Screen
      scroll={false}
      title={t(isNew ? 'templates.add' : 'templates.editor.title')}
      caption={
        formState.isDirty || isNew ? t('templates.editor.unsaved') : undefined
      }
      dock={
        <>
          <ErrorNotice error={save.error} />
          {Object.keys(formState.errors).length > 0 && (
            <Hint center icon={Info} text={t('templates.editor.invalid')} />
          )}
          <Row gap={SPACE.md} wrap center>
            <DockButton
              icon={Eye}
              text={t('templates.preview.action')}
              onPress={() => setPreviewing(true)}
            />
            <PushButton
              fill
              text={t('templates.editor.save')}
              busy={save.busy}
              onPress={save.run}
            />
          </Row>
        </>
      }>
      <Scroller
        ref={scroller}
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        <FormField
          control={control}
          name="name"
          label={t('templates.editor.name')}
        />
        {template.isDefault ? (
          <Hint icon={Star} text={t('templates.defaultStays')} />
        ) : (
          <SwitchRow
            text={t('templates.makeDefault')}
            value={isDefault.value}
            onChange={isDefault.onChange}
          />
        )}
        <SectionList
          sections={sections.value}
          errors={formState.errors.sections}
          onChange={sections.onChange}
          scroller={scroller}
        />
        {uncollected.length > 0 && (
          <Hint
            icon={Info}
            text={t('templates.editor.uncollected', {
              topics: topicNames(uncollected),
            })}
          />
        )}
      </Scroller>
      {previewing && (
        <PreviewSheet
          sections={sections.value}
          onClose={() => setPreviewing(false)}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title={t('common.unsaved.title')}
          message={t('common.unsaved.message')}
          cancelText={t('common.unsaved.stay')}
          confirmText={t('common.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It reaches into the gutters, so that shadows and focus rings are not cut.
  scroller: { marginHorizontal: -SPACE.lg },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
});
