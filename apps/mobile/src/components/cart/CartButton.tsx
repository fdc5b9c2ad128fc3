import { sumOf } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCart } from '@/hooks/cart';
import { BadgedButton } from '../common';

export function CartButton(): ReactNode {
  const count = sumOf(useCart().data?.items ?? [], (line) => line.qty);
  return <BadgedButton icon="cart" label="Корзина" count={count} onPress={() => router.push('/cart')} />;
}
