import { SEXES } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { ChildForm } from '@/hooks/child-form';
import { dateMask } from '@/utils/masks';
import { Chip, ChipWrap, Field } from '../common';

const SEX_TITLES = { m: 'Мальчик', f: 'Девочка', unset: 'Не указывать' };

export function ChildFields({ control, setFocus }: Pick<ChildForm, 'control' | 'setFocus'>): ReactNode {
  const sex = useController({ control, name: 'sex' }).field;
  return (
    <View className="gap-1">
      <Field
        control={control}
        name="name"
        label="Имя ребёнка"
        autoCapitalize="words"
        onNext={() => setFocus('birthDate')}
      />
      <Field
        control={control}
        name="birthDate"
        label="Дата рождения"
        placeholder="ДД.ММ.ГГГГ"
        inputMode="numeric"
        mask={dateMask}
      />
      <ChipWrap>
        {SEXES.map((value) => (
          <Chip
            key={value}
            title={SEX_TITLES[value]}
            chosen={sex.value === value}
            onPress={() => sex.onChange(value)}
          />
        ))}
      </ChipWrap>
      <Field
        control={control}
        name="clothingSize"
        label="Размер одежды"
        placeholder="Например, 80"
        hint="Необязательно. Обычно это рост в сантиметрах"
        inputMode="numeric"
        className="mt-4"
      />
    </View>
  );
}
