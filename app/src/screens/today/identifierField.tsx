import { identifierSchema } from '@chartwren/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { FormField } from '../../components/formField';
import { IdCard } from '../../components/icons';

export const identifierForm = z.object({ identifier: identifierSchema });

interface Props extends TextInputProps {
  control: Control<z.infer<typeof identifierForm>>;
}

export function IdentifierField(props: Props) {
  const { t } = useTranslation();
  return (
    <FormField
      {...props}
      name="identifier"
      label={t('today.identifier')}
      placeholder={t('today.identifierExample')}
      icon={IdCard}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
    />
  );
}
