import { formatAddress, type Address } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe, useUpdateMe } from '@/hooks/profile';
import { Button, Pill, Row, RowGroup } from '../common';

export function AddressCard({ address }: { address: Address }): ReactNode {
  const isDefault = useMe().data?.defaultAddressId === address.id;
  const update = useUpdateMe();
  return (
    <RowGroup>
      <Row
        glyph="home"
        title={address.label}
        caption={formatAddress(address)}
        onPress={() => router.push(`/addresses/${address.id}`)}
      />
      {isDefault ? (
        <Pill text="Основной адрес" className="mb-2.5 self-start" />
      ) : (
        <Button
          small
          look="soft"
          className="mb-2.5"
          title="Сделать основным"
          busy={update.isPending}
          onPress={() => update.mutate({ defaultAddressId: address.id })}
        />
      )}
    </RowGroup>
  );
}
