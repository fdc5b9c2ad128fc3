import { Button, Group, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface Question {
  /** The label of the button that goes ahead. */
  action: string;
  question: string;
}

export function Confirm({
  action,
  question,
  busy,
  onYes,
  onNo,
}: Question & { busy?: boolean; onYes(): void; onNo(): void }): ReactNode {
  return (
    <Modal opened onClose={onNo} title="Вы уверены?" zIndex={300} onKeyDown={({ key }) => key === 'Escape' && onNo()}>
      <Text size="sm">{question}</Text>
      <Group mt="md">
        <Button color="error" loading={busy} onClick={onYes}>
          {action}
        </Button>
        {/* The mark keeps Escape from closing the form beneath as well. */}
        <Button variant="default" data-autofocus data-mantine-stop-propagation onClick={onNo}>
          Не надо
        </Button>
      </Group>
    </Modal>
  );
}

/** A button for what can't be undone: it asks first. */
export function ConfirmButton({
  run,
  done,
  ...question
}: Question & { run(): Promise<unknown>; done: string }): ReactNode {
  const [asking, { open, close }] = useDisclosure();
  const running = useMutation({ mutationFn: () => run(), onSettled: close, meta: { done } });
  return (
    <>
      <Button variant="subtle" color="error" onClick={open}>
        {question.action}
      </Button>
      {asking && <Confirm {...question} busy={running.isPending} onYes={() => running.mutate()} onNo={close} />}
    </>
  );
}
