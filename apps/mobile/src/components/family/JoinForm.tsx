import { zodResolver } from '@hookform/resolvers/zod';
import { counted, formatBonuses, joinForm, messageOf, type JoinPreview } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useJoinFamily, usePreviewJoin } from '@/hooks/family';
import { celebrate } from '@/stores/overlays';
import { Question } from '../auth/Question';
import { Body, Button, CODE_STYLE, Field, Row, RowGroup } from '../common';

function Consent({ code, preview, onBack }: { code: string; preview: JoinPreview; onBack(): void }): ReactNode {
  const joining = useJoinFamily();
  const { ownerName, memberCount, balance, pending } = preview;
  const join = (): void =>
    joining.mutate(code, {
      onSuccess() {
        router.dismissTo('/family');
        celebrate({ icon: 'family', title: 'Вы в семье!', text: 'Теперь у вас одна карта и общие бонусы.' });
      },
    });
  const footer = (
    <>
      <Button title="Вступить" busy={joining.isPending} onPress={join} />
      <Button small look="link" title="Ввести другой код" onPress={onBack} />
    </>
  );
  return (
    <Body footer={footer}>
      <Question
        icon="family"
        title={`${ownerName || 'Владелец карты'} зовёт вас в семью`}
        text={`Сейчас в ней ${counted(memberCount, ['человек', 'человека', 'человек'])}.`}
      />
      <RowGroup>
        {balance + pending > 0 && (
          <Row
            glyph="savings"
            tone="bonus"
            title={`На общую карту: ${formatBonuses(balance + pending)}`}
            caption={`Ваши бонусы${pending > 0 ? ', вместе с ожидающими,' : ''} перейдут насовсем. Если выйти из семьи, они останутся там.`}
          />
        )}
        <Row glyph="credit-card" title="Карта станет общей" caption="Ваш прежний штрихкод перестанет работать." />
        <Row
          glyph="child-care"
          tone="info"
          title="Семья увидит ваших детей"
          caption="Имя, возраст и размер, но не заметки о здоровье."
        />
        <Row
          glyph="visibility-off"
          tone="gift"
          title="Подарки останутся сюрпризом"
          caption="Ваши заказы и адреса видите только вы."
        />
      </RowGroup>
    </Body>
  );
}

/** Takes the code, then shows whose family it is and what joining does. */
export function JoinForm({ code }: { code: string }): ReactNode {
  const { control, handleSubmit, setError } = useForm({ resolver: zodResolver(joinForm), defaultValues: { code } });
  const preview = usePreviewJoin();
  const submit = handleSubmit((typed) =>
    preview.mutate(typed.code, { onError: (error) => setError('code', { message: messageOf(error) }) }),
  );
  if (preview.isSuccess) return <Consent code={preview.variables} preview={preview.data} onBack={preview.reset} />;
  return (
    <Body footer={<Button title="Продолжить" busy={preview.isPending} onPress={submit} />}>
      <Question icon="family" title="Код приглашения" text="Его даёт владелец карты в разделе «Семья»." />
      <Field
        control={control}
        name="code"
        label="Код семьи"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!code}
        style={CODE_STYLE}
        onSubmitEditing={() => submit()}
      />
    </Body>
  );
}
