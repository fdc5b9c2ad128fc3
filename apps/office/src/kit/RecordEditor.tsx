import type { IconName, Page } from '@lukoshko/core';
import { Button, Drawer, Group, Stack } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import { useMutation, type QueryKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { Confirm, ConfirmButton } from './Confirm';
import { Form } from './Form';
import { PagedTable, type Column } from './PagedTable';
import { SearchBox } from './SearchBox';

interface Props<Row, Values extends FieldValues> {
  /** Must hold every filter that `list` uses, other than the search text. */
  queryKey: QueryKey;
  icon: IconName;
  /** The form's titles, such as «Новый магазин» and «Магазин». */
  titles: { add: string; edit: string };
  columns: Column<NoInfer<Row>>[];
  filters?: ReactNode;
  list(input: { query: { q: string; cursor?: string } }): Promise<Page<Row>>;
  schema: z.ZodType<unknown, Values>;
  blank: DefaultValues<NoInfer<Values>>;
  /** The form's values for a row, when they aren't the row itself. */
  load?(row: NoInfer<Row>): Promise<DefaultValues<NoInfer<Values>>>;
  create(input: { body: NoInfer<Values> }): Promise<unknown>;
  update(input: { params: { id: string }; body: NoInfer<Values> }): Promise<unknown>;
  remove?(input: { params: { id: string } }): Promise<unknown>;
  width?: number;
  /** The form's fields. */
  children: ReactNode;
}

/** The table and form that every editor is made of: search, paging, adding, editing and removing. */
export function RecordEditor<Row extends { id: string }, Values extends FieldValues>(
  props: Props<Row, Values>,
): ReactNode {
  const {
    queryKey,
    icon,
    titles,
    columns,
    filters,
    list,
    schema,
    blank,
    load,
    create,
    update,
    remove,
    width = 520,
    children,
  } = props;
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<{ id?: string; values: DefaultValues<Values> }>();
  const [dirty, setDirty] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const opening = useMutation({
    mutationFn: async (row: Row) => ({ id: row.id, values: ((await load?.(row)) ?? row) as DefaultValues<Values> }),
    onSuccess: (opened) => setEditing(opened),
  });
  const close = (): void => {
    setEditing(undefined);
    setLeaving(false);
  };
  const id = editing?.id;

  return (
    <Stack gap="sm">
      <Group gap="sm">
        <SearchBox onSearch={setQ} />
        {filters}
        <Button ml="auto" leftSection={<IconPlus size={16} />} onClick={() => setEditing({ values: blank })}>
          {titles.add}
        </Button>
      </Group>
      <PagedTable
        queryKey={[...queryKey, q]}
        load={(cursor) => list({ query: { q, cursor } })}
        columns={columns}
        onOpen={(row) => opening.mutate(row)}
        empty={
          q
            ? { icon: 'search', text: 'Ничего не нашлось' }
            : { icon, text: `Здесь пока пусто. Нажмите «${titles.add}»` }
        }
      />
      {editing && (
        <Drawer
          opened
          size={width}
          title={id ? titles.edit : titles.add}
          closeOnEscape={!leaving}
          onClose={dirty ? () => setLeaving(true) : close}
        >
          <Form
            schema={schema}
            initial={editing.values}
            done="Сохранено"
            onDirty={setDirty}
            submit={(body) => (id ? update({ params: { id }, body }) : create({ body })).then(close)}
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
            {children}
          </Form>
        </Drawer>
      )}
      {leaving && (
        <Confirm
          action="Закрыть без сохранения"
          question="Изменения не сохранены и пропадут."
          onYes={close}
          onNo={() => setLeaving(false)}
        />
      )}
    </Stack>
  );
}
