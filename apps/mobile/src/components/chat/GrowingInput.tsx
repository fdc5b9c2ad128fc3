import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, palette } from '@/constants/theme';
import { INPUT_STYLE } from '../common';

const LETTERING = { fontSize: INPUT_STYLE.fontSize, lineHeight: 22, paddingVertical: 11, paddingHorizontal: 14 };
const MAX_LINES = 5;

/** A field that grows with its text. An unseen copy of the text sets its height, which a browser's field can't do itself. */
export function GrowingInput({
  label,
  text,
  onChange,
}: {
  label: string;
  text: string;
  onChange(text: string): void;
}): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={`flex-1 rounded-3xl border bg-neutral-tint ${focused ? 'border-primary-text' : 'border-neutral-tint'}`}
    >
      <Text
        aria-hidden
        numberOfLines={MAX_LINES}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[LETTERING, { opacity: 0 }]}
      >
        {`${text}\u200b`}
      </Text>
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.caption}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[INPUT_STYLE, LETTERING, StyleSheet.absoluteFill, { textAlignVertical: 'top' }]}
      />
    </View>
  );
}
