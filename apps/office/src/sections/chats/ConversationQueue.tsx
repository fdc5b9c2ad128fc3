import { byCursor } from '@lukoshko/client';
import type { Conversation, ConversationList } from '@lukoshko/core/staff';
import { Box, Button, Group, NavLink, Paper, SegmentedControl, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { NavLink as RouterLink } from 'react-router';
import { api } from '../../api/connection';
import { Empty } from '../../kit/Empty';
import { Loaded } from '../../kit/Loaded';
import classes from './console.module.css';
import { WaitBadge } from './WaitBadge';

/** Starts the key of every query that a new message makes out of date. */
export const CONVERSATIONS = 'conversations';

const LISTS: Record<ConversationList, { label: string; empty: string }> = {
  open: { label: 'Открытые', empty: 'Никто не ждёт ответа' },
  mine: { label: 'Мои', empty: 'У вас нет разговоров в работе' },
  closed: { label: 'Закрытые', empty: 'Закрытых разговоров пока нет' },
};

export function titleOf({ parentName, childName }: Conversation): string {
  return childName ? `${parentName} · ${childName}` : parentName;
}

function QueueEntry({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, waitingSince, lastMessage, assigneeName } = conversation;
  return (
    <NavLink
      component={RouterLink}
      to={`/chats/${id}`}
      bdrs="md"
      color="primary"
      label={
        <>
          <Group justify="space-between" gap="xs" wrap="nowrap">
            <Text size="sm" fw={700} truncate>
              {titleOf(conversation)}
            </Text>
            {waitingSince && <WaitBadge since={waitingSince} />}
          </Group>
          <Text size="sm" c="neutral" lineClamp={2}>
            {lastMessage?.text || 'Фото'}
          </Text>
          {assigneeName && (
            <Text size="xs" c="family" truncate>
              Отвечает {assigneeName}
            </Text>
          )}
        </>
      }
    />
  );
}

export function ConversationQueue(): ReactNode {
  const [list, setList] = useState<ConversationList>('open');
  const query = useInfiniteQuery({
    queryKey: [CONVERSATIONS, list],
    queryFn: ({ pageParam: cursor }) => api.listConversations({ query: { list, cursor } }),
    ...byCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  return (
    <Paper component="section" aria-label="Разговоры" className={classes.column}>
      <SegmentedControl
        m="xs"
        size="xs"
        aria-label="Какие разговоры показать"
        value={list}
        onChange={(value) => setList(value as ConversationList)}
        data={Object.entries(LISTS).map(([value, { label }]) => ({ value, label }))}
      />
      <Box px="xs" pb="xs" className={classes.scrolling}>
        <Loaded query={query}>
          {(conversations) =>
            conversations.length === 0 ? (
              <Empty icon="done" text={LISTS[list].empty} />
            ) : (
              conversations.map((conversation) => <QueueEntry key={conversation.id} conversation={conversation} />)
            )
          }
        </Loaded>
        {query.hasNextPage && (
          <Button fullWidth variant="subtle" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
            Показать ещё
          </Button>
        )}
      </Box>
    </Paper>
  );
}
