import type { Visit } from '@chartwren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { RefreshCw } from '../../components/icons';
import { ListRow } from '../../components/listRow';
import { StatusTag } from '../../components/statusTag';
import { useToday } from '../../components/useToday';
import { useOpenVisit } from '../../navigation/useOpenVisit';
import { retryVisit } from '../../queries/visitActions';
import type { VisitRow } from '../../queries/visits';
import { visitCaption } from './visitCaption';

interface Props {
  visit: VisitRow;
  onDelete: (visit: Visit) => void;
}

export const VisitListRow = memo(
  function VisitListRow({ visit, onDelete }: Props) {
    const { t } = useTranslation();
    const open = useOpenVisit();
    const title = visit.patient.displayLabel;
    const caption = visitCaption(visit, useToday());
    const retry = {
      text: t('common.retry'),
      icon: RefreshCw,
      onPress: () => void retryVisit(visit.id),
    };
    return (
      <ListRow
        title={title}
        caption={caption}
        label={`${title}, ${t(`common.status.${visit.status}`)}, ${caption}`}
        tag={<StatusTag status={visit.status} />}
        onPress={() => open(visit)}
        menu={visit.status === 'failed' ? [retry] : []}
        onDelete={() => onDelete(visit)}
      />
    );
  },
  // Every row is made anew whenever the outbox changes, as it does with each
  // piece of audio and each autosave.
  (a, b) => a.onDelete === b.onDelete && shallow(a.visit, b.visit),
);
