import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blankSlate';
import { AudioLines, CheckCheck } from '../../components/icons';
import { Column } from '../../components/layout';
import { LinkButton } from '../../components/linkButton';
import { Loadable } from '../../components/loadable';
import { SectionHeading } from '../../components/sectionHeading';
import { SPACE } from '../../constants/tokens';
import { useVisits } from '../../queries/visits';
import { useDeleteVisit } from '../visits/useDeleteVisit';
import { VisitListRow } from '../visits/visitListRow';

/** A full day's visits. The rest are under Visits. */
const SHOWN = 25;

function useUnsigned() {
  const order = 'oldest';
  const drafts = useVisits({ status: 'draft', order });
  const lists = [
    drafts,
    useVisits({ status: 'parked', order }),
    useVisits({ status: 'processing', order }),
    useVisits({ status: 'failed', order }),
  ];
  // A visit that has just changed status can be in two lists for a moment.
  const byId = new Map(
    lists.flatMap(({ visits }) => visits).map((visit) => [visit.id, visit]),
  );
  const visits = [...byId.values()]
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .slice(0, SHOWN);
  const loading = byId.size === 0 && lists.some((list) => list.isPending);

  return {
    data: loading ? undefined : visits,
    error: lists.find((list) => list.error)?.error,
    refetch: () => lists.forEach((list) => void list.refetch()),
    hasSigned: drafts.counts.final + drafts.counts.synced > 0,
  };
}

/** What is left to sign, oldest first. */
export function UnfinishedVisits({
  hideWhenEmpty,
}: {
  hideWhenEmpty?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsigned = useUnsigned();
  const deletion = useDeleteVisit();
  const blank = unsigned.hasSigned ? 'today.allSigned' : 'today.firstVisit';
  if (hideWhenEmpty && !unsigned.data?.length) return null;

  return (
    <>
      <Loadable
        query={unsigned}
        isEmpty={(visits) => visits.length === 0}
        empty={
          !unsigned.error && (
            <BlankSlate
              icon={unsigned.hasSigned ? CheckCheck : AudioLines}
              title={t(`${blank}.title`)}
              message={t(`${blank}.message`)}
            />
          )
        }>
        {(visits) => (
          <>
            <SectionHeading
              title={t('today.unfinished')}
              action={
                <LinkButton
                  text={t('today.seeAll')}
                  label={t('today.seeAllLabel')}
                  onPress={() =>
                    navigation.navigate('Tabs', { screen: 'Visits' })
                  }
                />
              }
            />
            <Column gap={SPACE.sm}>
              {visits.map((visit) => (
                <VisitListRow
                  key={visit.id}
                  visit={visit}
                  onDelete={deletion.ask}
                />
              ))}
            </Column>
          </>
        )}
      </Loadable>
      {deletion.dialog}
    </>
  );
}
