import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRooms } from '@/hooks/rooms';
import { Row, RowGroup, Section } from '../common';
import { RoomRow } from './RoomRow';

/** It needs nothing from the server, so that she can write to support with no signal. */
export function SupportRooms(): ReactNode {
  return (
    <>
      <RowGroup>
        <RoomRow
          to={{ kind: 'support' }}
          icon="logo"
          title="Чат с поддержкой"
          invitation="Поможем с заказом, картой и бонусами"
          room={useRooms().data?.find(({ kind }) => kind === 'support')}
        />
      </RowGroup>
      <Section glyph="lightbulb" title="Ответ может быть здесь">
        <RowGroup>
          <Row
            glyph="help"
            tone="info"
            title="Вопросы и ответы"
            caption="Доставка, возврат, бонусы"
            onPress={() => router.push('/faq')}
          />
          <Row
            glyph="local-shipping"
            title="Где мой заказ"
            caption="Статус и состав заказов"
            onPress={() => router.push('/orders')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
