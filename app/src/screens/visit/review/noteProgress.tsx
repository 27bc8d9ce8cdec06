import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BlankSlate } from '../../../components/blankSlate';
import { ErrorNotice } from '../../../components/errorNotice';
import { Icon, type LucideIcon } from '../../../components/icon';
import {
  ArrowRight,
  AudioLines,
  Check,
  CircleAlert,
  CloudUpload,
  FileText,
  RefreshCw,
  WifiOff,
} from '../../../components/icons';
import { Notice } from '../../../components/notice';
import { PushButton } from '../../../components/pushButton';
import { RowGroup } from '../../../components/rowGroup';
import { Screen } from '../../../components/screen';
import { SettingRow } from '../../../components/settingRow';
import { useAction } from '../../../components/useAction';
import { useLiveRegion } from '../../../components/useLiveRegion';
import { Column } from '../../../components/layout';
import { useTheme } from '../../../constants/useTheme';
import { retryVisit } from '../../../queries/visitActions';
import type { VisitView } from '../../../queries/visits';
import { useOnline } from '../../../store/connectionStore';
import { Refusals } from '../refusals';
import { useReviewBar } from './useReviewBar';

interface StepProps {
  icon: LucideIcon;
  name: 'uploading' | 'transcribing' | 'writing';
  state: 'waiting' | 'running' | 'done';
}

function Step({ icon, name, state }: StepProps) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const signs = {
    waiting: null,
    running: <ActivityIndicator aria-hidden color={colours.info} />,
    done: <Icon of={Check} tone="good" />,
  };
  return (
    <SettingRow
      icon={icon}
      title={t(`review.progress.${name}`)}
      caption={t(`review.progress.states.${state}`)}
      trailing={signs[state]}
    />
  );
}

function Steps({ visit }: { visit: VisitView }) {
  const { t } = useTranslation();
  const online = useOnline();
  const title = t(online ? 'review.progress.title' : 'common.waiting');
  useLiveRegion(title);
  const sent = !visit.uploading;
  const sending = online ? 'running' : 'waiting';
  // The server writes from each stretch of talk as soon as it has heard it.
  const onServer = sent ? 'running' : 'waiting';

  return (
    <>
      <Column role="status">
        <BlankSlate
          icon={online ? FileText : WifiOff}
          title={title}
          message={t(`review.progress.${online ? 'safeToLeave' : 'savedHere'}`)}
        />
      </Column>
      {online && !!visit.delay && (
        <Notice
          tone="warn"
          title={t('review.progress.delayed')}
          message={visit.delay}
        />
      )}
      <RowGroup>
        <Step
          icon={CloudUpload}
          name="uploading"
          state={sent ? 'done' : sending}
        />
        <Step icon={AudioLines} name="transcribing" state={onServer} />
        <Step icon={FileText} name="writing" state={onServer} />
      </RowGroup>
    </>
  );
}

/** Note review before there is a note: it is on its way, or it failed. */
export function NoteProgress({ visit }: { visit: VisitView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bar = useReviewBar(visit);
  const retry = useAction(() => retryVisit(visit.id));

  if (visit.status === 'failed') {
    return (
      <Screen
        {...bar}
        dock={
          <PushButton
            icon={RefreshCw}
            text={t('common.retry')}
            busy={retry.busy}
            onPress={retry.run}
          />
        }>
        <Refusals visit={visit} />
        <ErrorNotice error={retry.error} />
        <BlankSlate
          icon={CircleAlert}
          tone="bad"
          title={t('review.progress.failed')}
          message={visit.errorMessage ?? undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...bar}
      offlineNotice={false}
      dock={
        <PushButton
          icon={ArrowRight}
          text={t('review.progress.nextPatient')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }))
          }
        />
      }>
      <Refusals visit={visit} />
      <Steps visit={visit} />
    </Screen>
  );
}
