import type { Address } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useAddressForm } from '@/hooks/addresses';
import { Button, Txt } from '../common';
import { AddressFields } from './AddressFields';

/** Asks for an address in the middle of a purchase, which then carries on. */
export function QuickAddress({ onSaved }: { onSaved?(address: Address): void }): ReactNode {
  const { control, setFocus, saving, save } = useAddressForm();
  return (
    <>
      <Txt>Куда привезти? Запомним адрес для следующих покупок.</Txt>
      <AddressFields control={control} setFocus={setFocus} />
      <Button title="Сохранить адрес" busy={saving} onPress={() => save(onSaved)} />
    </>
  );
}
