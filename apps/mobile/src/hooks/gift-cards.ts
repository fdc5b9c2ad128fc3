import { zodResolver } from '@hookform/resolvers/zod';
import { giftCardForm, type GiftCard } from '@lukoshko/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { giftCardsQuery } from '@/api/modules/gift-cards';
import { useApi } from '@/providers/services';
import { useMyQuery } from './queries';

const typedGiftCard = giftCardForm.extend({
  nominal: z
    .string()
    .transform((roubles) => Number(roubles) * 100)
    .pipe(giftCardForm.shape.nominal),
});

export type GiftCardForm = UseFormReturn<z.input<typeof typedGiftCard>, unknown, z.output<typeof typedGiftCard>>;

export const useGiftCards = (): UseQueryResult<GiftCard[]> => useMyQuery(giftCardsQuery(useApi()));

export const useGiftCardForm = (): GiftCardForm =>
  useForm({ resolver: zodResolver(typedGiftCard), defaultValues: { nominal: '3000', recipientPhone: '' } });
