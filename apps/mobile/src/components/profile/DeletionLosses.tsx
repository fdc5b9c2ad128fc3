import { formatBonuses, formatMoney, type DeletionPreview } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../common';

function cardFate({ cardFate: fate, heirName, bonusesLost }: DeletionPreview): { title: string; caption?: string } {
  if (fate === 'closes')
    return {
      title: 'Карта закроется',
      caption: bonusesLost > 0 ? `Вы потеряете ${formatBonuses(bonusesLost)}` : undefined,
    };
  return {
    title: 'Карта и бонусы останутся у семьи',
    caption: fate === 'passes' ? `Владельцем станет ${heirName || 'самый давний участник'}` : undefined,
  };
}

export function DeletionLosses({ preview }: { preview: DeletionPreview }): ReactNode {
  const { children, ordersToCancel, ordersOnTheWay, giftCardBalance, debt } = preview;
  return (
    <RowGroup>
      <Row
        glyph="person"
        tone="error"
        title="Сотрём профиль, адреса и чаты"
        caption="Отзывы останутся без вашего имени"
      />
      {children.length > 0 && (
        <Row glyph="child-care" tone="error" title="Удалим записи о детях" caption={children.join(', ')} />
      )}
      <Row glyph="credit-card" tone="bonus" {...cardFate(preview)} />
      {debt > 0 && (
        <Row
          glyph="undo"
          tone="bonus"
          title={`Долг за возврат: ${formatBonuses(debt)}`}
          caption="Перейдёт на новую карту с этим телефоном"
        />
      )}
      {ordersToCancel > 0 && <Row glyph="cancel" tone="neutral" title={`Отменим заказы: ${ordersToCancel}`} />}
      {ordersOnTheWay > 0 && (
        <Row
          glyph="local-shipping"
          tone="info"
          title={`Доставим собранные заказы: ${ordersOnTheWay}`}
          caption="Контакты в них сотрём после выдачи"
        />
      )}
      {giftCardBalance > 0 && (
        <Row
          glyph="card-giftcard"
          tone="gift"
          title={`На подарочных картах ${formatMoney(giftCardBalance)}`}
          caption="Запишите коды: они продолжат работать"
        />
      )}
    </RowGroup>
  );
}
