import { formatSigned, type BonusKind, type BonusTxn } from '@lukoshko/core';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { formatDay } from '@/utils/dates';
import { Row, Txt, type GlyphName } from '../common';

const KINDS: Record<BonusKind, { what: string; glyph: GlyphName; tone: Tone }> = {
  order_earn: { what: 'Покупка', glyph: 'shopping-bag', tone: 'primary' },
  order_spend: { what: 'Оплата бонусами', glyph: 'payments', tone: 'family' },
  review: { what: 'Отзыв', glyph: 'rate-review', tone: 'info' },
  promo: { what: 'Подарок от магазина', glyph: 'card-giftcard', tone: 'gift' },
  expire: { what: 'Закрытие карты', glyph: 'block', tone: 'neutral' },
  reversal: { what: 'Отмена или возврат', glyph: 'undo', tone: 'neutral' },
  transfer: { what: 'Перенос с прежней карты', glyph: 'group-add', tone: 'family' },
  adjustment: { what: 'Поправка от поддержки', glyph: 'support-agent', tone: 'gift' },
};

function waiting({ amount, pending, availableAt }: BonusTxn): string | null {
  if (!pending || amount < 0) return null;
  return availableAt ? `Придут ${formatDay(availableAt)}` : 'Придут через 14 дней после получения';
}

/** One line of the statement: what happened, who did it and where, and when its bonuses arrive. */
export function StatementRow({ entry }: { entry: BonusTxn }): ReactNode {
  const { what, glyph, tone } = KINDS[entry.kind];
  const who = entry.mine ? 'Вы' : entry.memberName;
  const where = entry.storeTitle ?? (entry.orderNumber && `заказ\u00a0№\u00a0${entry.orderNumber}`);
  const wait = waiting(entry);
  const settledTone = entry.amount > 0 ? 'primary' : undefined;
  return (
    <Row
      glyph={wait ? 'schedule' : glyph}
      tone={wait ? 'bonus' : tone}
      title={who ? `${who} · ${what.toLowerCase()}` : what}
      caption={[formatDay(entry.createdAt), where, entry.note].filter(Boolean).join(' · ')}
      below={
        wait && (
          <Txt kind="caption" tone="bonus" className="-mt-1 shrink">
            {wait}
          </Txt>
        )
      }
      trailing={
        <Txt kind="strong" tone={entry.pending ? 'bonus' : settledTone}>
          {formatSigned(entry.amount)}
        </Txt>
      }
    />
  );
}
