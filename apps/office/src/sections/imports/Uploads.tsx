import { formatCount } from '@lukoshko/core';
import type { ImportRun } from '@lukoshko/core/staff';
import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/connection';
import { Captioned } from '../../kit/Captioned';
import { formatMoment } from '../../kit/formats';
import { PagedTable, type Column } from '../../kit/PagedTable';
import { StatusBadge } from './StatusBadge';
import { UploadForm } from './UploadForm';

const ORIGINS: Record<ImportRun['origin'], string> = {
  office: 'Вручную',
  command: 'С сервера',
  exchange: 'Обмен с 1С',
};

const count = (title: string, name: 'added' | 'changed' | 'skipped'): Column<ImportRun> => ({
  title,
  align: 'right',
  cell: ({ report, status }) => (report && status === 'done' ? formatCount(report[name]) : '—'),
});

const COLUMNS: Column<ImportRun>[] = [
  { title: 'Когда', cell: (run) => formatMoment(run.createdAt) },
  {
    title: 'Файлы',
    cell: ({ origin, supplier, fileNames }) => (
      <Captioned caption={[ORIGINS[origin], supplier].filter(Boolean).join(' · ')}>
        <Text span inherit lineClamp={1} maw={420}>
          {fileNames.join(', ') || 'Без файлов'}
        </Text>
      </Captioned>
    ),
  },
  { title: 'Состояние', cell: (run) => <StatusBadge status={run.status} /> },
  count('Новых', 'added'),
  count('Изменено', 'changed'),
  count('Пропущено строк', 'skipped'),
];

export function Uploads(): ReactNode {
  const navigate = useNavigate();
  return (
    <Stack>
      <UploadForm />
      <Title order={2} size="h4">
        История
      </Title>
      <PagedTable
        queryKey={['imports']}
        load={(cursor) => api.listImports({ query: { cursor } })}
        columns={COLUMNS}
        onOpen={({ id }) => navigate(`/imports/${id}`)}
        empty={{ icon: 'parcel', text: 'Загрузок пока не было. Выберите файл, и мы сначала покажем, что в нём.' }}
      />
    </Stack>
  );
}
