import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@/hooks/navigation';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

export function BackButton({ onPress = goBack, ground }: { onPress?(): void; ground?: 'white' }): ReactNode {
  return <RoundButton glyph="arrow-back" label="Назад" ground={ground} onPress={onPress} />;
}

/** An inner screen's header: back, a centred title and one action. */
export function Header({ title, action, onBack }: { title: string; action?: ReactNode; onBack?(): void }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 border-b border-neutral-tint px-4 py-2">
      <BackButton onPress={onBack} />
      <Txt kind="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3} className="flex-1 text-center">
        {title}
      </Txt>
      <View className="min-w-11">{action}</View>
    </View>
  );
}

/** A tab's header: a large title at the left, and buttons at the right. */
export function TabTitle({
  title,
  caption,
  leading,
  children,
}: {
  title: string;
  caption?: string;
  leading?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-4 pt-3">
      {leading}
      <View className="flex-1">
        <Txt kind="display" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Txt>
        {caption ? <Txt kind="caption">{caption}</Txt> : null}
      </View>
      <View className="flex-row">{children}</View>
    </View>
  );
}
