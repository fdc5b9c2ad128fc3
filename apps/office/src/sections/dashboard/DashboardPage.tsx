import { counted, formatCount, formatMoney, KOPECKS_PER_BONUS, palette, sumOf } from '@lukoshko/core';
import type { Dashboard } from '@lukoshko/core/staff';
import { SegmentedControl, SimpleGrid } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { Loaded } from '../../kit/Loaded';
import { Page } from '../../kit/Page';
import { Tally } from '../../kit/Tally';
import { LocationSelect } from '../orders/LocationSelect';
import { DayChart, type Figure } from './DayChart';
import { ExportButton } from './ExportButton';

const PERIODS = [7, 30, 90].map((days) => ({ value: days, label: counted(days, ['день', 'дня', 'дней']) }));

const wholeRoubles = (kopecks: number): string => formatMoney(Math.round(kopecks / 100) * 100);

function Headlines({ days, owed }: Dashboard): ReactNode {
  const total = (figure: Figure): number => sumOf(days, (day) => day[figure]);
  const delivered = total('ordersDelivered');
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
      <Tally
        tone="primary"
        label="Выручка"
        figure={wholeRoubles(total('orderSales') + total('tillSales'))}
        parts={{ Заказы: wholeRoubles(total('orderSales')), Касса: wholeRoubles(total('tillSales')) }}
      />
      <Tally
        label="Оформлено заказов"
        figure={formatCount(total('ordersPlaced'))}
        parts={{
          Выдано: formatCount(delivered),
          'Средний заказ': delivered && wholeRoubles(total('orderSales') / delivered),
        }}
      />
      <Tally
        tone="bonus"
        label="Долг сети: бонусы"
        figure={formatMoney((owed.bonuses + owed.pendingBonuses) * KOPECKS_PER_BONUS)}
        parts={{ 'Можно тратить': formatCount(owed.bonuses), Ожидают: formatCount(owed.pendingBonuses) }}
      />
      <Tally
        tone="gift"
        label="Долг сети: подарочные карты"
        parts={{ 'Карт с остатком': formatCount(owed.giftCardCount) }}
        figure={wholeRoubles(owed.giftCards)}
      />
    </SimpleGrid>
  );
}

function Charts({ days }: Pick<Dashboard, 'days'>): ReactNode {
  const { primary, family, bonus, gift } = palette;
  return (
    <>
      <DayChart
        title="Выручка по дням"
        days={days}
        money
        series={[
          { name: 'orderSales', label: 'Заказы', color: primary.fill },
          { name: 'tillSales', label: 'Касса', color: family.fill },
        ]}
      />
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <DayChart
          title="Заказы и чеки"
          days={days}
          series={[
            { name: 'ordersPlaced', label: 'Заказы', color: primary.fill },
            { name: 'receipts', label: 'Чеки', color: family.fill },
          ]}
        />
        <DayChart
          title="Бонусы за покупки"
          days={days}
          series={[
            { name: 'bonusesEarned', label: 'Начислено', color: bonus.fill },
            { name: 'bonusesSpent', label: 'Потрачено', color: gift.fill },
          ]}
        />
      </SimpleGrid>
    </>
  );
}

export default function DashboardPage(): ReactNode {
  const [days, setDays] = useState(30);
  const [location, setLocation] = useState<string>();
  const query = useQuery({
    queryKey: ['dashboard', days, location],
    queryFn: () => api.getDashboard({ query: { days, location } }),
    placeholderData: keepPreviousData,
  });
  const shown = query.data?.days;
  return (
    <Page
      title="Сводка"
      hint="Выручка — по дню выдачи, за вычетом возвратов"
      actions={
        <>
          <SegmentedControl aria-label="Период" data={PERIODS} value={days} onChange={setDays} />
          <LocationSelect value={location} onChange={setLocation} />
          <ExportButton from={shown?.[0]?.date} to={shown?.at(-1)?.date} location={location} />
        </>
      }
    >
      <Loaded query={query}>
        {(dashboard) => (
          <>
            <Headlines {...dashboard} />
            <Charts days={dashboard.days} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
