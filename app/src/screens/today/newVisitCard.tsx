import { identifierSchema, localPatient } from '@chartwren/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { ErrorNotice } from '../../components/errorNotice';
import { FileUp, Mic } from '../../components/icons';
import { LinkButton } from '../../components/linkButton';
import { Panel } from '../../components/panel';
import { PushButton } from '../../components/pushButton';
import { useAction } from '../../components/useAction';
import { SPACE } from '../../constants/tokens';
import { canPickAudioFile, pickAudioFile } from '../../services/pickFile';
import { rememberPatient, usePatientStore } from '../../store/patientStore';
import { TemplatePicker } from '../templates/templatePicker';
import { IdentifierField, identifierForm } from './identifierField';
import { SelectedPatient } from './selectedPatient';
import { useNewVisit } from './useNewVisit';

const REMEMBER_AFTER_MS = 400;

/** Starts a visit for a typed identifier. */
export function NewVisitCard() {
  const { t } = useTranslation();
  const { begin, busy, sheets } = useNewVisit();
  const [templateId, setTemplateId] = useState<string>();
  const remembered = usePatientStore(({ patient }) =>
    patient?.emrPatientId === null ? patient.displayLabel : '',
  );
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(identifierForm),
    defaultValues: { identifier: remembered },
  });

  const remember = useDebouncedCallback((typed: string) => {
    const { data } = identifierSchema.safeParse(typed);
    if (data) void rememberPatient(localPatient(data));
    else if (!typed.trim()) void rememberPatient(null);
  }, REMEMBER_AFTER_MS);

  useEffect(() => {
    const differs = getValues('identifier').trim() !== remembered;
    if (differs && !remember.isPending()) reset({ identifier: remembered });
  }, [remembered, remember, getValues, reset]);

  const start = useAction((source: 'microphone' | 'file') =>
    handleSubmit(async ({ identifier }) => {
      remember.flush();
      const file = source === 'file' ? await pickAudioFile() : undefined;
      if (file === null) return;
      begin({ patient: localPatient(identifier), templateId, file });
    })(),
  );

  return (
    <Panel>
      <SelectedPatient />
      <IdentifierField
        control={control}
        selectTextOnFocus={remembered !== ''}
        onChangeText={remember}
        onSubmitEditing={() => start.run('microphone')}
      />
      <TemplatePicker value={templateId} onChange={setTemplateId} />
      <ErrorNotice error={start.error} />
      {sheets}
      <PushButton
        icon={Mic}
        text={t('today.newVisit')}
        busy={busy}
        onPress={() => start.run('microphone')}
      />
      {canPickAudioFile && (
        <LinkButton
          icon={FileUp}
          text={t('today.import')}
          onPress={() => start.run('file')}
          style={styles.import}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  import: { alignSelf: 'center', marginVertical: -SPACE.sm },
});
