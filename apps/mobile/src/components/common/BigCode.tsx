import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

/** A code to read out or pass on. */
export function BigCode({ code }: { code: string }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`Код: ${[...code].join(' ')}`}
      className="self-stretch rounded-2xl bg-white py-3"
    >
      <Txt
        kind="display"
        selectable
        maxFontSizeMultiplier={1}
        className="text-center"
        style={{ fontSize: 34, lineHeight: 42, letterSpacing: 6 }}
      >
        {code}
      </Txt>
    </View>
  );
}
