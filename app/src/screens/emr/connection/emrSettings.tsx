import { practiceIdSchema, type EmrConnection } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmDialog } from '../../../components/confirmDialog';
import { ErrorNotice } from '../../../components/errorNotice';
import { FormField } from '../../../components/formField';
import {
  Check,
  Link,
  RefreshCw,
  TriangleAlert,
  Unlink,
} from '../../../components/icons';
import { Column } from '../../../components/layout';
import { Panel } from '../../../components/panel';
import { PushButton } from '../../../components/pushButton';
import { RowGroup } from '../../../components/rowGroup';
import { GroupHeading } from '../../../components/sectionHeading';
import { SettingRow } from '../../../components/settingRow';
import { Tag } from '../../../components/tag';
import { useAction } from '../../../components/useAction';
import { useSchemaForm } from '../../../components/useSchemaForm';
import { SPACE } from '../../../constants/tokens';
import { describeError } from '../../../utils/describeError';
import {
  disconnectEmr,
  useEmrConnection,
} from '../../../queries/emrConnection';
import { useOnline } from '../../../store/connectionStore';
import { connect, useReconnect } from './useConnect';

const connectForm = z.object({ practiceId: practiceIdSchema });

function ConnectForm() {
  const { t } = useTranslation();
  const online = useOnline();
  const form = useSchemaForm(connectForm, { practiceId: '' }, (values) =>
    connect(values.practiceId),
  );
  return (
    <Column gap={SPACE.sm}>
      <GroupHeading title={t('emr.connection.title')} />
      <Panel>
        <FormField
          control={form.control}
          name="practiceId"
          label={t('emr.connection.practiceId')}
          hint={t('emr.connection.practiceIdHint')}
          error={form.error ? describeError(form.error) : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <PushButton
          kind="soft"
          small
          icon={Link}
          text={t('emr.connection.connect')}
          label={t('emr.connection.connectLabel')}
          busy={form.busy}
          disabled={!online}
          onPress={form.submit}
        />
      </Panel>
    </Column>
  );
}

function Connection({ status, practiceId }: EmrConnection) {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const reconnect = useReconnect();
  const disconnect = useAction(disconnectEmr);
  const expired = status === 'expired';
  return (
    <>
      <RowGroup title={t('emr.connection.title')}>
        <SettingRow
          icon={Link}
          title={t('emr.connection.practice', { id: practiceId ?? '' })}
          value={
            <Tag
              tone={expired ? 'warn' : 'good'}
              icon={expired ? TriangleAlert : Check}
              text={t(`emr.connection.${expired ? 'expired' : 'connected'}`)}
            />
          }
        />
        {expired && (
          <SettingRow
            icon={RefreshCw}
            title={t('emr.connection.reconnect')}
            busy={reconnect.busy}
            disabled={!online}
            onPress={reconnect.run}
          />
        )}
        <SettingRow
          icon={Unlink}
          title={t('emr.connection.disconnect')}
          trailing={null}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <ErrorNotice title={t('emr.connection.failed')} error={reconnect.error} />
      <ConfirmDialog
        visible={asking}
        icon={Unlink}
        title={t('emr.connection.disconnectTitle')}
        message={t('emr.connection.disconnectMessage')}
        confirmText={t('emr.connection.disconnect')}
        busy={disconnect.busy}
        error={disconnect.error}
        onConfirm={disconnect.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function EmrSettings() {
  const connection = useEmrConnection();
  if (connection.status === 'disconnected') return <ConnectForm />;
  return <Connection {...connection} />;
}
