import { MAX_PRODUCT_PHOTOS } from '@lukoshko/core/staff';
import { Alert, Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { branchOption, CATEGORY_SELECT_PROPS, useCategoryTree } from '../../api/categories';
import { api } from '../../api/connection';
import { AgeFields } from '../../kit/AgeFields';
import { FieldRow } from '../../kit/FieldRow';
import { CheckField, LongTextField, SelectField, TextField } from '../../kit/fields';
import { PicturesField } from '../../kit/PictureFields';
import type { ProductDraft } from './draft';
import { nameFields } from './field-titles';
import { VariantsField } from './VariantsField';

function ImportNote({ id, editedFields }: { id: string; editedFields: string[] }): ReactNode {
  const handingBack = useMutation({
    mutationFn: () => api.handBackProduct({ params: { id } }),
    meta: { done: 'Следующая загрузка обновит товар целиком' },
  });
  const isEdited = editedFields.length > 0 && !handingBack.isSuccess;
  return (
    <Alert color="info" role="note" py="xs">
      <Group justify="space-between" wrap="nowrap">
        <Text size="sm">
          {isEdited
            ? `Изменено вручную и не обновляется при загрузке: ${nameFields(editedFields)}.`
            : 'Товар пришёл из загрузки. То, что вы измените, она больше не тронет, кроме остатков.'}
        </Text>
        {isEdited && (
          <Button
            variant="default"
            size="xs"
            flex="none"
            loading={handingBack.isPending}
            onClick={() => handingBack.mutate()}
          >
            Снова обновлять из загрузки
          </Button>
        )}
      </Group>
    </Alert>
  );
}

export function ProductFields(): ReactNode {
  const { id, imported, editedFields } = useFormContext<ProductDraft>().getValues();
  const categories = useCategoryTree().map(branchOption);
  return (
    <>
      {id && imported && <ImportNote id={id} editedFields={editedFields} />}
      <FieldRow>
        <TextField name="title" label="Название" data-autofocus />
        <TextField name="brand" label="Бренд" />
      </FieldRow>
      <FieldRow>
        <SelectField
          name="categoryId"
          label="Категория"
          placeholder="Без категории"
          data={categories}
          {...CATEGORY_SELECT_PROPS}
        />
        <AgeFields hint="Без возраста товар не попадёт в подборки для ребёнка" />
      </FieldRow>
      <LongTextField name="description" label="Описание" maxRows={8} />
      <PicturesField name="photos" label="Фотографии" max={MAX_PRODUCT_PHOTOS} />
      <VariantsField />
      <CheckField name="hidden" label="Скрыть товар от покупателей" />
    </>
  );
}
