import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PenLine } from '../../../components/icons';
import { useVisits } from '../../../queries/visits';
import { DockStrip } from './dockStrip';

/** Leads from a signed note to the oldest draft, if there is one. */
export function NextToSign({ after }: { after: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visits } = useVisits({ status: 'draft', order: 'oldest' });
  const next = visits.find(({ id }) => id !== after);
  if (!next) return null;
  return (
    <DockStrip
      tone="link"
      icon={PenLine}
      text={t('review.nextToSign')}
      next={next.patient.displayLabel}
      onPress={() =>
        navigation.dispatch(
          StackActions.replace('NoteReview', { visitId: next.id }),
        )
      }
    />
  );
}
