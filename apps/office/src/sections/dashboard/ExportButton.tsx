import { ordersExportForm, type OrdersExport } from '@lukoshko/core/staff';
import { Button, Modal, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconDownload } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { saveFile } from '../../kit/download';
import { DateField } from '../../kit/DateField';
import { Form } from '../../kit/Form';

/** Starts from the period and the place that the dashboard shows. */
export function ExportButton(shown: Partial<OrdersExport>): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  async function download(query: OrdersExport): Promise<void> {
    saveFile(await api.exportOrders({ query }), `orders-${query.from}-${query.to}.csv`);
    close();
  }
  return (
    <>
      <Button variant="light" leftSection={<IconDownload size={16} />} onClick={open}>
        Выгрузить заказы
      </Button>
      <Modal opened={opened} onClose={close} title="Выгрузка заказов">
        <Form schema={ordersExportForm} initial={shown} submit={download} action="Скачать таблицу">
          <Text size="sm">
            В таблицу попадут заказы {shown.location ? 'выбранного магазина или доставки' : 'всей сети'}, оформленные в
            эти дни. В ней есть телефоны и адреса покупателей, поэтому не пересылайте её посторонним.
          </Text>
          <SimpleGrid cols={2}>
            <DateField name="from" label="Первый день" />
            <DateField name="to" label="Последний день" />
          </SimpleGrid>
        </Form>
      </Modal>
    </>
  );
}
