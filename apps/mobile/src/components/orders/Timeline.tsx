import { ORDER_STATUS_TITLES, ORDER_STEPS, type Order } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { formatMoment } from '@/utils/dates';
import { Glyph, Panel, Txt } from '../common';

export function Timeline({ order: { status, statusHistory, fulfilment } }: { order: Order }): ReactNode {
  const cancelled = status === 'cancelled';
  const steps = cancelled ? statusHistory.map((step) => step.status) : ORDER_STEPS[fulfilment];
  return (
    <Panel tone={cancelled ? 'neutral' : 'primary'}>
      {steps.map((step, index) => {
        const at = statusHistory.find((passed) => passed.status === step)?.at;
        const last = index === steps.length - 1;
        const passed =
          step === 'cancelled' ? (
            <Glyph name="cancel" color={palette.error.text} />
          ) : (
            <Glyph name="check-circle" color={palette.primary.text} />
          );
        return (
          <View key={step} className="flex-row gap-3">
            <View className="items-center">
              {at ? passed : <Glyph name="radio-button-unchecked" color={palette.outline} />}
              {!last && <View className={`w-0.5 flex-1 ${at && step !== status ? 'bg-primary-text' : 'bg-white'}`} />}
            </View>
            <View className={`flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2 ${last ? '' : 'pb-3'}`}>
              <Txt kind={step === status ? 'strong' : 'label'}>{ORDER_STATUS_TITLES[step]}</Txt>
              {at ? (
                <Txt kind="caption" tone="neutral">
                  {formatMoment(at)}
                </Txt>
              ) : null}
            </View>
          </View>
        );
      })}
    </Panel>
  );
}
