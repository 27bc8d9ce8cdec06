import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { hasCode, type ApiErrorCode } from '../services/apiError';
import { useAction } from './useAction';

/**
 * A form checked by the schema that the server checks too. A failure with one
 * of `fieldCodes` comes back as `refusal`, to show under its field; any other
 * as `error`. What was typed is kept either way.
 */
export function useSchemaForm<
  Typed extends FieldValues,
  Parsed extends FieldValues,
>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Parsed) => Promise<unknown>,
  fieldCodes: ApiErrorCode[] = [],
) {
  const { control, handleSubmit } = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, busy, error } = useAction(() =>
    handleSubmit((values) => send(values))(),
  );
  const refused = hasCode(error, ...fieldCodes);
  return {
    control,
    submit: () => run(),
    busy,
    refusal: refused ? error.message : undefined,
    error: refused ? null : error,
  };
}
