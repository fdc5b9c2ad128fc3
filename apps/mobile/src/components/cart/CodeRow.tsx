import { zodResolver } from '@hookform/resolvers/zod';
import { formatMoney, messageOf, promoCodeText } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Checkout, CodeKind } from '@/hooks/checkout';
import { Button, Field, RoundButton, Row, Sheet } from '../common';
import { OwnGiftCards } from '../gift-cards/OwnGiftCards';

const KINDS = {
  promoCode: { title: 'Промокод', glyph: 'local-offer', tone: 'bonus' },
  giftCardCode: { title: 'Подарочная карта', glyph: 'card-giftcard', tone: 'gift' },
} as const;

interface Props {
  kind: CodeKind;
  checkout: Checkout;
}

function CodeForm({ kind, checkout, onDone }: Props & { onDone(): void }): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ code: promoCodeText })),
    defaultValues: { code: '' },
  });
  const apply = (code: string): Promise<void> =>
    checkout.applyCode(kind, code).then(onDone, (error: unknown) => setError('code', { message: messageOf(error) }));
  const submit = handleSubmit(({ code }) => apply(code));
  return (
    <>
      {kind === 'giftCardCode' && <OwnGiftCards onChoose={apply} />}
      <Field
        control={control}
        name="code"
        label="Введите код"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Button title="Применить" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}

/** A promo code or a gift card: entered in a sheet, then shown with what it takes off. */
export function CodeRow({ kind, checkout }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { title } = KINDS[kind];
  const code = checkout.choices[kind];
  const { promoDiscount, giftCardUsed } = checkout.pricing;
  const effect =
    kind === 'promoCode'
      ? `${code} · ${formatMoney(-promoDiscount)}`
      : `•••• ${code?.slice(-4)} · ${formatMoney(-giftCardUsed)}`;
  return (
    <>
      {code ? (
        <Row
          {...KINDS[kind]}
          caption={effect}
          trailing={
            <RoundButton
              glyph="close"
              label={`Убрать: ${title}`}
              onPress={() => checkout.choose({ [kind]: undefined })}
            />
          }
        />
      ) : (
        <Row {...KINDS[kind]} caption="Добавить" onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <CodeForm kind={kind} checkout={checkout} onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
