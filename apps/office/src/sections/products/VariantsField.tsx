import { COLOUR_ATTRIBUTE, ONLINE, SIZE_ATTRIBUTE } from '@lukoshko/core';
import {
  Button,
  CloseButton,
  Group,
  Paper,
  Select,
  Stack,
  Table,
  TagsInput,
  Text,
  TextInput,
  VisuallyHidden,
} from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useLocationOptions } from '../../api/locations';
import { FieldRow } from '../../kit/FieldRow';
import { CheckField, MoneyField, NumberField, TextField, useField } from '../../kit/fields';
import { BLANK_VARIANT, type ProductDraft } from './draft';

interface RowProps {
  index: number;
  attributeNames: string[];
  location: string;
  onRemove?(): void;
}

function VariantRow({ index, attributeNames, location, onRemove }: RowProps): ReactNode {
  const attributes = useField(`variants.${index}.attributes`);
  const label = (title: string): string => `${title}, вариант ${index + 1}`;
  const cell = (field: string, title: string): { name: string; 'aria-label': string } => ({
    name: `variants.${index}.${field}`,
    'aria-label': label(title),
  });
  return (
    <Table.Tr style={{ verticalAlign: 'top' }}>
      {attributeNames.map((name) => (
        <Table.Td key={name} miw={90}>
          <TextInput
            aria-label={label(name)}
            maxLength={500}
            value={attributes.value[name] ?? ''}
            onChange={({ target }) => attributes.onChange({ ...attributes.value, [name]: target.value })}
          />
        </Table.Td>
      ))}
      <Table.Td miw={140}>
        <TextField {...cell('sku', 'Артикул')} />
      </Table.Td>
      <Table.Td w={130} miw={130}>
        <MoneyField {...cell('price', 'Цена')} />
      </Table.Td>
      <Table.Td w={130} miw={130}>
        <MoneyField {...cell('oldPrice', 'Старая цена')} />
      </Table.Td>
      <Table.Td w={90} miw={90}>
        <NumberField
          key={location}
          {...cell(`stock.${location}`, 'Остаток')}
          placeholder="0"
          maxLength={6}
          allowDecimal={false}
          allowNegative={false}
        />
      </Table.Td>
      <Table.Td w={56}>
        <CheckField {...cell('hidden', 'Скрыт')} m={8} />
      </Table.Td>
      <Table.Td w={36}>
        {onRemove && <CloseButton mt={4} aria-label={`Убрать вариант ${index + 1}`} onClick={onRemove} />}
      </Table.Td>
    </Table.Tr>
  );
}

export function VariantsField(): ReactNode {
  const { getValues } = useFormContext<ProductDraft>();
  const { fields, append, remove } = useFieldArray<ProductDraft, 'variants', 'key'>({
    name: 'variants',
    keyName: 'key',
  });
  const names = useField('attributeNames');
  const [location, setLocation] = useState(ONLINE);
  // Another size usually costs the same.
  const add = (): void => append({ ...BLANK_VARIANT, price: getValues('variants').at(-1)?.price ?? null });
  return (
    <Paper p="sm">
      <Stack gap="xs">
        <Text fw={700}>Варианты, цены и остатки</Text>
        <FieldRow>
          <TagsInput
            {...names}
            label="Чем отличаются варианты"
            placeholder="Выберите или впишите"
            maxLength={200}
            data={[SIZE_ATTRIBUTE, COLOUR_ATTRIBUTE]}
          />
          <Select
            label="Где считаем остаток"
            data={useLocationOptions()}
            value={location}
            searchable
            onChange={(next) => setLocation(next ?? location)}
          />
        </FieldRow>
        <Table.ScrollContainer minWidth={600} type="native">
          <Table horizontalSpacing={3} verticalSpacing={3} withRowBorders={false}>
            <Table.Thead>
              <Table.Tr>
                {[...names.value, 'Артикул', 'Цена', 'Старая цена', 'Остаток', 'Скрыт'].map((title, index) => (
                  <Table.Th key={index} c="dimmed" fw={500}>
                    {title}
                  </Table.Th>
                ))}
                <Table.Th>
                  <VisuallyHidden>Убрать</VisuallyHidden>
                </Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {fields.map(({ key }, index) => (
                <VariantRow
                  key={key}
                  index={index}
                  attributeNames={names.value}
                  location={location}
                  onRemove={fields.length > 1 ? () => remove(index) : undefined}
                />
              ))}
            </Table.Tbody>
          </Table>
        </Table.ScrollContainer>
        <Group justify="space-between">
          <Button variant="light" size="xs" leftSection={<IconPlus size={14} />} onClick={add}>
            Добавить вариант
          </Button>
          <Text size="xs" c="dimmed">
            Вариант без цены не продаётся
          </Text>
        </Group>
      </Stack>
    </Paper>
  );
}
