import type { IconName } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art, Txt } from '../common';

/** The one question that a sign-in step asks. */
export function Question({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactNode {
  return (
    <View className="gap-2 pt-2">
      <Art name={icon} size={56} />
      <Txt kind="display" role="heading">
        {title}
      </Txt>
      <Txt>{text}</Txt>
    </View>
  );
}
