import { orderStatusForm, type DeskOrder } from '@lukoshko/core/staff';
import { Button, Group, Modal, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { TextField, useField } from '../../kit/fields';
import { Form } from '../../kit/Form';

const USUAL_REASONS = ['По вашей просьбе', 'Не смогли до вас дозвониться', 'Товара нет в наличии'];

function UsualReasons(): ReactNode {
  const { onChange } = useField('reason');
  return (
    <Group gap={6}>
      {USUAL_REASONS.map((reason) => (
        <Button key={reason} size="xs" radius="xl" variant="light" color="neutral" onClick={() => onChange(reason)}>
          {reason}
        </Button>
      ))}
    </Group>
  );
}

export function CancelDialog({ order: { id, number }, onClose }: { order: DeskOrder; onClose(): void }): ReactNode {
  return (
    <Modal opened onClose={onClose} title={`Отмена заказа № ${number}`} zIndex={300} closeOnClickOutside={false}>
      <Form
        schema={orderStatusForm}
        initial={{ status: 'cancelled', reason: '' }}
        submit={(body) => api.setOrderStatus({ params: { id }, body }).then(onClose)}
        action="Да, отменить"
        tone="error"
        done={`Заказ № ${number} отменён`}
      >
        <Text size="sm">Бонусы и деньги с подарочной карты вернутся покупателю, а товары — в продажу.</Text>
        <TextField name="reason" label="Причина" description="Её увидит покупатель" data-autofocus />
        <UsualReasons />
      </Form>
    </Modal>
  );
}
