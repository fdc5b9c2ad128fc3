import { formatAddress, type Address } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useAddressForm, useRemoveAddress } from '@/hooks/addresses';
import { useLeaveGuard } from '@/hooks/navigation';
import { askToConfirm } from '@/stores/overlays';
import { Body, Button } from '../common';
import { AddressFields } from './AddressFields';

export function AddressEditor({ address }: { address?: Address }): ReactNode {
  const { control, setFocus, unsaved, saving, save } = useAddressForm(address);
  const leave = useLeaveGuard(unsaved);
  const removal = useRemoveAddress();
  const remove = (saved: Address): void =>
    askToConfirm({
      title: 'Удалить адрес?',
      text: formatAddress(saved),
      action: 'Удалить',
      onConfirm: () => removal.mutate(saved.id, { onSuccess: leave }),
    });
  return (
    <Body footer={<Button title="Сохранить" busy={saving} onPress={() => save(leave)} />}>
      <AddressFields control={control} setFocus={setFocus} />
      {address && (
        <Button look="danger" title="Удалить адрес" busy={removal.isPending} onPress={() => remove(address)} />
      )}
    </Body>
  );
}
