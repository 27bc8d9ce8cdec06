import { addendumTextSchema, type VisitDetail } from '@chartwren/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorNotice } from '../../../components/errorNotice';
import { FormField } from '../../../components/formField';
import { CloudUpload, Plus } from '../../../components/icons';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { showToast } from '../../../components/toast';
import { useSchemaForm } from '../../../components/useSchemaForm';
import { formatBirth, joinCaption } from '../../../utils/format';
import { sendAddendum } from '../../../queries/emrSync';

const addendumForm = z.object({ text: addendumTextSchema });

interface Props {
  visit: VisitDetail;
  onClose: () => void;
}

function AddendumSheet({ visit, onClose }: Props) {
  const { t } = useTranslation();
  const { displayLabel, dob } = visit.patient;
  const form = useSchemaForm(addendumForm, { text: '' }, async (written) => {
    await sendAddendum(visit.id, written);
    onClose();
    showToast(t('emr.addendum.saved'));
  });
  const typed = useWatch({ control: form.control, name: 'text' });
  return (
    <Sheet
      unsaved={typed.trim() !== ''}
      title={t('emr.addendum.add')}
      caption={joinCaption(displayLabel, formatBirth(dob))}
      onClose={onClose}
      footer={
        <PushButton
          icon={CloudUpload}
          text={t('emr.addendum.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <FormField
        control={form.control}
        name="text"
        label={t('emr.addendum.title')}
        hint={t('emr.addendum.hint')}
        hideLabel
        multiline
        autoFocus
      />
      <ErrorNotice error={form.error} />
    </Sheet>
  );
}

/** The main button of a synced note. */
export function AddendumButton({ visit }: { visit: VisitDetail }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PushButton
        fill
        icon={Plus}
        text={t('emr.addendum.add')}
        onPress={() => setOpen(true)}
      />
      {open && <AddendumSheet visit={visit} onClose={() => setOpen(false)} />}
    </>
  );
}
