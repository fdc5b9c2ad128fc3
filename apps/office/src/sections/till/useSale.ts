import { zodResolver } from '@hookform/resolvers/zod';
import { isRefusal, messageOf, priceOrder, type Pricing, type Reason } from '@lukoshko/core';
import { cardNumber, receiptForm, type Receipt, type TillCard } from '@lukoshko/core/staff';
import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type FormEventHandler } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { api } from '../../api/connection';
import { countPast, useCounter } from './counter';
import { useScanner } from './keyboard';

type Values = z.input<typeof receiptForm>;

const FIELD_AT_FAULT: Partial<Record<Reason, keyof Values>> = {
  card_unknown: 'cardNumber',
  card_closed: 'cardNumber',
  bonus_over_limit: 'bonusSpent',
  spend_code_required: 'code',
  otp_wrong: 'code',
  otp_expired: 'code',
  gift_card_unknown: 'giftCardCode',
  gift_card_expired: 'giftCardCode',
  gift_card_spent: 'giftCardCode',
  gift_card_blocked: 'giftCardCode',
  order_unknown: 'orderNumber',
  order_paid: 'orderNumber',
  order_sum_differs: 'sum',
  receipt_number_taken: 'number',
};

const validate = zodResolver(receiptForm, undefined, { raw: true });
const filledIn = (values: Values): Values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== '' && value !== null)) as Values;

export interface SaleDraft {
  form: UseFormReturn<Values>;
  values: Values;
  card: UseQueryResult<TillCard>;
  giftBalance: UseQueryResult<number>;
  /** Looks up the gift card code as it now stands. Misses are limited, so it isn't done on each keystroke. */
  checkGiftCard(): void;
  pricing: Pricing;
  commit: FormEventHandler;
  committing: boolean;
  /** A refusal that belongs to no field. */
  fault: string | undefined;
}

export function useSale(storeId: string, onSold: (receipt: Receipt) => void): SaleDraft {
  const form = useForm<Values>({
    defaultValues: useCounter.getState().nextKey,
    resolver: (values, ...rest) => validate(filledIn(values), ...rest),
  });
  const values = form.watch();
  const [giftCardCode, setGiftCardCode] = useState<string>();

  useScanner(
    () => ({ ...form.getValues() }),
    (barcode, before) => {
      // Bonuses and their code belong to the card that they were entered for.
      const restored = { ...before, cardNumber: barcode, bonusSpent: undefined, code: undefined };
      for (const name of receiptForm.keyof().options) form.setValue(name, restored[name] ?? null);
      form.clearErrors();
      form.setFocus('sum');
    },
  );

  const number = cardNumber.safeParse(values.cardNumber).data;
  const card = useQuery({
    queryKey: ['till', 'card', number],
    queryFn: number ? () => api.getTillCard({ params: { number } }) : skipToken,
    gcTime: 0,
  });
  const giftBalance = useQuery({
    queryKey: ['till', 'gift-card', giftCardCode],
    queryFn: giftCardCode ? () => api.quoteReceipt({ body: { sum: 1, giftCardCode } }) : skipToken,
    select: (quote) => quote.giftCardBalance,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const pricing = priceOrder({
    goods: values.sum || 0,
    balance: card.data?.balance,
    bonusWanted: values.bonusSpent || 0,
    giftCardBalance: giftBalance.isSuccess ? giftBalance.data : 0,
  });

  const selling = useMutation({
    mutationFn: (sale: Values) => api.commitReceipt({ body: { ...sale, storeId } }),
    meta: { inlineError: true },
    onSuccess(receipt) {
      countPast(receipt);
      onSold(receipt);
    },
    onError(error) {
      const field = (isRefusal(error) && FIELD_AT_FAULT[error.reason]) || 'root';
      form.setError(field, { message: messageOf(error) }, { shouldFocus: true });
    },
  });

  return {
    form,
    values,
    card,
    giftBalance,
    checkGiftCard: () => setGiftCardCode(form.getValues('giftCardCode')?.trim()),
    pricing: { ...pricing, earned: card.data && !values.orderNumber ? pricing.earned : 0 },
    commit: form.handleSubmit((sale) => selling.mutate(sale)),
    committing: selling.isPending,
    fault: form.formState.errors.root?.message,
  };
}
