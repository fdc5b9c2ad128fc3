import type { IconName, Page } from '@lukoshko/core';
import { Group, Stack } from '@mantine/core';
import { useMutation, type QueryKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { AddButton } from './AddButton';
import { ConfirmButton } from './Confirm';
import { FormDrawer } from './FormDrawer';
import { PagedTable, type Column } from './PagedTable';
import { NOTHING_FOUND, SearchBox } from './SearchBox';

interface Props<Row, Values extends FieldValues> {
  /** Must hold every filter that `list` uses, other than the search text. */
  queryKey: QueryKey;
  icon: IconName;
  /** The form's titles, such as «Новый магазин» and «Магазин». */
  titles: { add: string; edit: string };
  columns: Column<NoInfer<Row>>[];
  searchLabel?: string;
  filters?: ReactNode;
  list(input: { query: { q: string; cursor?: string } }): Promise<Page<Row>>;
  schema: z.ZodType<unknown, Values>;
  blank: DefaultValues<NoInfer<Values>>;
  /** The form's values for a row, when they aren't the row itself. */
  load?(row: NoInfer<Row>): Promise<DefaultValues<NoInfer<Values>>>;
  create(input: { body: NoInfer<Values> }): Promise<unknown>;
  /** `opened` is what the form held at first, for a route that takes only changes. */
  update(input: { params: { id: string }; body: NoInfer<Values> }, opened: NoInfer<Values>): Promise<unknown>;
  remove?(input: { params: { id: string } }): Promise<unknown>;
  width?: number;
  /** The form's fields. */
  children: ReactNode;
}

/** The table and form that every editor is made of: search, paging, adding, editing and removing. */
export function RecordEditor<Row extends { id: string }, Values extends FieldValues>(
  props: Props<Row, Values>,
): ReactNode {
  const { icon, titles, list, load, create, update, remove } = props;
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<{ id?: string; values: DefaultValues<Values> }>();
  const opening = useMutation({
    mutationFn: async (row: Row) => ({ id: row.id, values: ((await load?.(row)) ?? row) as DefaultValues<Values> }),
    // A slow answer must not replace a form that was opened meanwhile.
    onSuccess: (opened) => setEditing((current) => current ?? opened),
  });
  const close = (): void => setEditing(undefined);
  const id = editing?.id;

  return (
    <Stack gap="sm">
      <Group gap="sm">
        <SearchBox label={props.searchLabel} onSearch={setQ} />
        {props.filters}
        <AddButton onClick={() => setEditing({ values: props.blank })}>{titles.add}</AddButton>
      </Group>
      <PagedTable
        queryKey={[...props.queryKey, q]}
        load={(cursor) => list({ query: { q, cursor } })}
        columns={props.columns}
        onOpen={(row) => opening.mutate(row)}
        empty={q ? NOTHING_FOUND : { icon, text: `Здесь пока пусто. Нажмите «${titles.add}»` }}
      />
      {editing && (
        <FormDrawer
          title={id ? titles.edit : titles.add}
          width={props.width}
          onClose={close}
          schema={props.schema}
          initial={editing.values}
          done="Сохранено"
          submit={(body) => (id ? update({ params: { id }, body }, editing.values as Values) : create({ body }))}
          aside={
            id &&
            remove && (
              <ConfirmButton
                action="Удалить"
                question="Вернуть удалённое будет нельзя."
                done="Удалено"
                run={() => remove({ params: { id } }).then(close)}
              />
            )
          }
        >
          {props.children}
        </FormDrawer>
      )}
    </Stack>
  );
}
