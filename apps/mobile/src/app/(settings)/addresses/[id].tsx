import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddressEditor } from '@/components/addresses/AddressEditor';
import { Loaded, Screen } from '@/components/common';
import { useAddresses } from '@/hooks/addresses';

export default function AddressPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      title={id === 'new' ? 'Новый адрес' : 'Адрес'}
      guest={{ icon: 'pin', text: 'Адрес сохранится в вашем профиле.' }}
    >
      <Loaded query={useAddresses()}>
        {(all) => <AddressEditor address={all.find((address) => address.id === id)} />}
      </Loaded>
    </Screen>
  );
}
