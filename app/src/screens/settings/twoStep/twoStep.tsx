import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loadable } from '../../../components/loadable';
import { Screen } from '../../../components/screen';
import { useSecondFactor } from '../../../queries/secondFactor';
import { Manage } from './manage';
import { RecoveryCodes } from './recoveryCodes';
import { SetUp } from './setUp';

export function TwoStep() {
  const { t } = useTranslation();
  const query = useSecondFactor();
  const [codes, setCodes] = useState<string[]>();
  return (
    <Screen title={t('twoStep.title')}>
      {codes ? (
        <RecoveryCodes codes={codes} onDone={() => setCodes(undefined)} />
      ) : (
        <Loadable query={query}>
          {({ enabled, recoveryCodesLeft }) =>
            enabled ? (
              <Manage codesLeft={recoveryCodesLeft} onCodes={setCodes} />
            ) : (
              <SetUp onCodes={setCodes} />
            )
          }
        </Loadable>
      )}
    </Screen>
  );
}
