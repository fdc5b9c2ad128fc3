import { zodResolver } from '@hookform/resolvers/zod';
import { fieldFaults, isRefusal, messageOf, type Tone } from '@lukoshko/core';
import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import classes from './Form.module.css';

export interface FormProps<Values extends FieldValues> {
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
  /** Keeps the buttons in sight while a long form scrolls. */
  pinned?: boolean;
  onDirty?(dirty: boolean): void;
  children?: ReactNode;
}

/** The key of a mutation that must end before a form is sent, such as a picture's upload. */
export const FILLING_FORM = ['filling-form'];

function faultsOf(error: unknown): z.output<typeof fieldFaults> {
  return (isRefusal(error) && fieldFaults.safeParse(error.details).data) || [];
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
  pinned,
  onDirty,
  children,
}: FormProps<Values>): ReactNode {
  const form = useForm<Values>({ resolver: zodResolver(schema, undefined, { raw: true }), defaultValues: initial });
  const { isDirty, errors } = form.formState;
  useEffect(() => onDirty?.(isDirty), [isDirty, onDirty]);
  const saving = useMutation({
    mutationFn: (values: Values) => submit(values),
    meta: { done, inlineError: true },
    onError(error) {
      for (const { path, message } of faultsOf(error))
        form.setError(path as Path<Values>, { message }, { shouldFocus: true });
    },
  });
  const filling = useIsMutating({ mutationKey: FILLING_FORM }) > 0;
  const refusal = saving.error && messageOf(saving.error);
  const saidByField = faultsOf(saving.error).some(
    ({ path, message }) => message === refusal && form.getValues(path as Path<Values>) !== undefined,
  );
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
          <Stack gap="sm" mt="xs" className={pinned ? classes.pinned : undefined}>
            {refusal && !saidByField && <Alert color="error">{refusal}</Alert>}
            <Group justify="space-between">
              <Button type="submit" color={tone} loading={saving.isPending || filling}>
                {action}
              </Button>
              {pinned && Object.keys(errors).length > 0 && (
                <Text size="sm" c="error" mr="auto">
                  Проверьте отмеченные поля
                </Text>
              )}
              {aside}
            </Group>
          </Stack>
        </Stack>
      </form>
    </FormProvider>
  );
}
