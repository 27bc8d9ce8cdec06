import {
  CODE_KINDS,
  codeSystemSchema,
  type CodeEntry,
  type CodeSystem,
} from '@chartwren/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { BlankSlate } from '../../components/blankSlate';
import { Icon } from '../../components/icon';
import { Plus, SearchX } from '../../components/icons';
import { Column, Divider, Row } from '../../components/layout';
import { Loadable } from '../../components/loadable';
import { SearchField } from '../../components/searchField';
import { Segments } from '../../components/segments';
import { Sheet } from '../../components/sheet';
import { Touch } from '../../components/touch';
import { useLiveRegion } from '../../components/useLiveRegion';
import { SPACE } from '../../constants/tokens';
import { useCodeSearch, useCodeTables } from '../../queries/codes';

interface Props {
  date: string;
  onAdd: (entry: CodeEntry) => void;
  onClose: () => void;
}

export function CodeSearchSheet({ date, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const [system, setSystem] = useState<CodeSystem>('ICD-10-CM');
  const [text, setText] = useState('');
  const search = useCodeSearch(text, system, date);
  const table = useCodeTables(date).find((it) => it.system === system);

  return (
    <Sheet title={t('codes.search.open')} onClose={onClose}>
      <Segments
        label={t('codes.search.system')}
        options={codeSystemSchema.options.map((value) => ({
          value,
          text: t(`codes.search.kinds.${CODE_KINDS[value]}`),
        }))}
        value={system}
        onChange={setSystem}
      />
      <SearchField
        autoFocus
        label={t('codes.search.field')}
        value={text}
        onChangeText={setText}
      />
      <Column style={styles.results}>
        {!!text.trim() && (
          <Loadable
            query={search}
            isEmpty={({ codes }) => codes.length === 0}
            empty={
              <BlankSlate
                icon={SearchX}
                title={t('codes.search.none')}
                message={t('codes.search.noneHint')}
              />
            }>
            {({ codes }) => <Results codes={codes} onAdd={onAdd} />}
          </Loadable>
        )}
      </Column>
      {table && (
        <AppText variant="caption" tone="inkSoft">
          {t(`codes.search.credits.${CODE_KINDS[system]}`, {
            edition: table.edition,
          })}
        </AppText>
      )}
    </Sheet>
  );
}

function Results({
  codes,
  onAdd,
}: { codes: CodeEntry[] } & Pick<Props, 'onAdd'>) {
  const { t } = useTranslation();
  useLiveRegion(t('codes.search.found', { count: codes.length }));
  return codes.map((entry, at) => (
    <Fragment key={entry.code}>
      {at > 0 && <Divider />}
      <Touch label={t('codes.search.add', entry)} onPress={() => onAdd(entry)}>
        <Row style={styles.result}>
          <Column fill>
            <AppText weight={600}>{entry.code}</AppText>
            <AppText>{entry.label}</AppText>
          </Column>
          <Icon of={Plus} tone="link" />
        </Row>
      </Touch>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  // Keeps the field from jumping as results come and go.
  results: { minHeight: 240 },
  result: { paddingVertical: SPACE.sm },
});
