import type { ChatMessage } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { useReportMessage, useSetBlocked } from '@/hooks/rooms';
import { toast } from '@/stores/overlays';
import { Row, RowGroup, Sheet, Txt } from '../common';
import { useLast } from '../overlays/useLast';

/** What she can do about another parent's message. */
export function MessageMenu({ message, onClose }: { message: ChatMessage | null; onClose(): void }): ReactNode {
  const shown = useLast(message);
  const reporting = useReportMessage();
  const blocking = useSetBlocked();
  if (!shown) return null;
  const report = (): void => {
    onClose();
    reporting.mutate(shown.id, { onSuccess: () => toast('Спасибо! Модератор проверит сообщение') });
  };
  const block = (): void => {
    onClose();
    blocking.mutate(
      { id: shown.senderId, blocked: true },
      { onSuccess: () => toast('Вы больше не увидите сообщения этого человека') },
    );
  };
  return (
    <Sheet open={message !== null} title={shown.senderName} onClose={onClose}>
      <Txt numberOfLines={3}>{shown.text || 'Фото'}</Txt>
      <RowGroup>
        <Row
          glyph="flag"
          tone="error"
          title="Пожаловаться"
          caption="Грубость, реклама или опасный совет"
          onPress={report}
        />
        <Row
          glyph="person-off"
          tone="neutral"
          title="Заблокировать"
          caption="Скрыть все сообщения этого человека"
          onPress={block}
        />
      </RowGroup>
    </Sheet>
  );
}
