import { formatBonuses } from '@lukoshko/core';
import { adjustmentForm, type Customer } from '@lukoshko/core/staff';
import { Button, Modal, SegmentedControl } from '@mantine/core';
import { randomId, useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { NumberField, TextField } from '../../kit/fields';
import { Form } from '../../kit/Form';
import { useEmployee } from '../../shell/session';

const ADD = 'Начислить';
const TAKE = 'Списать';

function AdjustForm({ customer, onDone }: { customer: Customer; onDone(): void }): ReactNode {
  const { role } = useEmployee();
  const [direction, setDirection] = useState<string>(ADD);
  // One key for as long as the form is open, so that pressing again after a lost reply adds nothing.
  const [key] = useState(() => randomId(`${Date.now()}-`));
  return (
    <Form
      schema={adjustmentForm}
      initial={{ reason: '' }}
      submit={async ({ amount, reason }) => {
        const body = { amount: direction === ADD ? amount : -amount, reason };
        await api.adjustBonuses({ params: { id: customer.id }, headers: { 'idempotency-key': key }, body });
        onDone();
      }}
      action={direction}
      done={direction === ADD ? 'Бонусы начислены' : 'Бонусы списаны'}
    >
      <SegmentedControl aria-label="Что сделать" data={[ADD, TAKE]} value={direction} onChange={setDirection} />
      <NumberField
        name="amount"
        label="Сколько бонусов"
        description={role === 'support' && `Остаток лимита на сегодня — ${formatBonuses(customer.supportAllowance)}`}
        allowNegative={false}
        data-autofocus
      />
      <TextField name="reason" label="Причина" description="Семья увидит её в истории бонусов" />
    </Form>
  );
}

export function AdjustButton({ customer }: { customer: Customer }): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  return (
    <>
      <Button color="bonus" mt="xs" onClick={open}>
        Изменить баланс
      </Button>
      {opened && (
        <Modal opened onClose={close} title="Корректировка бонусов" closeOnClickOutside={false}>
          <AdjustForm customer={customer} onDone={close} />
        </Modal>
      )}
    </>
  );
}
