import { Paper } from '@mantine/core';
import { useThrottledCallback } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useLive } from '../../api/live';
import { Empty } from '../../kit/Empty';
import { Page } from '../../kit/Page';
import classes from './console.module.css';
import { ConversationQueue, CONVERSATIONS } from './ConversationQueue';
import { OpenConversation } from './OpenConversation';

export default function ChatsPage(): ReactNode {
  const roomId = useParams()['*'];
  const cache = useQueryClient();
  const refresh = useThrottledCallback(() => cache.invalidateQueries({ queryKey: [CONVERSATIONS] }), 1000);
  useLive(({ type }) => ['open', 'message', 'room'].includes(type) && refresh());
  return (
    <Page title="Чаты">
      <div className={classes.console}>
        <ConversationQueue />
        {roomId ? (
          <OpenConversation key={roomId} id={roomId} />
        ) : (
          <Paper className={classes.unchosen}>
            <Empty icon="chats" text="Выберите разговор. Первыми идут те, кто ждёт дольше" />
          </Paper>
        )}
      </div>
    </Page>
  );
}
