import {
  parseTemplateFile,
  READY_TEMPLATES,
  type NoteTemplate,
} from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { FileUp, LayoutList, Plus } from '../../components/icons';
import { Column, Divider } from '../../components/layout';
import { SettingRow } from '../../components/settingRow';
import { Sheet } from '../../components/sheet';
import { useAction } from '../../components/useAction';
import { pickTextFile } from '../../services/pickFile';
import { sectionTitles } from './sectionTitles';

const BLANK: NoteTemplate = {
  name: '',
  sections: [{ key: 'first', title: '', instruction: '', order: 0 }],
};

interface Props {
  onPick: (template: NoteTemplate) => void;
  onClose: () => void;
}

export function NewTemplateSheet({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const fromFile = useAction(async () => {
    const text = await pickTextFile();
    if (text !== null) onPick(parseTemplateFile(text));
  });
  return (
    <Sheet
      title={t('templates.add')}
      caption={t('templates.addHint')}
      onClose={onClose}>
      <ErrorNotice title={t('templates.importFailed')} error={fromFile.error} />
      <Column>
        <SettingRow
          icon={Plus}
          title={t('templates.blank')}
          onPress={() => onPick(BLANK)}
        />
        <SettingRow
          icon={FileUp}
          title={t('templates.import')}
          onPress={fromFile.run}
        />
        <Divider />
        {READY_TEMPLATES.map((template) => (
          <SettingRow
            key={template.name}
            icon={LayoutList}
            title={template.name}
            caption={sectionTitles(template)}
            onPress={() => onPick(template)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
