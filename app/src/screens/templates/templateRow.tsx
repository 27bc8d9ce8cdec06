import { LIMITS, templateFileText, type Template } from '@chartwren/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { ErrorNotice } from '../../components/errorNotice';
import { Copy, Download, Star } from '../../components/icons';
import { ListRow } from '../../components/listRow';
import { Tag } from '../../components/tag';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { deleteTemplate, saveTemplate } from '../../queries/templates';
import { newId } from '../../services/ids';
import { saveFile } from '../../services/saveFile';
import { joinCaption } from '../../utils/format';

function exportTemplate(template: Template): Promise<unknown> {
  const stem = template.name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
  return saveFile({
    name: `${stem} template.json`.trim(),
    type: 'application/json',
    text: templateFileText(template),
  });
}

export function TemplateRow({ template }: { template: Template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, sections, isDefault } = template;
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction(
    async (work: () => Promise<unknown>, done?: string) => {
      setAsking(false);
      await work();
      if (done) showToast(done);
    },
  );

  function duplicate() {
    const copy = t('templates.copyName', { name });
    const body = {
      name: copy.length > LIMITS.titleCharacters ? name : copy,
      sections,
    };
    return saveTemplate({ params: { id: newId() }, body });
  }
  const makeDefault = () =>
    saveTemplate({ params: { id }, body: { name, sections, isDefault: true } });
  const caption = t('templates.sections', { count: sections.length });

  return (
    <>
      <ListRow
        title={name}
        caption={caption}
        label={joinCaption(name, caption, isDefault && t('templates.default'))}
        tag={
          isDefault && (
            <Tag tone="link" icon={Star} text={t('templates.default')} />
          )
        }
        onPress={() => navigation.navigate('TemplateEditor', { template })}
        menu={[
          {
            text: t('templates.makeDefault'),
            icon: Star,
            disabled: isDefault,
            onPress: () => run(makeDefault, t('templates.madeDefault')),
          },
          {
            text: t('templates.duplicate'),
            icon: Copy,
            onPress: () => run(duplicate, t('templates.duplicated')),
          },
          {
            text: t('templates.export'),
            icon: Download,
            onPress: () => run(() => exportTemplate(template)),
          },
        ]}
        onDelete={isDefault ? undefined : () => setAsking(true)}
      />
      <ErrorNotice error={error} />
      <ConfirmDialog
        visible={asking}
        title={t('templates.remove.title', { name })}
        message={t('templates.remove.message')}
        confirmText={t('common.delete')}
        onConfirm={() =>
          run(
            () => deleteTemplate({ params: { id } }),
            t('templates.remove.done'),
          )
        }
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
