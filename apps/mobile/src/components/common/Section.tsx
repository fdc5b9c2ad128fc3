import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  title: string;
  glyph?: GlyphName;
  /** Green text at the right; with `onLink` it can be pressed. */
  link?: string;
  onLink?(): void;
  children?: ReactNode;
}

export function Section({ title, glyph, onLink, link = onLink && 'Все', children }: Props): ReactNode {
  const aside = link ? (
    <Txt kind="label" tone="primary" className="shrink text-right">
      {link}
    </Txt>
  ) : null;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        {glyph && <Glyph name={glyph} color={palette.primary.text} />}
        <Txt kind="heading" role="heading" className="shrink grow">
          {title}
        </Txt>
        {onLink ? (
          <Tap aria-label={`${title}: ${link}`} className="-my-2.5 justify-center" onPress={onLink}>
            {aside}
          </Tap>
        ) : (
          aside
        )}
      </View>
      {children}
    </View>
  );
}
