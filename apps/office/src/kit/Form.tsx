import { zodResolver } from '@hookform/resolvers/zod';
import { fieldFaults, isRefusal, messageOf, type Tone } from '@lukoshko/core';
import { Alert, Button, Group, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

interface Props<Values extends FieldValues> {
  /** The route's own body schema, so that the form and the server agree. */
  schema: z.ZodType<unknown, Values>;
  initial: DefaultValues<NoInfer<Values>>;
  submit(values: NoInfer<Values>): Promise<unknown>;
  action?: string;
  tone?: Tone;
  /** Announced after a success. */
  done?: string;
  /** Other buttons, beside the main one. */
  aside?: ReactNode;
  onDirty?(dirty: boolean): void;
  children?: ReactNode;
}

/** A form of the fields in fields.tsx. Faults, the server's included, show beside their fields. */
export function Form<Values extends FieldValues>({
  schema,
  initial,
  submit,
  action = 'Сохранить',
  tone,
  done,
  aside,
  onDirty,
  children,
}: Props<Values>): ReactNode {
  const form = useForm<Values>({ resolver: zodResolver(schema, undefined, { raw: true }), defaultValues: initial });
  const { isDirty } = form.formState;
  useEffect(() => onDirty?.(isDirty), [isDirty, onDirty]);
  const saving = useMutation({
    mutationFn: (values: Values) => submit(values),
    meta: { done, inlineError: true },
    onError(error) {
      const faults = isRefusal(error) ? fieldFaults.safeParse(error.details).data : [];
      for (const { path, message } of faults ?? []) form.setError(path as Path<Values>, { message });
    },
  });
  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={(event) => {
          // React bubbles events out of a dialog into the form that opened it.
          event.stopPropagation();
          void form.handleSubmit((values) => saving.mutate(values))(event);
        }}
      >
        <Stack gap="sm">
          {children}
          {saving.error && <Alert color="error">{messageOf(saving.error)}</Alert>}
          <Group justify="space-between" mt="xs">
            <Button type="submit" color={tone} loading={saving.isPending}>
              {action}
            </Button>
            {aside}
          </Group>
        </Stack>
      </form>
    </FormProvider>
  );
}
