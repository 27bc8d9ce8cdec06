import { ROUTES, type RouteReply } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { ErrorNotice } from '../../../components/errorNotice';
import { FormField, PasswordField } from '../../../components/formField';
import { IconButton } from '../../../components/iconButton';
import { Copy } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Panel } from '../../../components/panel';
import { PushButton } from '../../../components/pushButton';
import { QrCode } from '../../../components/qrCode';
import { useSchemaForm } from '../../../components/useSchemaForm';
import { Well } from '../../../components/well';
import {
  beginSecondFactor,
  fetchRecoveryCodes,
} from '../../../queries/secondFactor';
import { useOnline } from '../../../store/connectionStore';
import { SECOND_FACTOR_FIELD } from '../../entry/fieldProps';
import { useCopy } from './useCopy';

type Begun = RouteReply<'beginSecondFactor'> & { password: string };

interface Props {
  onCodes: (recoveryCodes: string[]) => void;
}

function Scan({ secret, uri, password, onCodes }: Begun & Props) {
  const { t } = useTranslation();
  const copy = useCopy(secret);
  const form = useSchemaForm(
    ROUTES.confirmSecondFactor.body,
    { password, secondFactor: '' },
    (body) => fetchRecoveryCodes('confirmSecondFactor', body).then(onCodes),
    ['bad_second_factor'],
  );
  return (
    <Panel title={t('twoStep.scan.title')}>
      <AppText tone="inkSoft">{t('twoStep.scan.message')}</AppText>
      <QrCode text={uri} label={t('twoStep.scan.picture')} />
      <Well>
        <Row>
          <AppText fill selectable tabular weight={500}>
            {secret.replace(/.{4}(?=.)/g, '$& ')}
          </AppText>
          <IconButton
            icon={Copy}
            label={t('twoStep.scan.copy')}
            onPress={copy.run}
          />
        </Row>
      </Well>
      <FormField
        {...SECOND_FACTOR_FIELD}
        inputMode="numeric"
        control={form.control}
        label={t('twoStep.code')}
        hint={t('twoStep.scan.hint')}
        error={form.refusal}
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error ?? copy.error} />
      <PushButton
        text={t('twoStep.scan.action')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Panel>
  );
}

export function SetUp({ onCodes }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const [begun, setBegun] = useState<Begun>();
  const form = useSchemaForm(
    ROUTES.beginSecondFactor.body,
    { password: '' },
    async ({ password }) =>
      setBegun({ password, ...(await beginSecondFactor(password)) }),
    ['wrong_password'],
  );

  if (begun) return <Scan {...begun} onCodes={onCodes} />;
  return (
    <Panel title={t('twoStep.begin.title')}>
      <AppText tone="inkSoft">{t('twoStep.begin.message')}</AppText>
      <PasswordField
        control={form.control}
        name="password"
        label={t('entry.password')}
        error={form.refusal}
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
      <PushButton
        text={t('twoStep.begin.action')}
        disabled={!online}
        busy={form.busy}
        onPress={form.submit}
      />
    </Panel>
  );
}
