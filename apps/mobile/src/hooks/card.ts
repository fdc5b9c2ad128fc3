import type { BonusTxn, Card, Page } from '@lukoshko/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { cardQuery, statementQuery } from '@/api/modules/card';
import type { Paged } from '@/api/types';
import { useApi } from '@/providers/services';
import { useMyPages, useMyQuery } from './queries';

export const useCard = (): UseQueryResult<Card> => useMyQuery(cardQuery(useApi()));
export const useStatement = (): Paged<Page<BonusTxn>> => useMyPages(statementQuery(useApi()));
