import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/avatar';
import { ErrorNotice } from '../../components/errorNotice';
import {
  AudioLines,
  LayoutList,
  Lock,
  MonitorSmartphone,
  ScrollText,
  ShieldCheck,
  SunMoon,
  Timer,
  Trash2,
} from '../../components/icons';
import { ListRow } from '../../components/listRow';
import { RowGroup } from '../../components/rowGroup';
import { Screen } from '../../components/screen';
import { SettingRow } from '../../components/settingRow';
import { SwitchRow } from '../../components/switchRow';
import { useAction } from '../../components/useAction';
import { useAccount } from '../../queries/account';
import { useSecondFactor } from '../../queries/secondFactor';
import { useTemplates } from '../../queries/templates';
import { lockNow } from '../../store/lockStore';
import {
  LOCK_MINUTES,
  setPreference,
  usePreferenceStore,
} from '../../store/preferenceStore';
import { EmrSettings } from '../emr/connection/emrSettings';
import { ChoiceRow } from './choiceRow';
import { SignOutRow } from './signOutRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function Settings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAccount();
  const templates = useTemplates().data;
  const secondFactor = useSecondFactor().data;
  const preferences = usePreferenceStore();
  const prefer = useAction(setPreference);

  return (
    <Screen tab title={t('common.tabs.Settings')}>
      <ErrorNotice error={prefer.error} />
      {user && (
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          caption={user.email}
          label={`${t('settings.account.title')}, ${user.displayName}, ${user.email}`}
          onPress={() => navigation.navigate('Account')}
        />
      )}
      <EmrSettings />
      <RowGroup title={t('settings.preferences')}>
        <SettingRow
          icon={LayoutList}
          title={t('settings.templates')}
          value={templates?.find(({ isDefault }) => isDefault)?.name}
          onPress={() => navigation.navigate('Templates')}
        />
        <ChoiceRow
          icon={SunMoon}
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            text: t(`settings.appearance.${value}`),
          }))}
          value={preferences.appearance}
          onChange={(appearance) => prefer.run({ appearance })}
        />
      </RowGroup>
      <RowGroup title={t('settings.privacy')}>
        <ChoiceRow<number>
          icon={Timer}
          label={t('settings.lock.title')}
          caption={t('settings.lock.hint')}
          options={LOCK_MINUTES.map((value) => ({
            value,
            text: t('settings.lock.after', { count: value }),
          }))}
          value={preferences.lockMinutes}
          onChange={(lockMinutes) => prefer.run({ lockMinutes })}
        />
        <SettingRow
          icon={Lock}
          title={t('settings.lock.now')}
          trailing={null}
          onPress={lockNow}
        />
        <SwitchRow
          icon={AudioLines}
          text={t('settings.clearAudio')}
          caption={t('settings.clearAudioHint')}
          value={preferences.clearAudioAfterFinalise}
          onChange={(clearAudioAfterFinalise) =>
            prefer.run({ clearAudioAfterFinalise })
          }
        />
        <SettingRow
          icon={ShieldCheck}
          title={t('twoStep.title')}
          value={
            secondFactor &&
            t(secondFactor.enabled ? 'twoStep.on' : 'twoStep.off')
          }
          onPress={() => navigation.navigate('TwoStep')}
        />
        <SettingRow
          icon={MonitorSmartphone}
          title={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <SettingRow
          icon={ScrollText}
          title={t('settings.log.title')}
          onPress={() => navigation.navigate('AccessLog')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <SettingRow
          danger
          icon={Trash2}
          title={t('settings.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
