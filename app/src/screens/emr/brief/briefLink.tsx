import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListChecks } from '../../../components/icons';
import { ListRow } from '../../../components/listRow';
import { useVisits } from '../../../queries/visits';
import { usePatientStore } from '../../../store/patientStore';

/** Offers a brief once the selected patient has a final note to build it from. */
export function BriefLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = usePatientStore((state) => state.patient);
  const isTyped = patient?.emrPatientId === null;
  const { visits } = useVisits(
    { patientKey: patient?.key },
    { enabled: isTyped },
  );
  if (!isTyped || !visits.some(({ finalisedAt }) => finalisedAt)) return null;
  return (
    <ListRow
      icon={ListChecks}
      title={t('emr.brief.title')}
      caption={t('emr.brief.fromNotes')}
      label={t('emr.brief.titleFor', { name: patient.displayLabel })}
      onPress={() => navigation.navigate('Brief', { patient })}
    />
  );
}
