import { newsForm } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/connection';
import { DateField } from '../../kit/DateField';
import { LongTextField, TextField } from '../../kit/fields';
import { formatMoment, isPast } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { Pictured } from '../../kit/Pictured';
import { PictureField } from '../../kit/PictureFields';
import { RecordEditor } from '../../kit/RecordEditor';

export default function NewsPage(): ReactNode {
  return (
    <Page title="Новости" hint="Свежие новости видны на главном экране приложения">
      <RecordEditor
        queryKey={['news']}
        icon="news"
        titles={{ add: 'Написать новость', edit: 'Новость' }}
        width={640}
        list={api.findNews}
        create={api.createNews}
        update={api.updateNews}
        remove={api.deleteNews}
        schema={newsForm}
        blank={{ title: '', body: '', image: null, publishedAt: new Date().toISOString() }}
        columns={[
          {
            title: 'Новость',
            cell: ({ image, title, body }) => (
              <Pictured photo={image} icon="news" title={title} caption={body.slice(0, 200)} />
            ),
          },
          { title: 'Публикация', cell: (item) => formatMoment(item.publishedAt), nowrap: true },
          {
            title: 'Статус',
            cell: (item) =>
              isPast(item.publishedAt) ? <Badge>Опубликована</Badge> : <Badge color="info">Запланирована</Badge>,
          },
        ]}
      >
        <TextField name="title" label="Заголовок" data-autofocus />
        <LongTextField name="body" label="Текст" minRows={8} />
        <PictureField name="image" label="Картинка" />
        <DateField
          withTime
          name="publishedAt"
          label="Время публикации"
          description="До этого времени покупатели новость не увидят"
        />
      </RecordEditor>
    </Page>
  );
}
