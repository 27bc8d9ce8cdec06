import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Trash2, UserRound } from '../../components/icons';
import { Menu, type MenuItem } from '../../components/menu';
import type { VisitView } from '../../queries/visits';
import { useDeleteVisit } from '../visits/useDeleteVisit';
import { ChangePatient } from './changePatient';

interface Props {
  visit: VisitView;
  items?: MenuItem[];
}

export function VisitMenu({ visit, items = [] }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [moving, setMoving] = useState(false);
  const deletion = useDeleteVisit(() => navigation.goBack());
  const name = visit.patient.displayLabel;
  const inEmr = visit.status === 'synced' || visit.emrEntries.length > 0;

  const move = {
    text: t('review.move.action'),
    icon: UserRound,
    onPress: () => setMoving(true),
  };
  const remove = {
    text: t('common.delete'),
    icon: Trash2,
    danger: true,
    onPress: () => deletion.ask(visit),
  };
  return (
    <>
      <Menu
        label={t('common.moreFor', { name })}
        title={name}
        items={[...(inEmr ? [] : [move]), ...items, remove]}
      />
      {moving && (
        <ChangePatient visit={visit} onClose={() => setMoving(false)} />
      )}
      {deletion.dialog}
    </>
  );
}
