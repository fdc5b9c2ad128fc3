import { formatMoney } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { GiftCardForm } from '@/hooks/gift-cards';
import { roublesMask } from '@/utils/masks';
import { Chip, ChipWrap, Field, PhoneField } from '../common';

const USUAL_ROUBLES = ['1000', '3000', '5000'];

export function GiftCardFields({ control }: Pick<GiftCardForm, 'control'>): ReactNode {
  const nominal = useController({ control, name: 'nominal' }).field;
  return (
    <View className="gap-1">
      <ChipWrap>
        {USUAL_ROUBLES.map((roubles) => (
          <Chip
            key={roubles}
            title={formatMoney(Number(roubles) * 100)}
            chosen={nominal.value === roubles}
            onPress={() => nominal.onChange(roubles)}
          />
        ))}
      </ChipWrap>
      <Field
        control={control}
        name="nominal"
        label="Сумма, ₽"
        inputMode="numeric"
        mask={roublesMask}
        className="mt-2"
      />
      <PhoneField
        control={control}
        name="recipientPhone"
        label="Телефон получателя"
        hint="После оплаты пришлём на него код в СМС"
      />
    </View>
  );
}
