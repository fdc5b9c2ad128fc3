import { importRoutes } from '@lukoshko/core/staff';
import { Button, CopyButton, Group, List, Paper, Stack, Text, TextInput, Title } from '@mantine/core';
import type { ReactNode } from 'react';

const STEPS = [
  'Администратор создаёт ключ для обмена в разделе «Ключи касс и 1С».',
  'В 1С откройте «Обмен с сайтом», создайте настройку и включите выгрузку товаров. Обмен заказами не включайте.',
  'Вставьте адрес, указанный ниже. Имя пользователя подойдёт любое, а паролем будет ключ.',
  'Проверьте соединение и запустите обмен. Каждый файл появится в истории на вкладке «Файлы».',
  'Если типов цен несколько, первый обмен остановится. Откройте его в истории, выберите тип и подтвердите загрузку: мы запомним выбор.',
  'На вкладке «Склады» привяжите склады к магазинам.',
];

export function ExchangeGuide(): ReactNode {
  const address = window.location.origin + importRoutes.askExchange.path;
  return (
    <Paper p="md" maw={860}>
      <Stack>
        <div>
          <Title order={2} size="h4">
            Как подключить 1С
          </Title>
          <Text size="sm" c="dimmed">
            Товары, фото, цены и остатки будут приходить сами, по расписанию из 1С.
          </Text>
        </div>
        <List type="ordered" size="sm" spacing="xs">
          {STEPS.map((step) => (
            <List.Item key={step}>{step}</List.Item>
          ))}
        </List>
        <Group align="flex-end">
          <TextInput label="Адрес для обмена" value={address} readOnly flex={1} />
          <CopyButton value={address}>
            {({ copied, copy }) => (
              <Button variant="light" onClick={copy}>
                {copied ? 'Скопировано' : 'Скопировать'}
              </Button>
            )}
          </CopyButton>
        </Group>
      </Stack>
    </Paper>
  );
}
