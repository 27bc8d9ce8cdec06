import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IdCard } from '../../../components/icons';
import { PushButton } from '../../../components/pushButton';
import { Screen } from '../../../components/screen';
import { MicrophoneNotice } from '../../today/microphoneNotice';
import { NewVisitCard } from '../../today/newVisitCard';

/** A connected clinician can still record for someone who has no chart. */
export function TypedVisit() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('today.newVisit')}
      caption={t('emr.schedule.typedCaption')}>
      <MicrophoneNotice />
      <NewVisitCard />
    </Screen>
  );
}

export function TypedVisitButton({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PushButton
      kind="text"
      small
      icon={IdCard}
      text={t('emr.schedule.typeIdentifier')}
      onPress={() => {
        onLeave?.();
        navigation.navigate('TypedVisit');
      }}
    />
  );
}
