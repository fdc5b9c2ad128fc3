import type { TillCard } from '@lukoshko/core/staff';
import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { Empty } from '../../kit/Empty';
import { Loaded } from '../../kit/Loaded';
import { CardTally } from '../customers/CardTally';
import { nameOf } from '../customers/customer';

function CodeBySms({ card, onCodeSent }: { card: TillCard; onCodeSent(): void }): ReactNode {
  const sending = useMutation({
    mutationFn: (memberId: string) => api.sendSpendCode({ body: { cardNumber: card.number, memberId } }),
    onSuccess: onCodeSent,
    meta: { done: 'Код отправлен. Он действует пять минут' },
  });
  return (
    <Paper p="md">
      <Stack gap="xs">
        <Text size="sm" c="dimmed">
          Код для списания — в приложении, на экране «Карта». Нет под рукой? Спросите, кому отправить СМС.
        </Text>
        {card.members.map((member) => (
          <Group key={member.id} justify="space-between" wrap="nowrap" fz="sm" fw={500}>
            <Captioned caption={`Телефон на ${member.phoneEnd}`}>{nameOf(member)}</Captioned>
            <Button
              variant="light"
              color="family"
              flex="none"
              aria-label={`Код по СМС: ${nameOf(member)}`}
              loading={sending.isPending && sending.variables === member.id}
              onClick={() => sending.mutate(member.id)}
            >
              Код по СМС
            </Button>
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}

export function ScannedCard({ card, onCodeSent }: { card: UseQueryResult<TillCard>; onCodeSent(): void }): ReactNode {
  if (!card.isEnabled) {
    return (
      <Paper>
        <Empty icon="card" text="Отсканируйте карту, чтобы начислить или списать бонусы" />
      </Paper>
    );
  }
  return (
    <Loaded query={card}>
      {(scanned) => (
        <>
          <CardTally card={scanned} />
          {scanned.balance > 0 && <CodeBySms card={scanned} onCodeSent={onCodeSent} />}
        </>
      )}
    </Loaded>
  );
}
