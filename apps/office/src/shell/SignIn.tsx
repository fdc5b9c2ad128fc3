import { codeForm, palette } from '@lukoshko/core';
import { emailForm } from '@lukoshko/core/staff';
import { Button, Center, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { api, connection } from '../api/connection';
import { Art } from '../kit/Art';
import { TextField } from '../kit/fields';
import { Form } from '../kit/Form';

export function SignIn(): ReactNode {
  const [email, setEmail] = useState<string>();
  return (
    <Center component="main" mih="100vh" bg={palette.primary.tint} p="md">
      <Paper w={400} p="xl">
        <Stack>
          <Group gap="sm">
            <Art name="logo" size={48} />
            <div>
              <Title size="h2">Лукошко</Title>
              <Text c="dimmed">Вход для сотрудников</Text>
            </div>
          </Group>
          {email ? (
            <Form
              key="code"
              schema={codeForm}
              initial={{ code: '' }}
              action="Войти"
              submit={async ({ code }) => connection.signIn(await api.verifyStaffCode({ body: { email, code } }))}
              aside={
                <Button variant="subtle" onClick={() => setEmail(undefined)}>
                  Запросить новый код
                </Button>
              }
            >
              <Text size="sm">Если {email} есть в списке сотрудников, письмо с кодом уже отправлено.</Text>
              <TextField name="code" label="Код из письма" inputMode="numeric" autoComplete="one-time-code" autoFocus />
            </Form>
          ) : (
            <Form
              key="email"
              schema={emailForm}
              initial={{ email: '' }}
              action="Получить код"
              submit={(body) => api.requestStaffCode({ body }).then(() => setEmail(body.email))}
            >
              <TextField name="email" label="Рабочая почта" type="email" autoComplete="email" autoFocus />
            </Form>
          )}
        </Stack>
      </Paper>
    </Center>
  );
}
