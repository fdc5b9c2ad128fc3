import type { ReactNode } from 'react';
import { Body, Button, EmptyState, Loaded, Row, RowGroup, Screen } from '@/components/common';
import { useBlocked, useSetBlocked } from '@/hooks/rooms';

export default function BlockedPeople(): ReactNode {
  const blocking = useSetBlocked();
  return (
    <Screen title="Заблокированные" guest={{ icon: 'chats', text: 'Здесь будут те, чьи сообщения вы скрыли.' }}>
      <Loaded query={useBlocked()}>
        {(people) => (
          <Body>
            {people.length === 0 ? (
              <EmptyState
                icon="chats"
                title="Здесь никого нет"
                text="Вы видите сообщения всех родителей в сообществе."
              />
            ) : (
              <RowGroup>
                {people.map(({ id, name }) => (
                  <Row
                    key={id}
                    glyph="person-off"
                    tone="neutral"
                    title={name}
                    trailing={
                      <Button
                        small
                        look="soft"
                        title="Вернуть"
                        aria-label={`Вернуть: ${name}`}
                        onPress={() => blocking.mutate({ id, blocked: false })}
                      />
                    }
                  />
                ))}
              </RowGroup>
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
