import { formatAgeRange, formatCount } from '@lukoshko/core';
import { categoryForm } from '@lukoshko/core/staff';
import { Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { branchOption, CATEGORY_SELECT_PROPS, useCategoryTree, type Branch } from '../../api/categories';
import { api } from '../../api/connection';
import { AgeFields } from '../../kit/AgeFields';
import { Art } from '../../kit/Art';
import { SelectField, SortField, TextField } from '../../kit/fields';
import { IconField } from '../../kit/IconField';
import { Page } from '../../kit/Page';
import { RecordEditor } from '../../kit/RecordEditor';
import { listCategoryRows } from './category-rows';

function ParentField(): ReactNode {
  const id = useWatch({ name: 'id' });
  const outside = useCategoryTree().filter((branch) => branch.trail.every((category) => category.id !== id));
  return (
    <SelectField
      name="parentId"
      label="Входит в категорию"
      placeholder="Верхний уровень"
      data={outside.map(branchOption)}
      {...CATEGORY_SELECT_PROPS}
    />
  );
}

function BranchTitle({ trail, icon, title }: Branch): ReactNode {
  return (
    <Group gap="xs" wrap="nowrap" pl={(trail.length - 1) * 28} fw={trail.length === 1 ? 700 : undefined}>
      <Box w={24} h={24}>
        {icon && <Art name={icon} size={24} />}
      </Box>
      {title}
    </Group>
  );
}

export default function CategoriesPage(): ReactNode {
  return (
    <Page title="Категории" hint="В приложении видны только категории, в которых есть товары">
      <RecordEditor
        queryKey={['categories']}
        icon="catalogue"
        titles={{ add: 'Новая категория', edit: 'Категория' }}
        list={listCategoryRows}
        create={api.createCategory}
        update={api.updateCategory}
        remove={api.deleteCategory}
        schema={categoryForm}
        blank={{ title: '', sort: 0 }}
        columns={[
          { title: 'Категория', cell: (branch) => <BranchTitle {...branch} /> },
          { title: 'Возраст по умолчанию', cell: (branch) => formatAgeRange(branch) ?? '—' },
          { title: 'Товаров', cell: (branch) => formatCount(branch.productCount), align: 'right' },
          { title: 'Порядок', cell: (branch) => branch.sort, align: 'right' },
        ]}
      >
        <TextField name="title" label="Название" data-autofocus />
        <ParentField />
        <IconField />
        <AgeFields hint="При загрузке его получат товары этой категории, у которых возраст не указан" />
        <SortField />
      </RecordEditor>
    </Page>
  );
}
