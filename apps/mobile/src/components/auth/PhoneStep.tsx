import { zodResolver } from '@hookform/resolvers/zod';
import { messageOf, phoneForm } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useRequestCode, type SentCode } from '@/hooks/session';
import { phoneMask } from '@/utils/masks';
import { Body, Button, PhoneField, Txt } from '../common';
import { Question } from './Question';

export function PhoneStep({ known = '', onSent }: { known?: string; onSent(sent: SentCode): void }): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(phoneForm),
    defaultValues: { phone: phoneMask(known) },
  });
  const request = useRequestCode();
  const submit = handleSubmit(({ phone }) =>
    request.mutate(phone, { onSuccess: onSent, onError: (error) => setError('phone', { message: messageOf(error) }) }),
  );
  return (
    <Body footer={<Button title="Получить код" busy={request.isPending} onPress={submit} />}>
      <Question icon="logo" title="Ваш номер телефона" text="Пришлём код в СМС. Пароль не нужен." />
      <PhoneField
        control={control}
        name="phone"
        label="Телефон"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <View className="items-start">
        <Txt kind="caption">Нажимая «Получить код», вы принимаете:</Txt>
        <Button
          small
          look="link"
          className="-ml-3"
          title="Условия использования"
          onPress={() => router.push('/legal/terms')}
        />
        <Button
          small
          look="link"
          className="-ml-3"
          title="Политику конфиденциальности"
          onPress={() => router.push('/legal/privacy')}
        />
      </View>
    </Body>
  );
}
