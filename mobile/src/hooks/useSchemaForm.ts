import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/lib/api/errors';

/** Server field name → form field name, where they differ: `{ priceCents: 'price' }`. */
type FieldAliases<Input extends FieldValues> = Partial<Record<string, Path<Input>>>;

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: Output) => unknown;
  fieldAliases?: NoInfer<FieldAliases<Input>>;
}

export interface SchemaForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field, for ErrorNotice; otherwise null. */
  submitError: unknown;
}

/** Puts a refusal's `fields` beside their inputs. Returns whether every one of them has an input. */
function applyFieldErrors<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
  fieldAliases: FieldAliases<Input> = {},
): boolean {
  if (!(error instanceof ApiError)) return false;
  const fieldErrors = Object.entries(error.fields).map(([serverName, message]) => ({
    name: fieldAliases[serverName] ?? (serverName as Path<Input>),
    message,
  }));
  const matchedErrors = fieldErrors.filter(({ name }) => name in form.getValues());
  matchedErrors.forEach(({ name, message }, index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return matchedErrors.length > 0 && matchedErrors.length === fieldErrors.length;
}

/** A form validated by `schema`. A failed `onSubmit` keeps what was typed and shows the reason. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  fieldAliases,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState<unknown>(null);
  // formState lags one render, which is long enough for a double tap.
  const isInFlight = useRef(false);

  async function submit(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      if (!applyFieldErrors(form, error, fieldAliases)) setSubmitError(error);
    } finally {
      isInFlight.current = false;
    }
  }

  return { form, submit, isSubmitting: form.formState.isSubmitting, submitError };
}
