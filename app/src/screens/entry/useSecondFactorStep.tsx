import { typedCodeSchema } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField } from '../../components/formField';
import { ShieldCheck } from '../../components/icons';
import { PushButton } from '../../components/pushButton';
import { useSchemaForm } from '../../components/useSchemaForm';
import { hasCode } from '../../services/apiError';
import { EntryFrame } from './entryFrame';
import { SECOND_FACTOR_FIELD } from './fieldProps';
import { StillRecording } from './stillRecording';

type Enter = (secondFactor?: string) => Promise<void>;

const schema = z.object({ secondFactor: typedCodeSchema });

function SecondFactor({ enter, onBack }: { enter: Enter; onBack: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    schema,
    { secondFactor: '' },
    ({ secondFactor }) => enter(secondFactor),
    ['bad_second_factor'],
  );
  return (
    <EntryFrame
      icon={ShieldCheck}
      title={t('twoStep.title')}
      message={t('twoStep.ask')}
      onBack={onBack}>
      <StillRecording />
      <FormField
        {...SECOND_FACTOR_FIELD}
        autoFocus
        control={form.control}
        label={t('twoStep.code')}
        error={form.refusal}
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
      <PushButton
        text={t('entry.signIn')}
        busy={form.busy}
        onPress={form.submit}
      />
    </EntryFrame>
  );
}

/**
 * `attempt` tries a way of signing in. If the account has a second factor,
 * `step` becomes the page that asks for its code and tries again with it.
 */
export function useSecondFactorStep() {
  const [waiting, setWaiting] = useState<{ enter: Enter }>();
  const attempt = (enter: Enter): Promise<void> =>
    enter().catch((error: unknown) => {
      if (!hasCode(error, 'second_factor_needed')) throw error;
      setWaiting({ enter });
    });
  const step = waiting && (
    <SecondFactor {...waiting} onBack={() => setWaiting(undefined)} />
  );
  return { attempt, step };
}
