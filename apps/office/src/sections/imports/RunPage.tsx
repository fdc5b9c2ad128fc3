import { isImportRunning } from '@lukoshko/core/staff';
import { Button } from '@mantine/core';
import { IconArrowLeft } from '@tabler/icons-react';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { api } from '../../api/connection';
import { formatMoment } from '../../kit/formats';
import { Loaded } from '../../kit/Loaded';
import { Page } from '../../kit/Page';
import { Findings } from './Findings';
import { NextStep } from './NextStep';

const POLL_MS = 700;

export function RunPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['imports', id],
    queryFn: () => api.getImport({ params: { id } }),
    refetchInterval: ({ state }) => (state.data && isImportRunning(state.data.status) ? POLL_MS : false),
  });
  return (
    <Loaded query={query}>
      {(run) => (
        <Page
          title={`Загрузка от ${formatMoment(run.createdAt)}`}
          hint={[run.supplier, run.fileNames.join(', ')].filter(Boolean).join(' · ')}
          actions={
            <Button component={Link} to="/imports" variant="subtle" leftSection={<IconArrowLeft size={18} />}>
              Все загрузки
            </Button>
          }
        >
          <NextStep run={run} />
          {run.report && (run.status === 'ready' || run.status === 'done') && (
            <Findings run={run} report={run.report} />
          )}
        </Page>
      )}
    </Loaded>
  );
}
