import { allPages } from '@lukoshko/client';
import { importRoutes, MAX_IMPORT_FILE_BYTES } from '@lukoshko/core/staff';
import { Autocomplete, Button, FileInput, Paper, SimpleGrid } from '@mantine/core';
import { IconDownload, IconPaperclip } from '@tabler/icons-react';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { api } from '../../api/connection';
import { saveFile } from '../../kit/download';
import { useField } from '../../kit/fields';
import { Form } from '../../kit/Form';

const uploadSchema = importRoutes.createImport.body.extend({
  files: z
    .array(z.instanceof(File))
    .min(1, 'Выберите хотя бы один файл')
    .refine((files) => files.every(({ size }) => size <= MAX_IMPORT_FILE_BYTES), 'Файл должен быть не больше 1 ГБ'),
});

function Fields(): ReactNode {
  const { data: suppliers = [] } = useQuery({ queryKey: ['suppliers'], queryFn: () => allPages(api.listSuppliers) });
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <FileInput
        {...useField('files')}
        multiple
        label="Файлы"
        placeholder="Выберите один или несколько"
        description="Выгрузка из 1С, YML, XLSX или CSV. Можно архивом ZIP и вместе с фото."
        inputWrapperOrder={['label', 'input', 'error', 'description']}
        leftSection={<IconPaperclip size={18} />}
        leftSectionPointerEvents="none"
      />
      <Autocomplete
        {...useField('supplier')}
        data={suppliers.map(({ name }) => name)}
        label="Поставщик"
        placeholder="Для своих товаров оставьте пустым"
        description="Каждый раз называйте его одинаково: так его товары не смешаются с чужими."
        inputWrapperOrder={['label', 'input', 'error', 'description']}
      />
    </SimpleGrid>
  );
}

export function UploadForm(): ReactNode {
  const navigate = useNavigate();
  const template = useMutation({
    mutationFn: async () => saveFile(await api.getImportTemplate(), 'Шаблон товаров.xlsx'),
  });

  async function submit({ files, supplier }: z.input<typeof uploadSchema>): Promise<void> {
    const { id } = await api.createImport({ body: { supplier } });
    for (const file of files) await api.addImportFile({ params: { id }, file });
    await api.previewImport({ params: { id }, body: {} });
    await navigate(`/imports/${id}`);
  }

  return (
    <Paper p="md">
      <Form
        schema={uploadSchema}
        initial={{ files: [], supplier: '' }}
        submit={submit}
        action="Проверить файлы"
        aside={
          <Button
            variant="subtle"
            leftSection={<IconDownload size={18} />}
            loading={template.isPending}
            onClick={() => template.mutate()}
          >
            Скачать шаблон таблицы
          </Button>
        }
      >
        <Fields />
      </Form>
    </Paper>
  );
}
