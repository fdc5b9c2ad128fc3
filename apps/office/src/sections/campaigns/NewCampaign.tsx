import { allPages } from '@lukoshko/client';
import { AGE_BANDS, counted, palette } from '@lukoshko/core';
import { campaignForm, type CampaignForm } from '@lukoshko/core/staff';
import { Group, Input, Paper, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { api } from '../../api/connection';
import { Art } from '../../kit/Art';
import { FieldRow } from '../../kit/FieldRow';
import { CheckField, LongTextField, SelectField, TextField } from '../../kit/fields';
import { FormDrawer } from '../../kit/FormDrawer';
import { Loaded } from '../../kit/Loaded';

// The tick shows only beside a counted audience, so nothing is sent blind, or by a stray Enter.
const checkedForm = campaignForm.safeExtend({ checked: z.boolean().refine(Boolean, 'Подтвердите, что всё проверили') });

const asOption = ({ id, title }: { id: string; title: string }): { value: string; label: string } => ({
  value: id,
  label: title,
});

function LinkFields(): ReactNode {
  const deals = useQuery({ queryKey: ['running-deals'], queryFn: () => allPages(api.listDeals) });
  const news = useQuery({ queryKey: ['latest-news'], queryFn: () => api.listNews({ query: { limit: 100 } }) });
  const { dealId, newsId } = useWatch<CampaignForm>();
  const shared = { placeholder: 'Не открывать', clearable: true, searchable: true };
  return (
    <FieldRow>
      {!newsId && <SelectField name="dealId" label="Открыть акцию" data={deals.data?.map(asOption)} {...shared} />}
      {!dealId && (
        <SelectField name="newsId" label="Открыть новость" data={news.data?.items.map(asOption)} {...shared} />
      )}
    </FieldRow>
  );
}

function Preview(): ReactNode {
  const { title, body } = useWatch<CampaignForm>();
  return (
    <Input.Wrapper label="Так это увидит покупатель" labelElement="div">
      <Group p="sm" mt={2} gap="sm" wrap="nowrap" align="flex-start" bdrs="lg" bg={palette.neutral.tint}>
        <Art name="logo" size={36} />
        <div style={{ overflowWrap: 'anywhere' }}>
          <Text size="sm" fw={700}>
            {title || 'Заголовок'}
          </Text>
          <Text size="sm">{body || 'Текст уведомления'}</Text>
        </div>
      </Group>
    </Input.Wrapper>
  );
}

function AudienceFields(): ReactNode {
  const { setValue } = useFormContext();
  const ageBand = useWatch<CampaignForm>().ageBand ?? undefined;
  const audience = useQuery({
    queryKey: ['audience', ageBand],
    queryFn: () => api.countAudience({ query: { ageBand } }),
  });
  return (
    <>
      <SelectField
        name="ageBand"
        label="Возраст детей в семье"
        placeholder="Любой, и семьи без детей"
        data={AGE_BANDS.map(asOption)}
        clearable
        onChange={() => setValue('checked', false)}
      />
      <Loaded query={audience}>
        {({ count }) => (
          <Paper p="md" withBorder={false} bg={palette[count > 0 ? 'primary' : 'bonus'].tint}>
            <Text size="xl" fw={700} role="status">
              {counted(count, ['получатель', 'получателя', 'получателей'])}
            </Text>
            {count > 0 ? (
              <CheckField name="checked" mt="xs" label="Всё проверено: отозвать рассылку будет нельзя" />
            ) : (
              <Text size="sm">Отправлять некому: никто из таких семей не включил уведомления об акциях.</Text>
            )}
          </Paper>
        )}
      </Loaded>
    </>
  );
}

export function NewCampaign({ onClose }: { onClose(): void }): ReactNode {
  const [key] = useState(() => randomId(`${Date.now()}-`));
  return (
    <FormDrawer
      title="Новая рассылка"
      onClose={onClose}
      schema={checkedForm}
      initial={{ title: '', body: '', checked: false }}
      action="Отправить"
      done="Рассылка отправляется"
      submit={(body) => api.sendCampaign({ headers: { 'idempotency-key': key }, body })}
    >
      <TextField name="title" label="Заголовок" data-autofocus />
      <LongTextField name="body" label="Текст" />
      <LinkFields />
      <Preview />
      <AudienceFields />
    </FormDrawer>
  );
}
