import {
  LIMITS,
  phraseFieldsSchema,
  TRIGGER_TAKEN,
  triggerKey,
  type QuickPhrase,
} from '@chartwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField } from '../../components/formField';
import { PushButton } from '../../components/pushButton';
import { Sheet } from '../../components/sheet';
import { showToast } from '../../components/toast';
import { useSchemaForm } from '../../components/useSchemaForm';
import { savePhrase, usePhrases } from '../../queries/phrases';

interface Props {
  phrase: QuickPhrase;
  onClose: () => void;
}

export function PhraseSheet({ phrase: { id, ...before }, onClose }: Props) {
  const { t } = useTranslation();
  const phrases = usePhrases().data ?? [];
  const schema = phraseFieldsSchema.refine(
    ({ trigger }) =>
      phrases.every(
        (other) =>
          other.id === id || triggerKey(other.trigger) !== triggerKey(trigger),
      ),
    { path: ['trigger'], message: TRIGGER_TAKEN },
  );
  const { control, submit, busy, error } = useSchemaForm(
    schema,
    before,
    async (body) => {
      await savePhrase({ params: { id }, body });
      onClose();
      showToast(t('phrases.saved'));
    },
  );
  const { trigger, body = '' } = useWatch({ control });

  return (
    <Sheet
      title={t(before.trigger ? 'phrases.edit' : 'phrases.add')}
      unsaved={trigger !== before.trigger || body !== before.body}
      onClose={onClose}
      footer={
        <PushButton text={t('phrases.save')} busy={busy} onPress={submit} />
      }>
      <ErrorNotice error={error} />
      <FormField
        control={control}
        name="trigger"
        label={t('phrases.trigger')}
        hint={t('phrases.triggerHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        multiline
        control={control}
        name="body"
        label={t('phrases.body')}
        hint={t('phrases.bodyHint', {
          used: body.length,
          most: LIMITS.phraseCharacters,
        })}
      />
    </Sheet>
  );
}
