import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/constants/theme';
import { Glyph, GlyphCircle, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Content {
  title: string;
  caption?: string | null;
  /** Cuts a long caption short. */
  captionLines?: number;
  glyph?: GlyphName;
  tone?: Tone;
  /** Takes the glyph's place. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pills or a note under the caption. */
  below?: ReactNode;
}

const LINE = 'flex-row items-center gap-3 py-2.5';

function RowContent({ title, caption, captionLines, glyph, tone, leading, trailing, below }: Content): ReactNode {
  return (
    <>
      {glyph ? <GlyphCircle name={glyph} tone={tone} /> : leading}
      <View className="flex-1">
        <Txt kind="strong">{title}</Txt>
        {caption ? (
          <Txt kind="caption" numberOfLines={captionLines}>
            {caption}
          </Txt>
        ) : null}
        {below ? <View className="flex-row flex-wrap gap-1 pt-1">{below}</View> : null}
      </View>
      {trailing}
    </>
  );
}

/** An icon in a tinted circle and a title over a caption. With `onPress` it gains a chevron. */
export function Row({ onPress, ...content }: Content & { onPress?(): void }): ReactNode {
  if (!onPress)
    return (
      <View className={LINE}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Tap className={LINE} onPress={onPress}>
      <RowContent {...content} />
      <Glyph name="chevron-right" color={palette.outline} />
    </Tap>
  );
}

/** One of several to choose from. */
export function ChoiceRow({ chosen, onPress, ...content }: Content & { chosen: boolean; onPress(): void }): ReactNode {
  return (
    <Tap role="radio" aria-checked={chosen} className={LINE} onPress={onPress}>
      <RowContent {...content} />
      <Glyph
        name={chosen ? 'check-circle' : 'radio-button-unchecked'}
        size={24}
        color={chosen ? palette.primary.text : palette.outline}
      />
    </Tap>
  );
}

/** A setting that is on or off. The whole row is the switch. */
export function SwitchRow({
  on,
  onChange,
  ...content
}: Content & { on: boolean; onChange(on: boolean): void }): ReactNode {
  return (
    <Tap role="switch" aria-checked={on} className={LINE} onPress={() => onChange(!on)}>
      <RowContent {...content} />
      <View className={`w-12 rounded-full p-0.5 ${on ? 'items-end bg-primary-fill' : 'items-start bg-outline'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tap>
  );
}
