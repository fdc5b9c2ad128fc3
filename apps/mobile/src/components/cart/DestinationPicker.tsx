import { formatAddress, type Address, type CartLine } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAddresses } from '@/hooks/addresses';
import type { Checkout } from '@/hooks/checkout';
import { QuickAddress } from '../addresses/QuickAddress';
import { Button, Chip, ChipWrap, ChoiceRow } from '../common';
import { StorePicker } from '../stores/StorePicker';

function AddressPicker({ chosenId, onChoose }: { chosenId?: string; onChoose(address: Address): void }): ReactNode {
  const { data: addresses = [] } = useAddresses();
  const [adding, setAdding] = useState(false);
  if (adding || addresses.length === 0) return <QuickAddress onSaved={onChoose} />;
  return (
    <>
      <View>
        {addresses.map((address) => (
          <ChoiceRow
            key={address.id}
            glyph="home"
            title={address.label}
            caption={formatAddress(address)}
            chosen={address.id === chosenId}
            onPress={() => onChoose(address)}
          />
        ))}
      </View>
      <Button look="soft" glyph="add" title="Новый адрес" onPress={() => setAdding(true)} />
    </>
  );
}

export function DestinationPicker({
  lines,
  checkout,
  onDone,
}: {
  lines: CartLine[];
  checkout: Checkout;
  onDone(): void;
}): ReactNode {
  const [fulfilment, setFulfilment] = useState(checkout.choices.fulfilment);
  const finish = (address?: Address): void => {
    checkout.choose({ fulfilment, addressId: address?.id });
    onDone();
  };
  return (
    <>
      <ChipWrap>
        <Chip
          glyph="local-shipping"
          title="Доставка"
          chosen={fulfilment === 'delivery'}
          onPress={() => setFulfilment('delivery')}
        />
        <Chip
          glyph="storefront"
          title="Самовывоз"
          chosen={fulfilment === 'pickup'}
          onPress={() => setFulfilment('pickup')}
        />
      </ChipWrap>
      {fulfilment === 'delivery' ? (
        <AddressPicker chosenId={checkout.address?.id} onChoose={finish} />
      ) : (
        <StorePicker lines={lines} chosenId={checkout.store?.id} onChosen={finish} />
      )}
    </>
  );
}
