import { zodResolver } from '@hookform/resolvers/zod';
import { codeForm, formatPhone, messageOf, ONE_TIME_CODE_LENGTH, type Profile } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSecondsUntil } from '@/hooks/clock';
import { useRequestCode, useSignIn, type SentCode } from '@/hooks/session';
import { toast } from '@/stores/overlays';
import { digitsMask } from '@/utils/masks';
import { Body, Button, CODE_STYLE, Field } from '../common';
import { Question } from './Question';

interface Props {
  sent: SentCode;
  onSent(sent: SentCode): void;
  onSignedIn(profile: Profile): void;
}

export function CodeStep({ sent: { phone, resendAt }, onSent, onSignedIn }: Props): ReactNode {
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  const signIn = useSignIn();
  const request = useRequestCode();
  const wait = useSecondsUntil(resendAt);
  const onError = (error: Error): void => setError('code', { message: messageOf(error) });
  const submit = handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate({ phone, code }, { onSuccess: ({ profile }) => onSignedIn(profile), onError });
  });
  const resend = (): void =>
    request.mutate(phone, {
      onError,
      onSuccess(again) {
        reset();
        onSent(again);
        toast('Отправили новый код');
      },
    });
  return (
    <Body footer={<Button title="Войти" busy={signIn.isPending} onPress={submit} />}>
      <Question icon="chats" title="Введите код" text={`Отправили его на ${formatPhone(phone)}.`} />
      <Field
        control={control}
        name="code"
        label="Код из СМС"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        mask={digitsMask}
        style={CODE_STYLE}
        onChangeText={(code) => code.length === ONE_TIME_CODE_LENGTH && submit()}
      />
      <Button
        small
        look="link"
        title={wait > 0 ? `Новый код — через ${wait} с` : 'Отправить код ещё раз'}
        disabled={wait > 0}
        busy={request.isPending}
        onPress={resend}
      />
    </Body>
  );
}
