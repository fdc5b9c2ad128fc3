import { formatCardNumber } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import { palette } from '@/constants/theme';
import { Txt } from '../common';

// The library lays its groups of bars out right only at this width, so the drawing is scaled instead.
const BAR = 2;
const BARS = 95;
/** The white that a scanner needs on each side, in bars. */
const QUIET_ZONE = 10;

/** An EAN-13 and its number, filling `width` with its quiet zones. */
export function CardBarcode({ number, width, height }: { number: string; width: number; height: number }): ReactNode {
  const scaleX = width / (BAR * (BARS + 2 * QUIET_ZONE));
  return (
    <View className="items-center gap-1 bg-white" style={{ width }}>
      <View accessible role="img" aria-label="Штрихкод карты" style={{ transform: [{ scaleX }] }}>
        <Barcode
          value={number}
          format="EAN13"
          singleBarWidth={BAR}
          maxWidth={BAR * BARS}
          height={height}
          lineColor={palette.black}
          backgroundColor={palette.white}
        />
      </View>
      <Txt kind="title" maxFontSizeMultiplier={1.3} className="tracking-widest">
        {formatCardNumber(number)}
      </Txt>
    </View>
  );
}
