import { zodResolver } from '@hookform/resolvers/zod';
import { addressForm, type Address } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { addressesQuery, removeAddress, saveAddress } from '@/api/modules/addresses';
import type { Action } from '@/api/types';
import { useApi } from '@/providers/services';
import type { RecordForm } from './forms';
import { useMe } from './profile';
import { useMyQuery } from './queries';

export type AddressForm = RecordForm<typeof addressForm, Address>;

export const useAddresses = (): UseQueryResult<Address[]> => useMyQuery(addressesQuery(useApi()));
export const useRemoveAddress = (): Action<string> => useMutation(removeAddress(useApi()));

/** The address with this id, or else the default one. */
export function useDeliveryAddress(id?: string): Address | undefined {
  const { data: addresses = [] } = useAddresses();
  const defaultId = useMe().data?.defaultAddressId;
  return (
    addresses.find((address) => address.id === id) ??
    addresses.find((address) => address.id === defaultId) ??
    addresses[0]
  );
}

export function useAddressForm(address?: Address): AddressForm {
  const saving = useMutation(saveAddress(useApi()));
  const isFirst = !useAddresses().data?.length;
  const { control, setFocus, handleSubmit, formState } = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: address ?? { label: isFirst ? 'Дом' : '', city: '', street: '', house: '', flat: '', comment: '' },
  });
  return {
    control,
    setFocus,
    unsaved: formState.isDirty,
    saving: saving.isPending,
    save: (onSuccess) => handleSubmit((draft) => saving.mutate({ ...draft, id: address?.id }, { onSuccess }))(),
  };
}
