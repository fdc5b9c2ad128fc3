import { formatCardNumber, formatPhone } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { api } from '../../api/connection';
import { formatMoment } from '../../kit/formats';
import { Page } from '../../kit/Page';
import { PagedTable } from '../../kit/PagedTable';
import { SearchBox } from '../../kit/SearchBox';
import { nameOf } from './customer';
import { CustomerFile } from './CustomerFile';

function CustomerSearch(): ReactNode {
  const navigate = useNavigate();
  const [q, setQ] = useState('');
  return (
    <Page
      title="Покупатели"
      hint="Семья, бонусы, заказы и подарочные карты"
      actions={<SearchBox label="Телефон, карта или номер заказа" onSearch={setQ} />}
    >
      <PagedTable
        queryKey={['customers', 'list', q]}
        load={(cursor) => api.listCustomers({ query: { q, cursor } })}
        columns={[
          { title: 'Имя', cell: (person) => nameOf(person) },
          { title: 'Телефон', cell: ({ phone }) => formatPhone(phone) },
          { title: 'Карта', cell: ({ cardNumber }) => formatCardNumber(cardNumber) },
          { title: 'Первый вход', cell: ({ createdAt }) => formatMoment(createdAt) },
        ]}
        onOpen={({ id }) => navigate(`/customers/${id}`)}
        empty={
          q
            ? { icon: 'search', text: 'Никого не нашли. Введите телефон, номер карты или заказа целиком' }
            : { icon: 'family', text: 'Покупатели появятся здесь после первого входа в приложение' }
        }
      />
    </Page>
  );
}

export default function CustomersPage(): ReactNode {
  const id = useParams()['*'];
  return id ? <CustomerFile key={id} id={id} /> : <CustomerSearch />;
}
