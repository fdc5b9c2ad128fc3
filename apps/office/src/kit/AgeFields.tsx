import { formatExactAge, MAX_AGE_MONTHS } from '@lukoshko/core';
import { Input, Select } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldRow } from './FieldRow';
import { useField } from './fields';

const ALL_AGES = Array.from({ length: MAX_AGE_MONTHS + 1 }, (_, months) => months);
const isUsual = (months: number): boolean => months < 12 || months % (months < 36 ? 6 : 12) === 0;

function AgeField({ name, label }: { name: string; label: string }): ReactNode {
  const field = useField(name);
  const ages = ALL_AGES.filter((months) => isUsual(months) || months === field.value);
  return (
    <Select
      {...field}
      label={label}
      placeholder="Не указан"
      clearable
      data={ages.map((months) => ({ value: String(months), label: formatExactAge(months) }))}
      value={field.value?.toString() ?? null}
      onChange={(months) => field.onChange(months === null ? null : Number(months))}
    />
  );
}

/** The form's `ageMinMonths` and `ageMaxMonths`. */
export function AgeFields({ hint }: { hint: string }): ReactNode {
  return (
    <div>
      <FieldRow>
        <AgeField name="ageMinMonths" label="Возраст от" />
        <AgeField name="ageMaxMonths" label="Возраст до" />
      </FieldRow>
      <Input.Description mt={5}>{hint}</Input.Description>
    </div>
  );
}
