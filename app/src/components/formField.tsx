import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from './iconButton';
import { Eye, EyeOff, Lock } from './icons';
import { TextField, type TextFieldProps } from './textField';

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form, showing its schema's message. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={(text) => {
        field.onChange(text);
        rest.onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        rest.onBlur?.(event);
      }}
      error={fieldState.error?.message ?? error}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      icon={Lock}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
