import { formatAgeRange, formatCount, formatMoney } from '@lukoshko/core';
import {
  PROBLEM_CAUSES,
  SKIP_CAUSES,
  type ImportProblem,
  type ImportReport,
  type ImportRun,
} from '@lukoshko/core/staff';
import { Badge, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { ConfirmButton } from '../../kit/Confirm';
import { PagedTable, RowsTable, type Column } from '../../kit/PagedTable';
import { Tally } from '../../kit/Tally';

const PAGE_ROWS = 10;

const SAMPLE_COLUMNS: Column<ImportReport['sample'][number]>[] = [
  { title: 'Товар', cell: ({ title, brand }) => <Captioned caption={brand}>{title}</Captioned> },
  { title: 'Возраст', cell: (product) => formatAgeRange(product) ?? 'не указан' },
  { title: 'Вариантов', align: 'right', cell: ({ offers }) => formatCount(offers) },
  { title: 'Цена от', align: 'right', cell: ({ price }) => (price ? formatMoney(price) : '—') },
  { title: 'Штук', align: 'right', cell: ({ units }) => formatCount(units) },
];

const PROBLEM_COLUMNS: Column<ImportProblem & { id: string }>[] = [
  { title: 'Строка', cell: ({ file, line }) => <Captioned caption={file}>{line}</Captioned> },
  { title: 'Запись', cell: ({ title }) => title || '—' },
  {
    title: 'Что не так',
    cell: ({ cause, value }) => <Captioned caption={value && `В файле: ${value}`}>{PROBLEM_CAUSES[cause]}</Captioned>,
  },
  {
    title: 'Итог',
    cell: ({ cause }) =>
      cause in SKIP_CAUSES ? <Badge color="error">Пропущена</Badge> : <Badge color="bonus">Принята</Badge>,
  },
];

function Part({
  title,
  hint,
  action,
  children,
}: {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap="xs">
      <Group justify="space-between">
        <div>
          <Title order={2} size="h4">
            {title}
          </Title>
          <Text size="sm" c="dimmed">
            {hint}
          </Text>
        </div>
        {action}
      </Group>
      {children}
    </Stack>
  );
}

function Figures({ report }: { report: ImportReport }): ReactNode {
  const ifAny = (count: number): string | false => count > 0 && formatCount(count);
  return (
    <SimpleGrid cols={{ base: 1, sm: 2, lg: 4 }}>
      <Tally
        label="Товары"
        icon="bear"
        figure={formatCount(report.products)}
        parts={{
          Новые: ifAny(report.added),
          'С изменениями': ifAny(report.changed),
          'Без цены, не в продаже': ifAny(report.productsWithoutPrice),
          'Без возраста': ifAny(report.productsWithoutAge),
        }}
      />
      <Tally
        label="Варианты"
        icon="tag"
        figure={formatCount(report.offers)}
        parts={{ 'Тип цен': report.priceType, 'Сумма цен': report.priceSum > 0 && formatMoney(report.priceSum) }}
      />
      <Tally
        label="Штук в наличии"
        icon="parcel"
        figure={formatCount(report.units)}
        parts={{ Склады: ifAny(report.warehouses), 'Варианты без остатка': ifAny(report.offersOutOfStock) }}
      />
      <Tally label="Категории" icon="catalogue" figure={formatCount(report.categories)} />
    </SimpleGrid>
  );
}

function Missing({ run }: { run: ImportRun }): ReactNode {
  const params = { id: run.id };
  return (
    <Part
      title={`Нет в этих файлах: ${formatCount(run.missing)}`}
      hint="Эти варианты загружали раньше. Они останутся в продаже, пока вы не решите их скрыть."
      action={
        run.status === 'done' && (
          <ConfirmButton
            action="Скрыть их"
            question="Покупатели перестанут видеть эти варианты, пока те снова не появятся в файле. Убедитесь, что выгрузка была полной."
            done="Варианты скрыты"
            run={() => api.hideMissingGoods({ params })}
          />
        )
      }
    >
      <PagedTable
        queryKey={['imports', run.id, run.status, 'missing']}
        load={(cursor) => api.listMissingGoods({ params, query: { cursor, limit: PAGE_ROWS } })}
        columns={[
          { title: 'Товар', cell: ({ title }) => title },
          { title: 'Вариант', cell: ({ attributes }) => Object.values(attributes).join(', ') || '—' },
          { title: 'Артикул', cell: ({ sku }) => sku || '—' },
        ]}
        empty={{ icon: 'done', text: 'Этих товаров уже нет в каталоге' }}
      />
    </Part>
  );
}

export function Findings({ run, report }: { run: ImportRun; report: ImportReport }): ReactNode {
  return (
    <>
      <Figures report={report} />
      {report.skipped + report.warnings > 0 && (
        <Part
          title="Замечания по строкам"
          hint={`Пропущено: ${formatCount(report.skipped)}, принято с замечанием: ${formatCount(report.warnings)}. Исправленный файл можно загрузить ещё раз.`}
        >
          <PagedTable
            queryKey={['imports', run.id, run.status, 'problems']}
            load={(cursor) =>
              api.listImportProblems({ params: { id: run.id }, query: { cursor, limit: cursor ? 100 : PAGE_ROWS } })
            }
            columns={PROBLEM_COLUMNS}
            empty={{ icon: 'done', text: 'Замечаний нет' }}
          />
        </Part>
      )}
      {run.missing > 0 && <Missing run={run} />}
      {report.sample.length > 0 && (
        <Part title="Первые товары">
          <RowsTable rows={report.sample} columns={SAMPLE_COLUMNS} />
        </Part>
      )}
    </>
  );
}
