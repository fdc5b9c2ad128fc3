import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { NumberField, TextField } from '../../kit/fields';
import { STOP } from './keyboard';

/** The register, shift and number that are printed on the paper receipt. */
export function KeyFields(): ReactNode {
  const whole = { allowDecimal: false, allowNegative: false, selectAllOnFocus: true };
  return (
    <SimpleGrid cols={3} spacing="xs">
      <TextField name="register" label="Касса" autoComplete="off" />
      <NumberField name="shift" label="Смена" {...whole} />
      <NumberField name="number" label="Номер чека" {...whole} {...STOP} />
    </SimpleGrid>
  );
}
