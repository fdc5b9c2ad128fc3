import type { Conversation } from '@lukoshko/core/staff';
import { Box, Button, Divider, Group, Paper, Text, Title } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/connection';
import { Loaded } from '../../kit/Loaded';
import { useEmployee } from '../../shell/session';
import { AboutChild } from './AboutChild';
import { AboutCustomer } from './AboutCustomer';
import classes from './console.module.css';
import { CONVERSATIONS, titleOf } from './ConversationQueue';
import { Messages } from './Messages';
import { Reply } from './Reply';

function Heading({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, open, assigneeId, assigneeName } = conversation;
  const navigate = useNavigate();
  const isMine = assigneeId === useEmployee().id;
  const taking = useMutation({ mutationFn: () => api.takeConversation({ params: { id } }) });
  const closing = useMutation({
    mutationFn: () => api.closeConversation({ params: { id } }),
    onSuccess: () => navigate('/chats'),
    meta: { done: 'Разговор закрыт' },
  });
  const unassigned = open ? 'Пока никто не взял' : 'Закрыт до нового сообщения';
  return (
    <Group p="sm" gap="xs">
      <Box flex={1} miw={140}>
        <Title order={2} size="h4" lineClamp={1}>
          {titleOf(conversation)}
        </Title>
        <Text size="xs" c="dimmed">
          {isMine ? 'Отвечаете вы' : assigneeName ? `Отвечает ${assigneeName}` : unassigned}
        </Text>
      </Box>
      {!isMine && (
        <Button size="xs" variant="light" loading={taking.isPending} onClick={() => taking.mutate()}>
          Взять себе
        </Button>
      )}
      {open && (
        <Button size="xs" variant="default" loading={closing.isPending} onClick={() => closing.mutate()}>
          Закрыть разговор
        </Button>
      )}
    </Group>
  );
}

export function OpenConversation({ id }: { id: string }): ReactNode {
  const query = useQuery({
    queryKey: [CONVERSATIONS, 'one', id],
    queryFn: () => api.getConversation({ params: { id } }),
  });
  return (
    <Loaded query={query}>
      {(conversation) => (
        <>
          <Paper className={`${classes.column} ${classes.conversation}`}>
            <Heading conversation={conversation} />
            <Divider />
            <Messages roomId={id} />
            <Divider />
            <Reply roomId={id} />
          </Paper>
          <Paper p="md" tabIndex={0} className={classes.scrolling}>
            {conversation.kind === 'doctor' ? <AboutChild roomId={id} /> : <AboutCustomer roomId={id} />}
          </Paper>
        </>
      )}
    </Loaded>
  );
}
