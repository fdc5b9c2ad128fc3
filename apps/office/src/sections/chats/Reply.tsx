import { MAX_MESSAGE_LENGTH, messageOf } from '@lukoshko/core';
import { ActionIcon, Alert, Button, CloseButton, FileButton, Group, Stack, Text, Textarea } from '@mantine/core';
import { IconPhoto } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { socket } from '../../api/live';

interface Draft {
  text: string;
  photo: File | null;
  /** Changes only with an edit, so that sending again after a lost acknowledgement stores nothing twice. */
  clientId: string;
}

const BLANK: Draft = { text: '', photo: null, clientId: '' };

/** By room, so that a look at another conversation loses nothing. */
const drafts = new Map<string, Draft>();

// crypto.randomUUID is missing on an office that is served without HTTPS.
const newClientId = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

export function Reply({ roomId }: { roomId: string }): ReactNode {
  const [draft, setDraft] = useState(drafts.get(roomId) ?? BLANK);
  const resetPicker = useRef<() => void>(null);

  function edit(change: Partial<Draft>): void {
    const next = { ...draft, ...change, clientId: newClientId() };
    drafts.set(roomId, next);
    setDraft(next);
    if (!next.photo) resetPicker.current?.();
  }

  const sending = useMutation({
    async mutationFn({ photo, ...message }: Draft) {
      const uploaded = photo && (await api.uploadChatPhoto({ file: photo }));
      await socket.send({ roomId, ...message, ...uploaded });
    },
    onSuccess: () => edit(BLANK),
    meta: { inlineError: true },
  });
  const excess = draft.text.trim().length - MAX_MESSAGE_LENGTH;
  const ready = excess <= 0 && (draft.text.trim() !== '' || draft.photo !== null);
  const send = (): void => void (ready && !sending.isPending && sending.mutate(draft));

  function sendOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <Stack gap="xs" p="sm">
      {sending.error && (
        <Alert color="error" py="xs">
          Не отправлено. {messageOf(sending.error)}
        </Alert>
      )}
      {draft.photo && (
        <Group gap="xs" wrap="nowrap">
          <Text size="sm" truncate>
            Фото: {draft.photo.name}
          </Text>
          <CloseButton aria-label="Убрать фото" onClick={() => edit({ photo: null })} />
        </Group>
      )}
      <Group gap="xs" align="end" wrap="nowrap">
        <FileButton
          accept="image/jpeg,image/png,image/webp"
          resetRef={resetPicker}
          onChange={(photo) => edit({ photo })}
        >
          {(picker) => (
            <ActionIcon
              {...picker}
              size={36}
              variant="default"
              aria-label="Приложить фото"
              disabled={sending.isPending}
            >
              <IconPhoto size={18} />
            </ActionIcon>
          )}
        </FileButton>
        <Textarea
          flex={1}
          autoFocus
          autosize
          maxRows={8}
          aria-label="Ответ"
          placeholder="Ваш ответ"
          value={draft.text}
          readOnly={sending.isPending}
          error={excess > 0 && `Лишних символов: ${excess}`}
          onChange={(event) => edit({ text: event.target.value })}
          onKeyDown={sendOnEnter}
        />
        <Button disabled={!ready} loading={sending.isPending} onClick={send}>
          Отправить
        </Button>
      </Group>
    </Stack>
  );
}
