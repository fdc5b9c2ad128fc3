import { KEY_ROLE_TITLES, keyForm } from '@lukoshko/core/staff';
import { Alert, Button, CopyButton, Group, Modal, Stack, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/connection';
import { useStoreOptions } from '../../api/stores';
import { optionsOf, SelectField, TextField } from '../../kit/fields';
import { Form } from '../../kit/Form';

function TillStoreField(): ReactNode {
  const stores = useStoreOptions();
  return (
    useWatch({ name: 'role' }) === 'till' && <SelectField name="storeId" label="Магазин" data={stores} searchable />
  );
}

function ShownOnce({ secret, onClose }: { secret: string; onClose(): void }): ReactNode {
  return (
    <Stack gap="sm">
      <Alert color="bonus">Скопируйте ключ сейчас: больше мы его не покажем.</Alert>
      <TextInput label="Ключ" value={secret} readOnly autoFocus onFocus={({ target }) => target.select()} />
      <Group>
        <CopyButton value={secret}>
          {({ copied, copy }) => <Button onClick={copy}>{copied ? 'Скопировано' : 'Копировать'}</Button>}
        </CopyButton>
        <Button variant="default" onClick={onClose}>
          Готово
        </Button>
      </Group>
    </Stack>
  );
}

export function NewKey({ onClose }: { onClose(): void }): ReactNode {
  const [secret, setSecret] = useState<string>();
  return (
    <Modal opened size={520} title="Новый ключ" closeOnClickOutside={false} onClose={onClose}>
      {secret ? (
        <ShownOnce secret={secret} onClose={onClose} />
      ) : (
        <Form
          schema={keyForm}
          initial={{ title: '', role: 'till' }}
          action="Создать ключ"
          submit={async (body) => setSecret((await api.createKey({ body })).key)}
        >
          <TextField name="title" label="Название" description="По нему вы узнаете ключ в журнале" data-autofocus />
          <SelectField name="role" label="Для чего" data={optionsOf(KEY_ROLE_TITLES)} />
          <TillStoreField />
        </Form>
      )}
    </Modal>
  );
}
