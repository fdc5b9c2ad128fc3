import { formatBonuses, formatMoney, messageOf, SPEND_PERCENT } from '@lukoshko/core';
import type { Receipt } from '@lukoshko/core/staff';
import { Alert, Button, Grid, Kbd, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { IconBarcode } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { MoneyField, NumberField, TextField } from '../../kit/fields';
import { Tally } from '../../kit/Tally';
import { paymentParts } from '../orders/payment-parts';
import { STOP, stepOnEnter } from './keyboard';
import { KeyFields } from './KeyFields';
import { ScannedCard } from './ScannedCard';
import { useSale, type SaleDraft } from './useSale';

const FIELD = { size: 'md', autoComplete: 'off', ...STOP };

function SaleFields({ sale }: { sale: SaleDraft }): ReactNode {
  const { form, values, card, giftBalance, pricing } = sale;
  const { maxBonus } = pricing;
  // Stays a stop while the card loads, so that a quick cashier's keys land in the same fields every time.
  const maySpend = card.isLoading || maxBonus > 0 || Boolean(values.bonusSpent);
  return (
    <Stack gap="sm">
      <div onBlur={() => form.trigger('cardNumber')}>
        <TextField
          {...FIELD}
          name="cardNumber"
          label="Карта покупателя"
          placeholder="Отсканируйте штрихкод"
          inputMode="numeric"
          leftSection={<IconBarcode size={22} />}
        />
      </div>
      <MoneyField {...FIELD} name="sum" label="Сумма чека" />
      <SimpleGrid cols={2} spacing="xs">
        <NumberField
          {...FIELD}
          name="bonusSpent"
          label="Списать бонусы"
          description={card.data && values.sum ? `Можно ${formatBonuses(maxBonus)}` : `До ${SPEND_PERCENT}% чека`}
          disabled={!maySpend}
          allowNegative={false}
          rightSectionWidth={56}
          rightSection={
            maxBonus > 0 && (
              <Button
                size="compact-sm"
                variant="light"
                onClick={() => {
                  form.setValue('bonusSpent', maxBonus, { shouldValidate: true });
                  form.setFocus('code');
                }}
              >
                Все
              </Button>
            )
          }
        />
        <TextField
          {...FIELD}
          name="code"
          label="Код покупателя"
          description="Из приложения или СМС"
          inputMode="numeric"
          disabled={!values.bonusSpent}
        />
      </SimpleGrid>
      <div onBlur={sale.checkGiftCard}>
        <TextField
          {...FIELD}
          name="giftCardCode"
          label="Подарочная карта"
          placeholder="Код, если есть"
          // An accepted code is money, so it doesn't stay on the screen.
          styles={{ input: { WebkitTextSecurity: giftBalance.isSuccess ? 'disc' : 'none' } }}
          rightSectionWidth={110}
          rightSection={
            giftBalance.isSuccess && (
              <Text size="sm" fw={700} c="gift">
                {formatMoney(giftBalance.data)}
              </Text>
            )
          }
        />
        {giftBalance.error && !form.formState.errors.giftCardCode && (
          <Text size="sm" c="error" mt={4} role="alert">
            {messageOf(giftBalance.error)}
          </Text>
        )}
      </div>
      <TextField
        name="orderNumber"
        label="Номер заказа из приложения"
        description="Если этим чеком платят за заказ: бонусы за него уже учтены"
        inputMode="numeric"
        autoComplete="off"
      />
      <KeyFields />
    </Stack>
  );
}

interface Props {
  storeId: string;
  /** The receipt before this one, shown until the next customer steps up. */
  last: Receipt | undefined;
  onSold(receipt: Receipt): void;
}

export function SaleForm({ storeId, last, onSold }: Props): ReactNode {
  const sale = useSale(storeId, onSold);
  const { cardNumber, sum } = sale.values;
  const done = cardNumber || sum ? undefined : last;
  const sums = done ? { ...done, subtotal: done.sum } : sale.pricing;
  return (
    <FormProvider {...sale.form}>
      <form noValidate onSubmit={sale.commit} onKeyDown={stepOnEnter}>
        <Grid maw={1040}>
          <Grid.Col span={{ base: 12, sm: 7 }}>
            <Paper p="md">
              <SaleFields sale={sale} />
              {sale.fault && (
                <Alert color="error" mt="sm">
                  {sale.fault}
                </Alert>
              )}
              <Button {...STOP} type="submit" size="lg" fullWidth mt="md" loading={sale.committing}>
                Провести чек
              </Button>
              <Text size="xs" c="dimmed" ta="center" mt="xs">
                <Kbd>Enter</Kbd> — дальше, <Kbd>Ctrl</Kbd> + <Kbd>Enter</Kbd> — провести сразу
              </Text>
            </Paper>
          </Grid.Col>
          <Grid.Col span={{ base: 12, sm: 5 }}>
            <Stack>
              <Tally
                tone="primary"
                icon={done ? 'done' : 'cart'}
                label={done ? `Чек № ${done.number} проведён. К оплате` : 'К оплате'}
                figure={formatMoney(sums.total)}
                parts={paymentParts(sums)}
              />
              <ScannedCard card={sale.card} onCodeSent={() => sale.form.setFocus('code')} />
            </Stack>
          </Grid.Col>
        </Grid>
      </form>
    </FormProvider>
  );
}
