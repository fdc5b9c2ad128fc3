import type { IconName } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art } from './Art';
import { Button } from './Button';
import { Txt } from './Txt';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  action?: { title: string; onPress(): unknown };
}

/** A picture, a title, a sentence and one button. */
export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <View className="mb-2 h-28 w-28 items-center justify-center rounded-full bg-primary-tint">
        <Art name={icon} size={68} />
      </View>
      <Txt kind="title" className="text-center">
        {title}
      </Txt>
      <Txt className="max-w-full text-center">{text}</Txt>
      {action && <Button {...action} className="mt-4 min-w-56 max-w-full" />}
    </View>
  );
}
