import type { IconName } from '@lukoshko/core';
import type { ImportRun } from '@lukoshko/core/staff';
import { Button, Group, Paper, Progress, Radio, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/connection';
import { Art } from '../../kit/Art';

function Step({
  icon,
  title,
  text,
  children,
}: {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Paper p="md">
      <Group wrap="nowrap" align="flex-start">
        <Art name={icon} size={48} />
        <Stack gap="sm" flex={1}>
          <div role="status">
            <Title order={2} size="h4">
              {title}
            </Title>
            <Text size="sm" c="dimmed">
              {text}
            </Text>
          </div>
          {children}
        </Stack>
      </Group>
    </Paper>
  );
}

/** Where an import stands, and what the manager can do about it. */
export function NextStep({ run }: { run: ImportRun }): ReactNode {
  const params = { id: run.id };
  const [priceType, setPriceType] = useState<string | null>(null);
  const preview = useMutation({ mutationFn: () => api.previewImport({ params, body: { priceType } }) });
  const apply = useMutation({ mutationFn: () => api.applyImport({ params }) });
  const cancel = useMutation({ mutationFn: () => api.cancelImport({ params }) });
  const cancelButton = (
    <Button variant="default" loading={cancel.isPending} onClick={() => cancel.mutate()}>
      Отменить
    </Button>
  );

  switch (run.status) {
    case 'checking':
    case 'applying':
      return (
        <Step
          icon="cart"
          title={`${run.status === 'checking' ? 'Проверяем файлы' : 'Загружаем товары'}: ${run.percent}%`}
          text="Страницу можно закрыть: работа продолжится, а итог будет в истории."
        >
          <Progress value={run.percent} size="lg" animated aria-label="Ход загрузки" />
        </Step>
      );
    case 'needs_price_type':
      return (
        <Step
          icon="tag"
          title="По какой цене продавать?"
          text="Среди цен может быть закупочная, поэтому выбор за вами."
        >
          <Radio.Group label="Тип цен" value={priceType} onChange={setPriceType}>
            <Stack gap="xs" mt="xs">
              {run.priceTypes.map((title) => (
                <Radio key={title} value={title} label={title} />
              ))}
            </Stack>
          </Radio.Group>
          <Group>
            <Button disabled={priceType === null} loading={preview.isPending} onClick={() => preview.mutate()}>
              Продолжить
            </Button>
            {cancelButton}
          </Group>
        </Step>
      );
    case 'ready':
      return (
        <Step
          icon="search"
          title="Вот что мы нашли"
          text="В каталоге пока ничего не изменилось. Проверьте цифры и подтвердите."
        >
          <Group>
            <Button loading={apply.isPending} onClick={() => apply.mutate()}>
              Загрузить в каталог
            </Button>
            {cancelButton}
          </Group>
        </Step>
      );
    case 'done':
      return run.report?.added || run.report?.changed ? (
        <Step icon="done" title="Товары загружены" text="Покупатели уже видят изменения." />
      ) : (
        <Step icon="done" title="Товары не изменились" text="Ничего нового о товарах в файлах не нашлось." />
      );
    case 'refused':
      return <Step icon="question" title="Не получилось загрузить" text={run.failure ?? ''} />;
    case 'draft':
      return <Step icon="question" title="Файлы дошли не все" text="Если отправка прервалась, выберите их ещё раз." />;
    case 'cancelled':
      return <Step icon="parcel" title="Загрузка отменена" text="В каталоге ничего не изменилось." />;
  }
}
