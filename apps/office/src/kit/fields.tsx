import {
  Checkbox,
  NumberInput,
  Select,
  Textarea,
  TextInput,
  type CheckboxProps,
  type NumberInputProps,
  type SelectProps,
  type TextareaProps,
  type TextInputProps,
} from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';

type Named<Props> = Props & { name: string };

/** A field of the enclosing Form, as Mantine's inputs take it. */
export function useField(name: string): ControllerRenderProps & { error?: string } {
  const { field, fieldState } = useController({ name });
  return { ...field, error: fieldState.error?.message };
}

export function TextField(props: Named<TextInputProps>): ReactNode {
  const field = useField(props.name);
  return <TextInput {...props} {...field} value={field.value ?? ''} />;
}

export function LongTextField(props: Named<TextareaProps>): ReactNode {
  const field = useField(props.name);
  return <Textarea autosize minRows={3} maxRows={20} {...props} {...field} value={field.value ?? ''} />;
}

/** Mantine drops the point of a pasted number, so «3490.50» would become 349 050. */
function pointToComma(input: HTMLInputElement): void {
  const point = input.value.indexOf('.');
  if (point >= 0) input.setRangeText(',', point, point + 1);
}

/** Holds a number, or null when empty. `scale` is how many stored units make one that is shown. */
export function NumberField({ scale, ...props }: Named<NumberInputProps> & { scale?: number }): ReactNode {
  const field = useField(props.name);
  // Kept as typed, or «12,0» would lose its tail on the way to «12,05».
  const [typed, setTyped] = useState<string | number>('');
  const stored = (shown: string | number): number | null => {
    if (shown === '') return null;
    return scale ? Math.round(Number(shown) * scale) : Number(shown);
  };
  const value: number | null = field.value ?? null;
  const shown = value === null ? '' : value / (scale ?? 1);
  return (
    <NumberInput
      hideControls
      decimalSeparator=","
      onInput={({ currentTarget }) => pointToComma(currentTarget)}
      {...props}
      {...field}
      value={Object.is(stored(typed), value) ? typed : shown}
      onChange={(next) => {
        setTyped(next);
        field.onChange(stored(next));
      }}
    />
  );
}

/** Shows roubles and holds kopecks. */
export function MoneyField(props: Named<NumberInputProps>): ReactNode {
  return (
    <NumberField scale={100} decimalScale={2} allowNegative={false} thousandSeparator=" " rightSection="₽" {...props} />
  );
}

export function SelectField(props: Named<SelectProps>): ReactNode {
  const field = useField(props.name);
  return (
    <Select
      allowDeselect={false}
      {...props}
      {...field}
      value={field.value ?? null}
      onChange={(value, option) => {
        if (value === field.value) return;
        field.onChange(value);
        props.onChange?.(value, option);
      }}
    />
  );
}

export function CheckField(props: Named<CheckboxProps>): ReactNode {
  const { value, ...field } = useField(props.name);
  return <Checkbox radius="sm" {...props} {...field} checked={Boolean(value)} />;
}

/** A select's options from a table of titles. */
export function optionsOf(titles: Record<string, string>): { value: string; label: string }[] {
  return Object.entries(titles).map(([value, label]) => ({ value, label }));
}

/** The form's `sort`. */
export function SortField(): ReactNode {
  return (
    <NumberField name="sort" label="Порядок" description="Чем меньше число, тем выше в списке" allowDecimal={false} />
  );
}
