import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/appText';
import { Chip } from '../../components/chip';
import { Hint } from '../../components/hint';
import { UserRound } from '../../components/icons';
import { Row } from '../../components/layout';
import { SIZE, SPACE } from '../../constants/tokens';
import { rememberPatient, usePatientStore } from '../../store/patientStore';

/**
 * The remembered patient. The row keeps its height while there is none, so
 * that a button below it does not move from under a finger.
 */
export function SelectedPatient() {
  const { t } = useTranslation();
  const patient = usePatientStore((state) => state.patient);
  return (
    <Row wrap style={styles.row}>
      {patient ? (
        <>
          <Chip
            selected
            icon={UserRound}
            text={patient.displayLabel}
            onRemove={() => void rememberPatient(null)}
          />
          <AppText variant="caption" tone="inkSoft">
            {t('today.selectedPatient')}
          </AppText>
        </>
      ) : (
        <Hint icon={UserRound} text={t('today.noPatient')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, marginVertical: -SPACE.xs, rowGap: 0 },
});
