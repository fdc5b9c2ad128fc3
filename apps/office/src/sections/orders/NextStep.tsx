import { formatMoney, mayCall, nextStatus, STORE_STAFF, type OrderStatus } from '@lukoshko/core';
import type { DeskOrder } from '@lukoshko/core/staff';
import { Button, Modal, Stack, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Tally } from '../../kit/Tally';
import { useEmployee } from '../../shell/session';
import { buyerOf } from './contents';

/** What takes an order out of each status. */
const ACTIONS: Partial<Record<OrderStatus, string>> = {
  placed: 'Подтвердить',
  confirmed: 'В сборку',
  assembling: 'Собран',
  ready: 'Выдать',
  shipped: 'Доставлен',
};

/** The button that moves an order on. Handing over asks first, and shows the amount to collect. */
export function NextStep({ order, ...look }: { order: DeskOrder } & ButtonProps): ReactNode {
  const { role } = useEmployee();
  const [asking, { open, close }] = useDisclosure();
  const { id, number, subtotal, total } = order;
  const next = nextStatus(order);
  const moving = useMutation({
    mutationFn: (status: OrderStatus) =>
      api.setOrderStatus({ params: { id }, body: { status, expectedSubtotal: subtotal } }),
    onSettled: close,
    meta: { done: asking ? `Заказ № ${number} получен` : undefined },
  });
  if (!next || !mayCall(STORE_STAFF, role)) return null;
  return (
    <>
      <Button {...look} loading={moving.isPending} onClick={next === 'delivered' ? open : () => moving.mutate(next)}>
        {next === 'shipped' ? 'Отправить' : ACTIONS[order.status]}
      </Button>
      {asking && (
        <Modal opened onClose={close} title={`Выдача заказа № ${number}`} zIndex={300}>
          <Stack>
            <Tally
              tone="primary"
              icon="parcel"
              label="Получите с покупателя"
              figure={formatMoney(total)}
              parts={{ Покупатель: buyerOf(order) }}
            />
            <Button size="md" data-autofocus loading={moving.isPending} onClick={() => moving.mutate('delivered')}>
              Оплачен и выдан
            </Button>
          </Stack>
        </Modal>
      )}
    </>
  );
}
