import '@mantine/charts/styles.css';
import { formatCount, formatMoney, sumOf } from '@lukoshko/core';
import type { TradeDay } from '@lukoshko/core/staff';
import { AreaChart, BarChart } from '@mantine/charts';
import { ColorSwatch, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

export type Figure = Exclude<keyof TradeDay, 'date'>;

interface Props {
  title: string;
  days: TradeDay[];
  series: { name: Figure; label: string; color: string }[];
  /** The figures are kopecks, and stack up to the day's takings. */
  money?: boolean;
}

/** Without data the axis would span 4 kopecks, and every label would round to 0. */
const EMPTY_AXIS_MAX_KOPECKS = 1000_00;

const dayNames = new Intl.DateTimeFormat('ru', { day: 'numeric', month: 'short', timeZone: 'UTC' });
const compact = new Intl.NumberFormat('ru', { notation: 'compact', maximumFractionDigits: 1 });

export function DayChart({ title, days, series, money }: Props): ReactNode {
  const format = money ? formatMoney : formatCount;
  const isEmpty = days.every((day) => series.every(({ name }) => day[name] === 0));
  const chart = {
    h: 200,
    data: days.map((day) => ({ ...day, date: dayNames.format(new Date(day.date)) })),
    dataKey: 'date',
    series,
    valueFormatter: format,
    xAxisProps: { minTickGap: 24 },
    yAxisProps: {
      width: 72,
      allowDecimals: false,
      domain: money && isEmpty ? [0, EMPTY_AXIS_MAX_KOPECKS] : undefined,
      tickFormatter: (value: number) => compact.format(money ? value / 100 : value),
    },
  };
  return (
    <Paper p="md" component="section" aria-label={title} miw={0}>
      <Group mb="md" gap="sm" style={{ rowGap: 4 }}>
        <Title order={2} size="h5" mr="auto">
          {title}
        </Title>
        {series.map(({ name, label, color }) => (
          <Group key={name} gap={6}>
            <ColorSwatch color={color} size={10} withShadow={false} />
            <Text size="xs">
              {label} <b>{format(sumOf(days, (day) => day[name]))}</b>
            </Text>
          </Group>
        ))}
      </Group>
      {money ? <BarChart {...chart} type="stacked" /> : <AreaChart {...chart} withDots={false} />}
    </Paper>
  );
}
