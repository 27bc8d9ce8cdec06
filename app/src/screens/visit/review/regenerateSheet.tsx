import type { Visit } from '@chartwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/appText';
import { ErrorNotice } from '../../../components/errorNotice';
import { RefreshCw } from '../../../components/icons';
import { PushButton } from '../../../components/pushButton';
import { Sheet } from '../../../components/sheet';
import { useRegenerate } from '../../../queries/notes';
import { TemplatePicker } from '../../templates/templatePicker';

interface Props {
  visit: Visit;
  onClose: () => void;
}

export function RegenerateSheet({ visit, onClose }: Props) {
  const { t } = useTranslation();
  const [templateId, setTemplateId] = useState<string>();
  const regenerate = useRegenerate(visit.id);
  return (
    <Sheet
      title={t('review.regenerate.title')}
      caption={visit.patient.displayLabel}
      onClose={onClose}
      footer={
        <PushButton
          icon={RefreshCw}
          text={t('review.regenerate.action')}
          busy={regenerate.isPending}
          onPress={() => regenerate.mutate(templateId, { onSuccess: onClose })}
        />
      }>
      <AppText tone="inkSoft">{t('review.regenerate.message')}</AppText>
      <TemplatePicker
        value={templateId ?? visit.templateId}
        onChange={setTemplateId}
      />
      <ErrorNotice error={regenerate.error} />
    </Sheet>
  );
}
