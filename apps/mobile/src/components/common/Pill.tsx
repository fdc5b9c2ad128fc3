import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette, type Tone } from '@/constants/theme';
import { Txt } from './Txt';

interface Props {
  text: string;
  tone?: Tone;
  ground?: 'tint' | 'fill' | 'white';
  className?: string;
}

export function Pill({ text, tone = 'primary', ground = 'tint', className = '' }: Props): ReactNode {
  const colours = palette[tone];
  return (
    <View
      className={`rounded-full px-2.5 py-1 ${className}`}
      style={{ backgroundColor: ground === 'white' ? palette.white : colours[ground] }}
    >
      <Txt kind="tiny" style={{ color: ground === 'fill' ? colours.label : colours.text }}>
        {text}
      </Txt>
    </View>
  );
}
