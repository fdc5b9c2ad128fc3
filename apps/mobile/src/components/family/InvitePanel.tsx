import { MAX_FAMILY_SIZE, type Family } from '@lukoshko/core';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSecondsUntil } from '@/hooks/clock';
import { useCreateInvite, useFamily } from '@/hooks/family';
import { formatSpan } from '@/utils/dates';
import { copyCode, shareInvite } from '@/utils/sharing';
import { Art, BigCode, Button, Txt } from '../common';
import { PostcardButton } from './PostcardButton';

function pitch(isOwner: boolean, full: boolean): string {
  if (!isOwner) return 'Ваши покупки копят общие бонусы. Пригласить ещё кого-то может владелец карты';
  return full ? 'Все места в семье заняты' : 'Отправьте код близким, и их покупки будут копить общие бонусы';
}

export function InvitePanel({ family: { invite, members }, isOwner }: { family: Family; isOwner: boolean }): ReactNode {
  const creating = useCreateInvite();
  // The persisted family omits `invite`, and creating one before the refetch ends would revoke a live code.
  const { isFetching } = useFamily();
  const postcard = useRef<View>(null);
  const seconds = useSecondsUntil(invite?.expiresAt ?? 0);
  const full = members.length >= MAX_FAMILY_SIZE;
  const code = seconds > 0 && !full ? invite?.code : undefined;
  const create = { busy: creating.isPending, onPress: (): void => creating.mutate() };
  return (
    <View className="overflow-hidden rounded-3xl bg-primary-tint">
      <View ref={postcard} collapsable={false} className="items-center gap-2 bg-primary-tint p-4">
        <Art name="family" size={72} />
        <Txt kind="heading" className="text-center">
          Одна карта на всех
        </Txt>
        <Txt kind="caption" tone="neutral" className="text-center">
          {pitch(isOwner, full)}
        </Txt>
        {code ? <BigCode code={code} /> : null}
        {code ? <Txt kind="caption" tone="neutral">{`Действует ещё ${formatSpan(seconds * 1000)}`}</Txt> : null}
      </View>
      {code ? (
        <View className="px-4 pb-1">
          <View className="flex-row flex-wrap gap-2">
            <Button look="outline" className="grow" title="Копировать" onPress={() => copyCode(code)} />
            <Button className="grow" title="Поделиться" onPress={() => shareInvite(code)} />
          </View>
          <View className="flex-row flex-wrap justify-around pt-1">
            <PostcardButton postcard={postcard} />
            <Button small look="link" glyph="refresh" title="Сменить код" {...create} />
          </View>
        </View>
      ) : (
        isOwner &&
        !full && <Button className="mx-4 mb-4" title="Пригласить" {...create} busy={creating.isPending || isFetching} />
      )}
    </View>
  );
}
