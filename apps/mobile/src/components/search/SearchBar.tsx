import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { palette } from '@/constants/theme';
import { BackButton, Glyph, INPUT_STYLE, RoundButton } from '../common';

interface Props {
  typed: string;
  onType(text: string): void;
  onSubmit(): void;
}

export function SearchBar({ typed, onType, onSubmit }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <BackButton />
      <View className="flex-1 flex-row items-center gap-2 rounded-xl bg-neutral-tint pl-3">
        <Glyph name="search" />
        <TextInput
          aria-label="Поиск"
          placeholder="Что ищем?"
          placeholderTextColor={palette.caption}
          value={typed}
          onChangeText={onType}
          onSubmitEditing={onSubmit}
          enterKeyHint="search"
          autoFocus={!typed}
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={100}
          style={INPUT_STYLE}
        />
        {typed ? <RoundButton glyph="close" label="Очистить" onPress={() => onType('')} /> : null}
      </View>
    </View>
  );
}
