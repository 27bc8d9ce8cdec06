import type { Device } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirmDialog';
import { Hint } from '../../components/hint';
import { Check, Info, LogOut, MonitorSmartphone } from '../../components/icons';
import { LinkButton } from '../../components/linkButton';
import { Loadable } from '../../components/loadable';
import { RowGroup } from '../../components/rowGroup';
import { Screen } from '../../components/screen';
import { SettingRow } from '../../components/settingRow';
import { Tag } from '../../components/tag';
import { showToast } from '../../components/toast';
import { useDevices, useRevokeDevice } from '../../queries/account';
import { formatMoment } from '../../utils/format';

function RevokeDialog({
  device,
  onClose,
}: {
  device: Device;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const revoke = useRevokeDevice();
  function onSuccess() {
    onClose();
    showToast(t('settings.devices.revoked'));
  }
  return (
    <ConfirmDialog
      icon={LogOut}
      title={t('settings.devices.confirm', { name: device.name })}
      message={t('settings.devices.confirmMessage')}
      confirmText={t('settings.signOut.action')}
      busy={revoke.isPending}
      error={revoke.error}
      onConfirm={() => revoke.mutate(device.id, { onSuccess })}
      onCancel={onClose}
    />
  );
}

export function Devices() {
  const { t } = useTranslation();
  const query = useDevices();
  const [chosen, setChosen] = useState<Device>();

  const renderDevice = (device: Device) => (
    <SettingRow
      key={device.id}
      icon={MonitorSmartphone}
      title={device.name}
      caption={t('settings.devices.lastSeen', {
        when: formatMoment(device.lastSeenAt),
      })}
      value={
        device.current ? (
          <Tag tone="good" icon={Check} text={t('settings.devices.current')} />
        ) : (
          <LinkButton
            tone="bad"
            text={t('settings.signOut.action')}
            label={t('settings.devices.revoke', { name: device.name })}
            onPress={() => setChosen(device)}
          />
        )
      }
    />
  );

  return (
    <Screen
      title={t('settings.devices.title')}
      caption={t('settings.devices.caption')}>
      <Loadable query={query}>
        {({ devices }) => (
          <>
            <RowGroup>{devices.map(renderDevice)}</RowGroup>
            <Hint icon={Info} text={t('settings.devices.hint')} />
          </>
        )}
      </Loadable>
      {chosen && (
        <RevokeDialog device={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Screen>
  );
}
