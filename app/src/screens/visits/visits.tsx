import type { VisitStatus } from '@chartwren/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BlankSlate } from '../../components/blankSlate';
import { ClipboardList, SearchX } from '../../components/icons';
import { Loadable } from '../../components/loadable';
import { LongList } from '../../components/longList';
import { PushButton } from '../../components/pushButton';
import { Screen } from '../../components/screen';
import { SearchField } from '../../components/searchField';
import { GroupHeading } from '../../components/sectionHeading';
import { Chip } from '../../components/chip';
import { SPACE } from '../../constants/tokens';
import { useDeleteVisit } from './useDeleteVisit';
import { FILTERS, useVisitGroups, type GroupItem } from './useVisitGroups';
import { VisitListRow } from './visitListRow';

interface FilterProps {
  only: VisitStatus | undefined;
  onFilter: (status: VisitStatus | undefined) => void;
}

const StatusFilter = memo(function StatusFilter({
  only,
  onFilter,
}: FilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('visits.filter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filter}
      contentContainerStyle={styles.chips}>
      {[undefined, ...FILTERS].map((status) => (
        <Chip
          key={status ?? 'all'}
          text={status ? t(`common.status.${status}`) : t('visits.all')}
          selected={status === only}
          onPress={() => onFilter(status)}
        />
      ))}
    </ScrollView>
  );
});

const Groups = memo(function Groups({
  q,
  only,
  onFilter,
  onSearch,
}: FilterProps & { q: string; onSearch: (q: string) => void }) {
  const { t } = useTranslation();
  const groups = useVisitGroups(q, only);
  const deletion = useDeleteVisit();

  function renderItem(item: GroupItem) {
    if (item.kind === 'visit') {
      return <VisitListRow visit={item.visit} onDelete={deletion.ask} />;
    }
    const words = {
      status: t(`common.status.${item.status}`),
      total: item.count,
    };
    return item.kind === 'heading' ? (
      <GroupHeading title={t('visits.group', words)} />
    ) : (
      <PushButton
        kind="text"
        small
        text={t('visits.showAll', words)}
        label={t('visits.showAllLabel', words)}
        onPress={() => onFilter(item.status)}
      />
    );
  }

  const widen = q
    ? { text: t('visits.clearSearch'), onPress: () => onSearch('') }
    : { text: t('visits.clearFilter'), onPress: () => onFilter(undefined) };
  const empty =
    q || only ? (
      <BlankSlate
        icon={SearchX}
        title={t('visits.noMatch')}
        message={t(q ? 'visits.noMatchHint' : 'visits.noneInStatus')}
        action={widen}
      />
    ) : (
      <BlankSlate
        icon={ClipboardList}
        title={t('visits.none')}
        message={t('visits.noneHint')}
      />
    );

  return (
    <>
      <Loadable
        query={groups}
        isEmpty={(items) => items.length === 0}
        empty={!groups.error && empty}
      />
      <LongList
        key={only}
        data={groups.data}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <View style={styles.item}>{renderItem(item)}</View>
        )}
        onEndReached={groups.loadMore}
      />
      {deletion.dialog}
    </>
  );
});

export function Visits() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [only, setOnly] = useState<VisitStatus>();
  const q = typed.trim();
  return (
    <Screen tab title={t('common.tabs.Visits')} scroll={false}>
      <SearchField
        label={t('visits.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <StatusFilter only={only} onFilter={setOnly} />
      <Groups q={q} only={only} onFilter={setOnly} onSearch={setTyped} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACE.lg,
    marginVertical: -SPACE.xs,
  },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  item: { paddingBottom: SPACE.sm },
});
