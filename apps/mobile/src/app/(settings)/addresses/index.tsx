import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AddressCard } from '@/components/addresses/AddressCard';
import { Screen, ShortList } from '@/components/common';
import { useAddresses } from '@/hooks/addresses';

export default function Addresses(): ReactNode {
  const pitch = { icon: 'pin', text: 'С сохранённым адресом покупка занимает одно касание.' } as const;
  return (
    <Screen title="Адреса" guest={pitch}>
      <ShortList
        query={useAddresses()}
        renderItem={(address) => <AddressCard address={address} />}
        empty={{ ...pitch, title: 'Адресов пока нет' }}
        action={{ title: 'Добавить адрес', onPress: () => router.push('/addresses/new') }}
      />
    </Screen>
  );
}
