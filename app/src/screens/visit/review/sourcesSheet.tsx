import type { NoteSection } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingRow } from '../../../components/settingRow';
import { Sheet } from '../../../components/sheet';
import { provenance } from './provenance';

interface Props {
  section: NoteSection;
  onSelect: (index: number) => void;
  onClose: () => void;
}

/** The way to a sentence's evidence by keyboard or screen reader. */
export function SourcesSheet({ section, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('review.section.sources')}
      caption={section.title}
      onClose={onClose}>
      <View>
        {section.sentences.map((sentence, index) => (
          <SettingRow
            key={index}
            title={sentence.text}
            caption={provenance(sentence)}
            onPress={() => {
              onClose();
              onSelect(index);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
