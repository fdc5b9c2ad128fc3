import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddressEditor } from '@/components/addresses/AddressEditor';
import { FormSkeleton, Loaded, NotFoundState, Screen } from '@/components/common';
import { useAddresses } from '@/hooks/addresses';

export default function AddressPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      title={id === 'new' ? 'Новый адрес' : 'Адрес'}
      guest={{ icon: 'pin', text: 'Адрес сохранится в вашем профиле.' }}
    >
      <Loaded query={useAddresses()} skeleton={<FormSkeleton />}>
        {(addresses) => {
          const address = addresses.find((candidate) => candidate.id === id);
          return address || id === 'new' ? <AddressEditor address={address} /> : <NotFoundState />;
        }}
      </Loaded>
    </Screen>
  );
}
