import { STAFF_ROLE_TITLES, type StaffRole } from '@lukoshko/core';
import { employeeForm, type Employee } from '@lukoshko/core/staff';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/connection';
import { useStoreTitle } from '../../api/locations';
import { useStoreOptions } from '../../api/stores';
import { CheckField, optionsOf, SelectField, TextField } from '../../kit/fields';
import { Page } from '../../kit/Page';
import { RecordEditor } from '../../kit/RecordEditor';

const DUTIES: Record<StaffRole, string> = {
  admin: 'Всё, что может менеджер, а ещё сотрудники, ключи и журнал',
  manager: 'Заказы всех магазинов, покупатели, товары, акции и отчёты',
  store: 'Заказы, возвраты, остатки и касса одного магазина',
  support: 'Чаты поддержки, покупатели, отзывы и жалобы',
  doctor: 'Только чаты с врачом и заметки о здоровье ребёнка',
};

function EmployeeFields(): ReactNode {
  const { id, role } = useWatch<Employee>();
  const stores = useStoreOptions();
  return (
    <>
      <TextField name="name" label="Имя" description="В чатах его видят покупатели" data-autofocus />
      <TextField
        name="email"
        label="Рабочая почта"
        type="email"
        description={id ? 'На неё приходят коды для входа' : 'На неё придёт приглашение'}
      />
      <SelectField name="role" label="Роль" data={optionsOf(STAFF_ROLE_TITLES)} description={role && DUTIES[role]} />
      {role === 'store' && <SelectField name="storeId" label="Магазин" data={stores} searchable />}
      {id && (
        <CheckField name="disabled" label="Отключить доступ" description="Сотрудник сразу выйдет на всех устройствах" />
      )}
    </>
  );
}

export default function TeamPage(): ReactNode {
  const storeTitle = useStoreTitle();
  return (
    <Page title="Сотрудники" hint="Паролей нет: каждый входит по коду из письма">
      <RecordEditor
        queryKey={['team']}
        icon="family"
        titles={{ add: 'Пригласить сотрудника', edit: 'Сотрудник' }}
        searchLabel="Имя или почта"
        list={api.findEmployees}
        create={api.inviteEmployee}
        update={api.updateEmployee}
        schema={employeeForm}
        blank={{ name: '', email: '' }}
        columns={[
          { title: 'Имя', cell: (employee) => employee.name },
          { title: 'Почта', cell: (employee) => employee.email },
          { title: 'Роль', cell: ({ role }) => <Badge color="family">{STAFF_ROLE_TITLES[role]}</Badge> },
          { title: 'Магазин', cell: ({ storeId }) => storeTitle(storeId) ?? '—' },
          {
            title: 'Доступ',
            cell: ({ disabled }) => (disabled ? <Badge color="neutral">Отключён</Badge> : <Badge>Открыт</Badge>),
          },
        ]}
      >
        <EmployeeFields />
      </RecordEditor>
    </Page>
  );
}
