import { formatBonuses, formatMoney } from '@lukoshko/core';
import { afterReturns, receiptReturnForm, type Receipt, type ReceiptSums } from '@lukoshko/core/staff';
import { Button, Modal, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { MoneyField } from '../../kit/fields';
import { Form } from '../../kit/Form';
import { Tally } from '../../kit/Tally';
import { countPast, useCounter } from './counter';
import { KeyFields } from './KeyFields';

function HandBack({ sums, onClose }: { sums: ReceiptSums; onClose(): void }): ReactNode {
  const { total, bonusSpent, giftCardUsed, earned } = sums;
  return (
    <Stack>
      <Tally
        tone="bonus"
        icon="done"
        label="Верните деньгами"
        figure={formatMoney(total)}
        parts={{
          'Вернули на бонусную карту': bonusSpent && formatBonuses(bonusSpent),
          'Вернули на подарочную карту': giftCardUsed && formatMoney(giftCardUsed),
          'Отменили начисление': earned && formatBonuses(earned),
        }}
      />
      <Button size="md" autoFocus onClick={onClose}>
        Готово
      </Button>
    </Stack>
  );
}

export function ReturnDialog({ receipt, onClose }: { receipt: Receipt; onClose(): void }): ReactNode {
  const { nextKey } = useCounter();
  const [returned, setReturned] = useState<ReceiptSums>();
  const left = afterReturns(receipt).sum;
  return (
    <Modal opened onClose={onClose} title={`Возврат по чеку № ${receipt.number}`} closeOnClickOutside={false}>
      {returned ? (
        <HandBack sums={returned} onClose={onClose} />
      ) : (
        <Form
          schema={receiptReturnForm}
          initial={nextKey}
          submit={async (body) => {
            setReturned(await api.returnReceipt({ params: { id: receipt.id }, body }));
            countPast(receiptReturnForm.parse(body));
          }}
          action="Оформить возврат"
        >
          <MoneyField
            name="sum"
            size="md"
            label="Стоимость товаров"
            description={`По ценам в чеке, не больше ${formatMoney(left)}`}
            data-autofocus
          />
          <Text size="sm" c="dimmed">
            Мы разделим её между деньгами, бонусами и подарочной картой. Ниже — данные чека возврата.
          </Text>
          <KeyFields />
        </Form>
      )}
    </Modal>
  );
}
