import { letterDetailsSchema, type LetterDetails } from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/errorNotice';
import { FormField } from '../../components/formField';
import { PushButton } from '../../components/pushButton';
import { Sheet } from '../../components/sheet';
import { useSchemaForm } from '../../components/useSchemaForm';

interface Props {
  before?: LetterDetails;
  onWrite: (details: LetterDetails) => Promise<void>;
  onClose: () => void;
}

export function LetterSheet({ before, onWrite, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submit, busy, error } = useSchemaForm(
    letterDetailsSchema,
    letterDetailsSchema.parse(before ?? {}),
    (details) => onWrite(details).then(onClose),
  );
  return (
    <Sheet
      title={t('documents.kinds.referral')}
      onClose={onClose}
      footer={
        <PushButton
          text={t('documents.letter.write')}
          busy={busy}
          onPress={submit}
        />
      }>
      <ErrorNotice title={t('documents.failed')} error={error} />
      <FormField
        control={control}
        name="recipient"
        label={t('documents.letter.recipient')}
      />
      <FormField
        control={control}
        name="reason"
        label={t('documents.letter.reason')}
        hint={t('documents.letter.hint')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
