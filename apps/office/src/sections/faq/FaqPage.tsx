import { faqForm } from '@lukoshko/core/staff';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { LongTextField, SortField, TextField } from '../../kit/fields';
import { Page } from '../../kit/Page';
import { RecordEditor } from '../../kit/RecordEditor';

export default function FaqPage(): ReactNode {
  return (
    <Page title="Частые вопросы" hint="Ответы, которые покупатели находят сами, не дожидаясь поддержки">
      <RecordEditor
        queryKey={['faq']}
        icon="question"
        titles={{ add: 'Новый вопрос', edit: 'Вопрос и ответ' }}
        list={api.findFaq}
        create={api.createFaq}
        update={api.updateFaq}
        remove={api.deleteFaq}
        schema={faqForm}
        blank={{ question: '', answer: '', sort: 0 }}
        columns={[
          { title: 'Вопрос', cell: (entry) => entry.question },
          {
            title: 'Ответ',
            cell: (entry) => (
              <Text inherit lineClamp={2} maw={600}>
                {entry.answer}
              </Text>
            ),
          },
          { title: 'Порядок', cell: (entry) => entry.sort, align: 'right' },
        ]}
      >
        <TextField name="question" label="Вопрос" data-autofocus />
        <LongTextField name="answer" label="Ответ" minRows={6} />
        <SortField />
      </RecordEditor>
    </Page>
  );
}
