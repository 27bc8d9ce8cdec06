import { countBlanks, documentBlocks } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { IconButton } from '../../components/iconButton';
import { Pencil } from '../../components/icons';
import { Column } from '../../components/layout';
import { LinkButton } from '../../components/linkButton';
import { Panel } from '../../components/panel';
import { PhraseField } from '../../components/phraseField';
import { SPACE } from '../../constants/tokens';
import { describeError } from '../../utils/describeError';

interface Props {
  name: string;
  text: string;
  error: unknown;
  onChange: (text: string) => void;
}

/** The document as it will be printed, with a pencil that opens it in place. */
export function DocumentText({ name, text, error, onChange }: Props) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(() => countBlanks(text) > 0);

  if (editing || error) {
    return (
      <Panel
        title={t('common.edit')}
        action={
          <LinkButton
            text={t('common.done')}
            onPress={() => setEditing(false)}
          />
        }>
        <PhraseField
          hideLabel
          autoFocus
          label={name}
          value={text}
          onChangeText={onChange}
          error={error ? describeError(error) : undefined}
        />
      </Panel>
    );
  }
  return (
    <Panel style={styles.page}>
      <IconButton
        icon={Pencil}
        label={t('common.editNamed', { name })}
        onPress={() => setEditing(true)}
        style={styles.pencil}
      />
      {documentBlocks(text).map((block, index) => (
        <Column
          key={index}
          gap={SPACE.xs}
          style={index === 0 && styles.besidePencil}>
          {!!block.heading && (
            <AppText variant="heading" heading>
              {block.heading}
            </AppText>
          )}
          <AppText variant="prose" selectable>
            {block.text}
          </AppText>
        </Column>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.lg },
  pencil: { position: 'absolute', top: SPACE.xs, right: SPACE.xs, zIndex: 1 },
  besidePencil: { paddingRight: SPACE.xl },
});
