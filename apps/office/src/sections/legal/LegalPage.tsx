import { legalTextForm } from '@lukoshko/core/staff';
import { Badge, Button, Group, Paper, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { LongTextField } from '../../kit/fields';
import { formatMoment } from '../../kit/formats';
import { FormDrawer } from '../../kit/FormDrawer';
import { Loaded } from '../../kit/Loaded';
import { Page } from '../../kit/Page';

const DOCUMENTS = [
  { slug: 'terms', title: 'Условия использования' },
  { slug: 'privacy', title: 'Политика конфиденциальности' },
] as const;

type Props = (typeof DOCUMENTS)[number] & { saved?: { body: string; updatedAt: string } };

function LegalText({ slug, title, saved }: Props): ReactNode {
  const [editing, { open, close }] = useDisclosure();
  return (
    <Paper component="section" aria-label={title} p="md">
      <Stack gap="sm" h="100%">
        <Title order={2} size="h4">
          {title}
        </Title>
        <Text size="sm" lineClamp={14} style={{ whiteSpace: 'pre-line' }}>
          {saved?.body ?? 'Пока текста нет, покупателю нечего прочитать по ссылке на экране входа.'}
        </Text>
        <Group justify="space-between" mt="auto">
          <Button variant="light" onClick={open}>
            {saved ? 'Изменить' : 'Написать'}
          </Button>
          {saved ? (
            <Badge color="neutral">Редакция от {formatMoment(saved.updatedAt)}</Badge>
          ) : (
            <Badge color="bonus">Не опубликовано</Badge>
          )}
        </Group>
      </Stack>
      {editing && (
        <FormDrawer
          title={title}
          width={800}
          onClose={close}
          schema={legalTextForm}
          initial={{ body: saved?.body ?? '' }}
          submit={(body) => api.saveLegalText({ params: { slug }, body })}
          action="Опубликовать"
          done="Опубликовано"
        >
          <LongTextField name="body" label="Текст" minRows={20} maxRows={30} data-autofocus />
        </FormDrawer>
      )}
    </Paper>
  );
}

export default function LegalPage(): ReactNode {
  const texts = useQuery({ queryKey: ['legal'], queryFn: () => api.findLegalTexts() });
  return (
    <Page title="Документы" hint="Покупатели соглашаются с ними, когда входят в приложение">
      <Loaded query={texts}>
        {({ items }) => (
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            {DOCUMENTS.map((text) => (
              <LegalText key={text.slug} {...text} saved={items.find(({ slug }) => slug === text.slug)} />
            ))}
          </SimpleGrid>
        )}
      </Loaded>
    </Page>
  );
}
