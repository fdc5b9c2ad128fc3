import { MAX_FAMILY_SIZE, type FamilyMember } from '@lukoshko/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRemoveMember } from '@/hooks/family';
import { askToConfirm } from '@/stores/overlays';
import { toneInTurn } from '@/constants/theme';
import { formatMonth } from '@/utils/dates';
import { Button, Pill, RoundButton, Row, RowGroup, Section } from '../common';

const nameOf = (member: FamilyMember): string => member.name || 'Без имени';

export function Members({ members, me }: { members: FamilyMember[]; me: FamilyMember | undefined }): ReactNode {
  const removal = useRemoveMember();
  const isOwner = me?.role === 'owner';
  const remove = (member: FamilyMember): void =>
    askToConfirm({
      title: member === me ? 'Выйти из семьи?' : 'Убрать из семьи?',
      text: `${member === me ? 'Вы получите' : `${nameOf(member)} получит`} новую, пустую карту. Все бонусы останутся на семейной.`,
      action: member === me ? 'Да, выйти' : 'Да, убрать',
      onConfirm: () => removal.mutate(member.profileId),
    });
  const aside = (member: FamilyMember): ReactNode =>
    member.role === 'owner' ? (
      <Pill tone="family" text="Владелец" />
    ) : (
      isOwner && (
        <RoundButton
          glyph="person-remove"
          ground="none"
          label={`Убрать из семьи: ${nameOf(member)}`}
          onPress={() => remove(member)}
        />
      )
    );
  return (
    <Section glyph="group" title="Участники" link={`${members.length} из ${MAX_FAMILY_SIZE}`}>
      <RowGroup>
        {members.map((member, index) => (
          <Row
            key={member.profileId}
            glyph="person"
            tone={toneInTurn(index)}
            title={member === me ? 'Вы' : nameOf(member)}
            caption={`с ${formatMonth(member.joinedAt)}`}
            trailing={aside(member)}
          />
        ))}
      </RowGroup>
      {members.length === 1 && <Button look="link" title="У меня есть код" onPress={() => router.push('/join')} />}
      {me && !isOwner && (
        <Button
          look="danger"
          className="mt-2"
          title="Выйти из семьи"
          busy={removal.isPending}
          onPress={() => remove(me)}
        />
      )}
    </Section>
  );
}
