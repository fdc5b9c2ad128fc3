import { byCursor } from '@lukoshko/client';
import type { IconName, Page } from '@lukoshko/core';
import { Anchor, Button, Paper, Stack, Table } from '@mantine/core';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Empty } from './Empty';
import { Loaded } from './Loaded';

export interface Column<Row> {
  title: string;
  cell(row: Row): ReactNode;
  align?: 'right';
  /** Keeps a date or a sum on one line. */
  nowrap?: boolean;
}

interface TableProps<Row> {
  columns: Column<Row>[];
  /** Makes rows open on a click. The first cell becomes a button, for the keyboard. */
  onOpen?(row: Row): void;
}

export function RowsTable<Row extends { id: string }>({
  rows,
  columns,
  onOpen,
}: TableProps<Row> & { rows: Row[] }): ReactNode {
  return (
    <Paper style={{ overflowX: 'auto' }} tabIndex={0}>
      <Table highlightOnHover={Boolean(onOpen)} horizontalSpacing="md">
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ title, align }) => (
              <Table.Th key={title} ta={align} c="dimmed" fw={500}>
                {title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id} onClick={() => onOpen?.(row)} style={onOpen && { cursor: 'pointer' }}>
              {columns.map(({ title, cell, align, nowrap }, index) => (
                <Table.Td key={title} ta={align} style={{ whiteSpace: nowrap ? 'nowrap' : undefined }}>
                  {onOpen && index === 0 ? (
                    <Anchor component="button" size="sm" fw={500} ta="left">
                      {cell(row)}
                    </Anchor>
                  ) : (
                    cell(row)
                  )}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}

interface Props<Row> extends TableProps<Row> {
  /** Must hold every filter that `load` uses. */
  queryKey: QueryKey;
  load(cursor: string | undefined): Promise<Page<Row>>;
  empty: { icon: IconName; text: string };
  /** Drawn over the table, from the rows loaded so far. */
  above?(rows: Row[]): ReactNode;
}

export function PagedTable<Row extends { id: string }>({
  queryKey,
  load,
  empty,
  above,
  ...table
}: Props<Row>): ReactNode {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam),
    ...byCursor,
    placeholderData: keepPreviousData,
  });
  const rows = query.data?.pages.flatMap((page) => page.items) ?? [];
  return (
    <Loaded query={query}>
      {() =>
        rows.length > 0 ? (
          <Stack gap="xs">
            {above?.(rows)}
            <RowsTable rows={rows} {...table} />
            {query.hasNextPage && (
              <Button variant="subtle" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
                Показать ещё
              </Button>
            )}
          </Stack>
        ) : (
          <Empty {...empty} />
        )
      }
    </Loaded>
  );
}
