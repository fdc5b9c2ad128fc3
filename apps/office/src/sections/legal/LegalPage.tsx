import { legalTextForm } from '@lukoshko/core/staff';
import { Badge, Paper, SimpleGrid } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { LongTextField } from '../../kit/fields';
import { Form } from '../../kit/Form';
import { formatMoment } from '../../kit/formats';
import { Loaded } from '../../kit/Loaded';
import { Page } from '../../kit/Page';

const DOCUMENTS = [
  { slug: 'terms', title: 'Условия использования' },
  { slug: 'privacy', title: 'Политика конфиденциальности' },
] as const;

export default function LegalPage(): ReactNode {
  const texts = useQuery({ queryKey: ['legal'], queryFn: () => api.findLegalTexts() });
  return (
    <Page title="Документы" hint="Покупатели соглашаются с ними, когда входят в приложение">
      <Loaded query={texts}>
        {({ items }) => (
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            {DOCUMENTS.map(({ slug, title }) => {
              const saved = items.find((text) => text.slug === slug);
              return (
                <Paper key={slug} p="md">
                  <Form
                    schema={legalTextForm}
                    initial={{ body: saved?.body ?? '' }}
                    submit={(body) => api.saveLegalText({ params: { slug }, body })}
                    action="Опубликовать"
                    done="Опубликовано"
                    aside={
                      saved ? (
                        <Badge color="neutral">Редакция от {formatMoment(saved.updatedAt)}</Badge>
                      ) : (
                        <Badge color="bonus">Текста ещё нет</Badge>
                      )
                    }
                  >
                    <LongTextField name="body" label={title} minRows={20} />
                  </Form>
                </Paper>
              );
            })}
          </SimpleGrid>
        )}
      </Loaded>
    </Page>
  );
}
