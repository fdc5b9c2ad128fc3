import type { BonusTxn, Card, Page } from '@lukoshko/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { cardQuery, createSpendCode, statementQuery } from '@/api/modules/card';
import type { Action, Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyPages, useMyQuery } from './queries';

export const useCard = (): UseQueryResult<Card> => useMyQuery(cardQuery(useApi()));
export const useStatement = (): Paged<Page<BonusTxn>> => useMyPages(statementQuery(useApi()));
export const useSpendCode = (): Action<void, { code: string; expiresAt: string }> =>
  useMutation(createSpendCode(useApi()));
