import type { IconName } from '@lukoshko/core';
import { ActionIcon, Group, Input } from '@mantine/core';
import type { ReactNode } from 'react';
import { Art } from './Art';
import { useField } from './fields';

const ICONS = Object.entries({
  pram: 'Коляска',
  clothes: 'Одежда',
  boot: 'Ботинок',
  bear: 'Мишка',
  bottle: 'Бутылочка',
  nappy: 'Подгузник',
  duck: 'Уточка',
  cot: 'Кроватка',
  book: 'Книга',
  paints: 'Краски',
  ball: 'Мяч',
  satchel: 'Ранец',
  baby: 'Малыш',
  cake: 'Торт',
  gift: 'Подарок',
  doctor: 'Аптечка',
  heart: 'Сердце',
  catalogue: 'Кубики',
} satisfies Partial<Record<IconName, string>>) as [IconName, string][];

export function IconField(): ReactNode {
  const { value, onChange } = useField('icon');
  return (
    <Input.Wrapper label="Значок" labelElement="div">
      <Group gap={6} mt={2} role="group" aria-label="Значок">
        {ICONS.map(([name, title]) => {
          const chosen = name === value;
          return (
            <ActionIcon
              key={name}
              size={48}
              variant={chosen ? 'light' : 'default'}
              bd={chosen ? '2px solid currentColor' : undefined}
              aria-label={title}
              aria-pressed={chosen}
              onClick={() => onChange(chosen ? null : name)}
            >
              <Art name={name} size={32} />
            </ActionIcon>
          );
        })}
      </Group>
    </Input.Wrapper>
  );
}
