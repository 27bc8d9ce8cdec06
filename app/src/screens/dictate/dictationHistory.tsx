import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blankSlate';
import { Mic, SearchX } from '../../components/icons';
import { Column } from '../../components/layout';
import { Loadable } from '../../components/loadable';
import { PushButton } from '../../components/pushButton';
import { SearchField } from '../../components/searchField';
import { GroupHeading } from '../../components/sectionHeading';
import { SPACE } from '../../constants/tokens';
import { useDictations } from '../../queries/dictations';
import { DictationRow, type RowActions } from './dictationRow';

export function DictationHistory({
  openId,
  ...actions
}: RowActions & { openId: string }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const dictations = useDictations(search);
  const none = !dictations.data?.length;

  return (
    <Column gap={SPACE.sm}>
      {(!none || !!search) && (
        <>
          <GroupHeading title={t('dictate.recent')} />
          <SearchField
            label={t('dictate.search')}
            value={search}
            onChangeText={setSearch}
          />
        </>
      )}
      <Loadable
        query={dictations}
        isEmpty={none}
        empty={
          <BlankSlate
            icon={search ? SearchX : Mic}
            title={t(search ? 'dictate.noMatch' : 'dictate.empty')}
            message={t(search ? 'dictate.noMatchHint' : 'dictate.emptyHint')}
          />
        }>
        {(all) =>
          all.map((dictation) => (
            <DictationRow
              {...actions}
              key={dictation.id}
              dictation={dictation}
              open={dictation.id === openId}
            />
          ))
        }
      </Loadable>
      {dictations.hasMore && (
        <PushButton
          small
          kind="text"
          text={t('dictate.more')}
          onPress={dictations.loadMore}
        />
      )}
    </Column>
  );
}
