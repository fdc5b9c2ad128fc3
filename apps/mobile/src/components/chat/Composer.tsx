import { MAX_MESSAGE_LENGTH } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { useKeyboardShown } from '@/hooks/keyboard';
import { useBottomClearance } from '@/hooks/navigation';
import { addressKey, changeDraft, queueDraft, useDrafts, type RoomAddress } from '@/stores/outbox';
import { formatDay, formatTime } from '@/utils/dates';
import { Note, RoundButton, Txt } from '../common';
import { AttachButton } from './AttachButton';
import { KeptPhoto } from './ChatPhoto';
import { GrowingInput } from './GrowingInput';

const PADDING = 8;

export function Composer({ to, mutedUntil }: { to: RoomAddress; mutedUntil?: string | null }): ReactNode {
  const key = addressKey(to);
  const { text = '', photo } = useDrafts((drafts) => drafts[key]) ?? {};
  const homeBar = useBottomClearance();
  const paddingBottom = PADDING + (useKeyboardShown() ? 0 : homeBar);
  const excess = text.trim().length - MAX_MESSAGE_LENGTH;
  return (
    <View className="gap-2 border-t border-neutral-tint px-3 pt-2" style={{ paddingBottom }}>
      {photo && (
        <View className="flex-row items-center gap-3 pl-1">
          <KeptPhoto name={photo.name} ratio={1} side={56} />
          <Txt kind="caption" className="flex-1">
            Фото готово. Можно добавить подпись.
          </Txt>
          <RoundButton glyph="close" label="Убрать фото" onPress={() => changeDraft(key, { photo: undefined })} />
        </View>
      )}
      {excess > 0 && <Note tone="error" text={`Слишком длинное сообщение. Лишних символов: ${excess}`} />}
      {mutedUntil ? (
        <Note
          tone="neutral"
          glyph="volume-off"
          text={`Модератор запретил вам писать в сообществе до ${formatDay(mutedUntil)}, ${formatTime(mutedUntil)}.`}
        />
      ) : (
        <View className="flex-row items-end gap-2">
          <AttachButton draftKey={key} />
          <GrowingInput label="Сообщение" text={text} onChange={(typed) => changeDraft(key, { text: typed })} />
          <RoundButton
            glyph="send"
            label="Отправить"
            ground="green"
            color={palette.primary.label}
            disabled={excess > 0 || (!text.trim() && !photo)}
            onPress={() => queueDraft(to)}
          />
        </View>
      )}
    </View>
  );
}
