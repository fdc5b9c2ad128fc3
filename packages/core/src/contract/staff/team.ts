export const AUDIT_ACTIONS = {
  order_status: 'Смена статуса заказа',
  order_short_pick: 'Недовложение в заказе',
  order_return: 'Возврат по заказу',
  receipt: 'Чек на кассе',
  receipt_return: 'Возврат на кассе',
  bonus_adjustment: 'Корректировка бонусов',
  gift_card_block: 'Блокировка подарочной карты',
  review_verdict: 'Решение по отзыву',
  message_verdict: 'Решение по жалобе',
  mute: 'Запрет писать в сообществе',
  health_notes_read: 'Чтение заметок о здоровье',
  promo_code_change: 'Изменение промокода',
  deal_change: 'Изменение акции',
  product_change: 'Изменение товара',
  stock_change: 'Изменение остатка',
  import: 'Загрузка товаров',
  campaign: 'Рассылка',
  orders_export: 'Выгрузка заказов',
  staff_change: 'Изменение сотрудника',
  key_change: 'Изменение ключа',
};
export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const teamRoutes = {};
