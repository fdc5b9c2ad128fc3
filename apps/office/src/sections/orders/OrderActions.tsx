import { isOpenOrder, mayCall } from '@lukoshko/core';
import { orderDeskRoutes, type DeskOrder } from '@lukoshko/core/staff';
import { Button, Group } from '@mantine/core';
import { IconPrinter } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { useEmployee } from '../../shell/session';
import { CancelDialog } from './CancelDialog';
import { entriesOf } from './contents';
import { PickList } from './PickList';
import { RemovalDialog } from './RemovalDialog';

export function OrderActions({ order }: { order: DeskOrder }): ReactNode {
  const { role } = useEmployee();
  const [dialog, setDialog] = useState<'removal' | 'cancel'>();
  const close = (): void => setDialog(undefined);
  const open = isOpenOrder(order.status);
  const mayRemove =
    mayCall(orderDeskRoutes.returnOrderUnits.access, role) &&
    order.status !== 'cancelled' &&
    entriesOf(order).some(({ kept }) => kept.length > 0);
  return (
    <Group gap="xs">
      {open && (
        <Button variant="default" leftSection={<IconPrinter size={16} />} onClick={() => window.print()}>
          Лист сборки
        </Button>
      )}
      {mayRemove && (
        <Button variant="default" onClick={() => setDialog('removal')}>
          {open ? 'Не хватает товара' : 'Оформить возврат'}
        </Button>
      )}
      {open && (
        <Button variant="subtle" color="error" ml="auto" onClick={() => setDialog('cancel')}>
          Отменить заказ
        </Button>
      )}
      {open && <PickList order={order} />}
      {dialog === 'removal' && <RemovalDialog order={order} onClose={close} />}
      {dialog === 'cancel' && <CancelDialog order={order} onClose={close} />}
    </Group>
  );
}
