import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AddressForm } from '@/hooks/addresses';
import { Field } from '../common';

export function AddressFields({ control, setFocus }: Pick<AddressForm, 'control' | 'setFocus'>): ReactNode {
  return (
    <View>
      <Field
        control={control}
        name="city"
        label="Город"
        autoCapitalize="words"
        textContentType="addressCity"
        onNext={() => setFocus('street')}
      />
      <Field
        control={control}
        name="street"
        label="Улица"
        textContentType="streetAddressLine1"
        onNext={() => setFocus('house')}
      />
      <View className="flex-row gap-3">
        <Field control={control} name="house" label="Дом" className="flex-1" onNext={() => setFocus('flat')} />
        <Field control={control} name="flat" label="Квартира" className="flex-1" onNext={() => setFocus('label')} />
      </View>
      <Field
        control={control}
        name="label"
        label="Название адреса"
        placeholder="Дом, дача, у бабушки"
        onNext={() => setFocus('comment')}
      />
      <Field
        control={control}
        name="comment"
        label="Подсказка курьеру"
        placeholder="Домофон, этаж, малыш спит"
        multiline
      />
    </View>
  );
}
