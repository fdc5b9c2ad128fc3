// The only file that knows Flyer's chat view. It lays out, groups and dates the messages; the bubbles are ours.
import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { ChatMessage } from '@lukoshko/core';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import type { Action } from '@/api/types';
import { palette } from '@/constants/theme';
import { retryQueued, type QueuedMessage } from '@/stores/outbox';
import { useSession } from '@/stores/session';
import { formatDay } from '@/utils/dates';
import { Button } from '../common';
import { askToDiscard, StoredBubble, UnsentBubble } from './Bubbles';
import { openPhoto } from './ChatPhoto';

const THEME: Theme = {
  ...defaultTheme,
  colors: { ...defaultTheme.colors, background: palette.white, primary: palette.primary.text },
  fonts: { ...defaultTheme.fonts, dateDividerTextStyle: { color: palette.caption, fontSize: 14, marginBottom: -20 } },
};

/** Flyer's own gutter is 20 at the left and 16 at the right. */
const CONTENT = { flexGrow: 1, marginLeft: -4 };

function dayTitle(day: number): string {
  if (isToday(day)) return 'Сегодня';
  return isYesterday(day) ? 'Вчера' : formatDay(new Date(day).toISOString());
}

/** Flyer makes a message one element for VoiceOver, hiding the bubble's buttons, so presses on the whole do the same. */
type Content = { bubble: ReactNode; onPress(): unknown; onLongPress(): unknown };

/** Flyer is given the day alone. Given the time, it would repeat the day's title after each pause, under the same key. */
function item(authorId: string, clientId: string, moment: string | number, metadata: Content): MessageType.Custom {
  const createdAt = startOfDay(moment).getTime();
  return { type: 'custom', id: `${authorId} ${clientId}`, author: { id: authorId }, createdAt, metadata };
}

interface Props {
  /** Both newest first. */
  messages: ChatMessage[];
  unsent: QueuedMessage[];
  /** Given while there are earlier messages to load. */
  older?: Action;
  onMenu?(message: ChatMessage): void;
}

export function MessageList({ messages, unsent, older, onMenu }: Props): ReactNode {
  const myId = useSession((session) => session.profileId) ?? '';
  const now = Math.max(Date.now(), Date.parse(messages[0]?.createdAt ?? '') || 0);
  const items = [
    ...unsent.map((message) =>
      item(myId, message.clientId, now, {
        bubble: <UnsentBubble message={message} />,
        onPress: () => message.failed && retryQueued(message.clientId),
        onLongPress: () => message.failed && askToDiscard(message.clientId),
      }),
    ),
    ...messages.map((message, place) => {
      const { senderId, clientId, createdAt } = message;
      const before = messages[place + 1];
      const named = senderId !== before?.senderId || before.hidden;
      const mine = senderId === myId;
      const menu = !mine && !message.hidden && message.senderRole === 'user' ? onMenu : undefined;
      return item(senderId, clientId, createdAt, {
        bubble: <StoredBubble message={message} mine={mine} named={named} onMenu={menu} />,
        onPress: () => message.photoUrl && openPhoto(message.photoUrl),
        onLongPress: () => menu?.(message),
      });
    }),
  ];
  const loadOlder = async (): Promise<void> => void (older?.isPending === false && older.mutate());
  return (
    <Chat
      locale="ru"
      theme={THEME}
      user={{ id: myId }}
      messages={items}
      usePreviewData={false}
      customDateHeaderText={dayTitle}
      renderBubble={({ message }) => message.metadata?.bubble}
      onEndReached={loadOlder}
      // The composer stands outside, where it keeps its focus when the first message replaces the greeting.
      customBottomComponent={() => null}
      onSendPress={() => undefined}
      flatListProps={{
        contentContainerStyle: CONTENT,
        initialNumToRender: 20,
        // A new message mustn't move what she has scrolled back to read.
        maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 80 },
        keyboardShouldPersistTaps: 'handled',
        ListFooterComponent: older && (
          <Button look="link" small title="Показать раньше" busy={older.isPending} onPress={loadOlder} />
        ),
      }}
    />
  );
}
