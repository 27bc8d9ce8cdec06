import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blankSlate';
import { SearchX } from '../../components/icons';
import { Loadable } from '../../components/loadable';
import { Screen } from '../../components/screen';
import { visitScreen } from '../../navigation/useOpenVisit';
import { useVisit, type VisitView } from '../../queries/visits';
import { hasCode } from '../../services/apiError';

interface Props {
  visitId: string;
  screen: ReturnType<typeof visitScreen>;
  children: (visit: VisitView) => ReactNode;
}

/** Loads a visit, and follows it to the other screen when its status moves. */
export function VisitGate({ visitId, screen, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { visit, error, refetch } = useVisit(visitId);
  const belongsIn = visit ? visitScreen(visit) : screen;

  useEffect(() => {
    if (!focused || belongsIn === screen) return;
    navigation.dispatch(StackActions.replace(belongsIn, { visitId }));
  }, [focused, belongsIn, screen, navigation, visitId]);

  if (visit) return children(visit);
  return (
    <Screen title={t('visits.visit')} offlineNotice={false}>
      {hasCode(error, 'not_found', 'deleted') ? (
        <BlankSlate
          icon={SearchX}
          title={t('visits.gone')}
          message={t('visits.goneHint')}
        />
      ) : (
        <Loadable query={{ data: undefined, error, refetch }} />
      )}
    </Screen>
  );
}
