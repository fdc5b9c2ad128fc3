import { counted } from '@lukoshko/core';
import { MAX_PHRASE_LENGTH } from '@lukoshko/core/staff';
import { Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/connection';
import { TextField } from '../../kit/fields';

function Examples(): ReactNode {
  const [q] = useDebouncedValue(useWatch<{ meaning: string }>({ name: 'meaning' }).trim(), 300);
  const { data } = useQuery({
    queryKey: ['search-trial', q],
    queryFn: () => api.trySearch({ query: { q } }),
    enabled: q !== '',
  });
  return (
    <Text size="sm" c="dimmed" mih={40} aria-live="polite">
      {data?.total === 0 && 'По этим словам тоже ничего не находится'}
      {data &&
        data.total > 0 &&
        `Покупатель увидит ${counted(data.total, ['товар', 'товара', 'товаров'])}, например: ${data.example}`}
    </Text>
  );
}

export function SynonymFields(): ReactNode {
  return (
    <>
      <TextField
        name="phrase"
        label="Когда ищут"
        description="Хватит одной формы: «памперсы» подойдёт и для «памперсов»"
        maxLength={MAX_PHRASE_LENGTH}
      />
      <TextField
        name="meaning"
        label="Показывать также"
        description="Слова из названий товаров, например «подгузники»"
        maxLength={MAX_PHRASE_LENGTH}
      />
      <Examples />
    </>
  );
}
