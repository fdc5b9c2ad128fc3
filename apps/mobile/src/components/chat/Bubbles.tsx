import type { ChatMessage } from '@lukoshko/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { dropQueued, retryQueued, type QueuedMessage } from '@/stores/outbox';
import { askToConfirm } from '@/stores/overlays';
import { formatTime } from '@/utils/dates';
import { Button, Glyph, RoundButton, Txt } from '../common';
import { KeptPhoto, SentPhoto } from './ChatPhoto';

const SHAPES = {
  mine: 'self-end rounded-br-md bg-primary-tint',
  theirs: 'self-start rounded-bl-md bg-neutral-tint',
  failed: 'self-end rounded-br-md bg-error-tint',
};
const STAFF_TITLES = { agent: 'поддержка', doctor: 'врач' };

interface BubbleProps {
  shape: keyof typeof SHAPES;
  photo: ReactNode;
  text: string;
  /** The time, or how the sending is going. */
  footnote: string;
  mark?: ReactNode;
}

function Bubble({ shape, photo, text, footnote, mark }: BubbleProps): ReactNode {
  return (
    <View className={`max-w-full shrink gap-1 rounded-2xl px-3 py-2 ${SHAPES[shape]}`}>
      {photo}
      {text ? (
        <Txt selectable style={{ color: palette.ink }}>
          {text}
        </Txt>
      ) : null}
      <View className="flex-row items-center justify-end gap-1">
        <Txt kind="tiny" tone={shape === 'failed' ? 'error' : 'neutral'} style={{ fontWeight: 'normal' }}>
          {footnote}
        </Txt>
        {mark}
      </View>
    </View>
  );
}

const SENT_MARK = (
  <View accessible role="img" aria-label="Отправлено">
    <Glyph name="done" size={14} color={palette.primary.text} />
  </View>
);

interface StoredProps {
  message: ChatMessage;
  mine: boolean;
  /** It is the first of a run from one sender. */
  named: boolean;
  onMenu?(message: ChatMessage): void;
}

export const StoredBubble = memo(function StoredBubble({ message, mine, named, onMenu }: StoredProps): ReactNode {
  const { senderName, senderRole, text, photoUrl, photoRatio, createdAt } = message;
  if (message.hidden) {
    return (
      <View className="flex-row items-center gap-2 rounded-2xl border border-dashed border-outline px-3 py-2">
        <Glyph name="visibility-off" size={16} color={palette.caption} />
        <Txt kind="caption" className="shrink">
          Сообщение скрыто
        </Txt>
      </View>
    );
  }
  return (
    <View className="gap-1">
      {named && !mine && (
        <Txt kind="tiny" tone={senderRole === 'user' ? 'primary' : 'family'} className="px-1">
          {senderRole === 'user' ? senderName : `${senderName} · ${STAFF_TITLES[senderRole]}`}
        </Txt>
      )}
      <View className="flex-row items-end">
        <Bubble
          shape={mine ? 'mine' : 'theirs'}
          photo={photoUrl ? <SentPhoto photoUrl={photoUrl} ratio={photoRatio ?? 1} /> : null}
          text={text}
          footnote={formatTime(createdAt)}
          mark={mine && SENT_MARK}
        />
        {onMenu && (
          <RoundButton
            glyph="more-horiz"
            ground="none"
            color={palette.outline}
            label={`Действия с сообщением: ${senderName}`}
            onPress={() => onMenu(message)}
          />
        )}
      </View>
    </View>
  );
});

export function askToDiscard(clientId: string): void {
  askToConfirm({
    title: 'Удалить сообщение?',
    text: 'Оно не отправлено и пропадёт.',
    action: 'Да, удалить',
    onConfirm: () => dropQueued(clientId),
  });
}

export function UnsentBubble({ message: { clientId, text, photo, failed } }: { message: QueuedMessage }): ReactNode {
  return (
    <View className="gap-1">
      <Bubble
        shape={failed ? 'failed' : 'mine'}
        photo={photo && <KeptPhoto {...photo} />}
        text={text}
        footnote={failed ? 'Не отправлено' : 'Отправляется…'}
      />
      {failed ? (
        <>
          <Txt kind="caption" tone="error" aria-live="polite" className="text-right">
            {failed}
          </Txt>
          <View className="flex-row flex-wrap justify-end gap-2">
            <RoundButton glyph="delete-outline" label="Удалить сообщение" onPress={() => askToDiscard(clientId)} />
            <Button small look="soft" glyph="refresh" title="Повторить" onPress={() => retryQueued(clientId)} />
          </View>
        </>
      ) : null}
    </View>
  );
}
