import type { QuickPhrase } from '@chartwren/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate } from '../../components/blankSlate';
import { ConfirmDialog } from '../../components/confirmDialog';
import { SearchX, Zap } from '../../components/icons';
import { LinkButton } from '../../components/linkButton';
import { ListRow } from '../../components/listRow';
import { Loadable } from '../../components/loadable';
import { Notice } from '../../components/notice';
import { SearchField } from '../../components/searchField';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { SPACE } from '../../constants/tokens';
import { deletePhrase, usePhrases } from '../../queries/phrases';
import { useRefused } from '../../store/outboxStore';

/** A shorter list is taken in at a glance. */
const SEARCHED_FROM = 8;

export function PhraseList({
  onEdit,
}: {
  onEdit: (phrase: QuickPhrase) => void;
}) {
  const { t } = useTranslation();
  const phrases = usePhrases();
  const [search, setSearch] = useState('');
  const [doomed, setDoomed] = useState<QuickPhrase>();
  const refused = useRefused().flatMap(({ route, input, refusal }) =>
    route === 'savePhrase'
      ? { phrase: { ...input.params, ...input.body }, refusal }
      : [],
  );
  const shown = useMemo(() => {
    const wanted = search.trim().toLowerCase();
    const collator = new Intl.Collator();
    return (phrases.data ?? [])
      .filter(({ trigger, body }) =>
        `${trigger} ${body}`.toLowerCase().includes(wanted),
      )
      .sort((a, b) => collator.compare(a.trigger, b.trigger));
  }, [phrases.data, search]);
  const remove = useAction(async (id: string) => {
    await deletePhrase({ params: { id } });
    setDoomed(undefined);
    showToast(t('phrases.remove.done'));
  });

  return (
    <>
      {refused.map(({ phrase, refusal }) => (
        <Notice
          key={phrase.id}
          tone="bad"
          title={t('phrases.refused', { trigger: phrase.trigger })}
          message={refusal.message}
          action={{
            text: t('common.delete'),
            onPress: () => setDoomed(phrase),
          }}>
          <LinkButton
            underline
            tone="bad"
            text={t('phrases.edit')}
            onPress={() => onEdit(phrase)}
          />
        </Notice>
      ))}
      {((phrases.data?.length ?? 0) >= SEARCHED_FROM || !!search) && (
        <SearchField
          label={t('phrases.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Loadable
        query={phrases}
        isEmpty={shown.length === 0}
        empty={
          <BlankSlate
            icon={search ? SearchX : Zap}
            title={t(search ? 'phrases.noMatch' : 'phrases.empty')}
            message={t(search ? 'phrases.noMatchHint' : 'phrases.emptyHint')}
          />
        }>
        {() => (
          <FlashList
            data={shown}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              // The key keeps a swiped row from being reused for another phrase.
              <View key={item.id} style={styles.row}>
                <ListRow
                  icon={Zap}
                  title={item.trigger}
                  caption={item.body}
                  onPress={() => onEdit(item)}
                  onDelete={() => setDoomed(item)}
                />
              </View>
            )}
          />
        )}
      </Loadable>
      {doomed && (
        <ConfirmDialog
          title={t('phrases.remove.title', { trigger: doomed.trigger })}
          message={t('phrases.remove.message')}
          confirmText={t('common.delete')}
          busy={remove.busy}
          error={remove.error}
          onConfirm={() => remove.run(doomed.id)}
          onCancel={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.sm } });
