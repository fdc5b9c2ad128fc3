import { followRoom, readOlder, readTranscript, type TranscriptHolder } from '@lukoshko/client';
import { palette, type ChatMessage } from '@lukoshko/core';
import { Box, Button, Flex, Text } from '@mantine/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { socket } from '../../api/live';
import { formatMoment } from '../../kit/formats';
import { Loaded } from '../../kit/Loaded';
import classes from './console.module.css';
import { PrivatePhoto } from './PrivatePhoto';

function Bubble({
  message: { senderRole, senderName, text, photoUrl, createdAt },
}: {
  message: ChatMessage;
}): ReactNode {
  const fromParent = senderRole === 'user';
  return (
    <Box
      maw="80%"
      px="sm"
      py={8}
      bdrs="lg"
      bg={palette[fromParent ? 'neutral' : 'primary'].tint}
      style={{ alignSelf: fromParent ? 'start' : 'end' }}
    >
      {photoUrl && <PrivatePhoto photoUrl={photoUrl} />}
      <Text size="sm" style={{ whiteSpace: 'pre-wrap' }}>
        {text}
      </Text>
      <Text size="xs" c="neutral" mt={2}>
        {senderName} · {formatMoment(createdAt)}
      </Text>
    </Box>
  );
}

export function Messages({ roomId }: { roomId: string }): ReactNode {
  const cache = useQueryClient();
  const queryKey = useMemo(() => ['transcript', roomId], [roomId]);
  const holder = useMemo<TranscriptHolder>(
    () => ({ get: () => cache.getQueryData(queryKey), set: (next) => void cache.setQueryData(queryKey, next) }),
    [cache, queryKey],
  );
  // Read once; from then on followRoom keeps it true.
  const query = useQuery({ queryKey, queryFn: () => readTranscript(api, roomId), staleTime: 'static' });
  useEffect(() => (query.isSuccess ? followRoom(api, socket, holder) : undefined), [query.isSuccess, holder]);
  const older = useMutation({ mutationFn: () => readOlder(api, holder) });
  return (
    // A reversed column starts at its bottom, and stays there as messages come.
    <Flex
      role="log"
      aria-label="Сообщения"
      tabIndex={0}
      direction="column-reverse"
      gap="xs"
      p="sm"
      className={classes.scrolling}
    >
      <Loaded query={query}>
        {({ messages }) => messages.map((message) => <Bubble key={message.id} message={message} />)}
      </Loaded>
      {query.data?.olderCursor && (
        <Button flex="none" variant="subtle" loading={older.isPending} onClick={() => older.mutate()}>
          Показать раньше
        </Button>
      )}
    </Flex>
  );
}
