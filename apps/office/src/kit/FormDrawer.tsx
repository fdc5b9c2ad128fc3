import { Drawer } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Confirm } from './Confirm';
import { Form, type FormProps } from './Form';

interface Props<Values extends FieldValues> extends FormProps<Values> {
  title: string;
  width?: number;
  onClose(): void;
}

/** A form at the side of the page. It closes once saved, and asks before it loses what was typed. */
export function FormDrawer<Values extends FieldValues>({
  title,
  width = 520,
  onClose,
  submit,
  ...form
}: Props<Values>): ReactNode {
  const [dirty, setDirty] = useState(false);
  const [leaving, setLeaving] = useState(false);
  useWindowEvent('beforeunload', (event) => dirty && event.preventDefault());
  return (
    <>
      <Drawer
        opened
        size={width}
        title={title}
        closeOnEscape={!leaving}
        onClose={dirty ? () => setLeaving(true) : onClose}
      >
        <Form {...form} pinned onDirty={setDirty} submit={(values) => submit(values).then(onClose)} />
      </Drawer>
      {leaving && (
        <Confirm
          action="Закрыть без сохранения"
          question="Изменения не сохранены и пропадут."
          onYes={onClose}
          onNo={() => setLeaving(false)}
        />
      )}
    </>
  );
}
