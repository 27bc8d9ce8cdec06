import { useTranslation } from 'react-i18next';
import { Mark } from '../../components/mark';
import { Screen } from '../../components/screen';
import { useToday } from '../../components/useToday';
import { useTheme } from '../../constants/useTheme';
import { formatWeekday } from '../../utils/format';
import { BriefLink } from '../emr/brief/briefLink';
import { MicrophoneNotice } from './microphoneNotice';
import { NewVisitCard } from './newVisitCard';
import { UnfinishedVisits } from './unfinishedVisits';

export function Today() {
  const { t } = useTranslation();
  const today = useToday();
  const { wide } = useTheme();
  return (
    <Screen
      tab
      title={t('common.tabs.Today')}
      caption={formatWeekday(today)}
      actions={!wide && <Mark size={36} />}>
      <MicrophoneNotice />
      <NewVisitCard />
      <BriefLink />
      <UnfinishedVisits />
    </Screen>
  );
}
