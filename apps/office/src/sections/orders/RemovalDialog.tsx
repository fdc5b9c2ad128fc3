import { formatBonuses, formatMoney, sumShares } from '@lukoshko/core';
import type { DeskOrder } from '@lukoshko/core/staff';
import { ActionIcon, Button, Group, Modal, Stack, Text } from '@mantine/core';
import { IconMinus, IconPlus } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { Tally } from '../../kit/Tally';
import { entriesOf, type Entry } from './contents';
import { EntryRow } from './EntryRow';

interface Props {
  order: DeskOrder;
  onClose(): void;
}

function UnitCounter({ entry, qty, onChange }: { entry: Entry; qty: number; onChange(qty: number): void }): ReactNode {
  const look = { size: 40, radius: 'xl', variant: 'light' };
  return (
    <Group gap={4} wrap="nowrap" role="group" aria-label={`${entry.title} ${entry.details}`}>
      <ActionIcon {...look} aria-label="Меньше" disabled={qty === 0} onClick={() => onChange(qty - 1)}>
        <IconMinus size={18} />
      </ActionIcon>
      <Text size="sm" fw={700} ta="center" miw={56} aria-live="polite">
        {qty} из {entry.kept.length}
      </Text>
      <ActionIcon {...look} aria-label="Больше" disabled={qty === entry.kept.length} onClick={() => onChange(qty + 1)}>
        <IconPlus size={18} />
      </ActionIcon>
    </Group>
  );
}

function Removal({ order, onClose }: Props): ReactNode {
  const isReturn = order.status === 'delivered';
  const [counts, setCounts] = useState<Record<string, number>>({});
  const entries = entriesOf(order)
    .filter(({ kept }) => kept.length > 0)
    .map((entry) => ({ ...entry, qty: counts[entry.id] ?? 0 }));
  const leaving = entries.filter(({ qty }) => qty > 0);
  const { cash, bonus, gift } = sumShares(leaving.flatMap(({ kept, qty }) => kept.slice(0, qty)));
  const body = {
    items: leaving.filter(({ isGiftCard }) => !isGiftCard).map(({ id, qty }) => ({ variantId: id, qty })),
    giftCardIds: leaving.filter(({ isGiftCard }) => isGiftCard).map(({ id }) => id),
    expectedSubtotal: order.subtotal,
  };
  const removing = useMutation({
    mutationFn: () => (isReturn ? api.returnOrderUnits : api.shortPickOrder)({ params: { id: order.id }, body }),
    onSuccess: onClose,
    meta: { done: isReturn ? `Возврат оформлен. Верните покупателю ${formatMoney(cash)}` : 'Заказ пересчитан' },
  });
  return (
    <Stack gap="sm">
      <Text size="sm" c="dimmed">
        {isReturn
          ? 'Отметьте, что принёс покупатель. Эти товары вернутся в продажу.'
          : 'Отметьте, чего не нашли. Мы пересчитаем заказ и сообщим покупателю, а пустой заказ отменим.'}
      </Text>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry}>
          <UnitCounter entry={entry} qty={entry.qty} onChange={(qty) => setCounts({ ...counts, [entry.id]: qty })} />
        </EntryRow>
      ))}
      <Tally
        tone="bonus"
        label={isReturn ? 'Вернуть деньгами' : 'Останется к оплате'}
        figure={formatMoney(isReturn ? cash : order.total - cash)}
        parts={{
          'На бонусную карту': bonus && formatBonuses(bonus),
          'На подарочную карту': gift && formatMoney(gift),
        }}
      />
      <Button size="md" disabled={leaving.length === 0} loading={removing.isPending} onClick={() => removing.mutate()}>
        {isReturn ? 'Принять возврат' : 'Убрать из заказа'}
      </Button>
    </Stack>
  );
}

/** A short pick of an open order, or a return of a delivered one. */
export function RemovalDialog({ order, onClose }: Props): ReactNode {
  const title = order.status === 'delivered' ? `Возврат по заказу № ${order.number}` : 'Чего не хватает?';
  return (
    <Modal opened onClose={onClose} title={title} size="lg" zIndex={300} closeOnClickOutside={false}>
      {/* The choice starts afresh if the order changes, so a press after a lost reply can't take the units twice. */}
      <Removal key={`${title} ${order.subtotal}`} order={order} onClose={onClose} />
    </Modal>
  );
}
