import { BULLET, countBlanks, documentBlocks } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { IconButton } from '../../components/iconButton';
import { Pencil } from '../../components/icons';
import { Column, Row } from '../../components/layout';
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

/** In a list, an item's second line starts under its first word. */
function BlockText({ text }: { text: string }) {
  const lines = text.split('\n');
  if (!lines.every((line) => line.startsWith(BULLET))) {
    return (
      <AppText variant="prose" selectable>
        {text}
      </AppText>
    );
  }
  return lines.map((line, index) => (
    <Row key={index} gap={SPACE.xs} style={styles.item}>
      <AppText variant="prose" tone="inkSoft" aria-hidden>
        {BULLET}
      </AppText>
      <AppText variant="prose" selectable fill>
        {line.slice(BULLET.length)}
      </AppText>
    </Row>
  ));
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
          <BlockText text={block.text} />
        </Column>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.lg },
  pencil: { position: 'absolute', top: SPACE.xs, right: SPACE.xs, zIndex: 1 },
  item: { alignItems: 'flex-start' },
  besidePencil: { paddingRight: SPACE.xl },
});
