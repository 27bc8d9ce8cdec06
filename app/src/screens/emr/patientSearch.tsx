import type { Patient } from '@chartwren/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blankSlate';
import { Hint } from '../../components/hint';
import { Info, SearchX, UserRound } from '../../components/icons';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/listRow';
import { Loadable } from '../../components/loadable';
import { SearchField } from '../../components/searchField';
import { SPACE } from '../../constants/tokens';
import { announce } from '../../utils/announce';
import { formatBirth } from '../../utils/format';
import { useEmrConnection } from '../../queries/emrConnection';
import { isSearchable, usePatientSearch } from '../../queries/emrSchedule';

interface Props {
  onPick: (patient: Patient) => void;
}

export function PatientMatches({ typed, onPick }: Props & { typed: string }) {
  const { t } = useTranslation();
  const search = usePatientSearch(typed);
  const count = search.data?.patients.length;

  useEffect(() => {
    if (count !== undefined) announce(t('emr.search.found', { count }));
  }, [count, t]);

  return (
    <Loadable
      query={search}
      isEmpty={count === 0}
      empty={
        <BlankSlate
          icon={SearchX}
          title={t('emr.search.none')}
          message={t('emr.search.noneHint')}
        />
      }>
      {({ patients, more }) => (
        <Column gap={SPACE.sm}>
          {patients.map((patient) => (
            <ListRow
              key={patient.key}
              icon={UserRound}
              title={patient.displayLabel}
              caption={formatBirth(patient.dob)}
              onPress={() => onPick(patient)}
            />
          ))}
          {more && <Hint icon={Info} text={t('emr.search.more')} center />}
        </Column>
      )}
    </Loadable>
  );
}

/** A search of the EMR's patients. With no EMR it shows nothing. */
export function EmrPatientPicker({ onPick }: Props) {
  const { t } = useTranslation();
  const { status } = useEmrConnection();
  const [typed, setTyped] = useState('');
  if (status === 'disconnected') return null;
  return (
    <Column gap={SPACE.md}>
      <SearchField
        label={t('emr.search.label')}
        hint={t('emr.search.hint')}
        value={typed}
        onChangeText={setTyped}
      />
      {isSearchable(typed) && <PatientMatches typed={typed} onPick={onPick} />}
    </Column>
  );
}
