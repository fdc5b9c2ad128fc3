import {
  AGE_BANDS,
  counted,
  formatBonuses,
  formatGoods,
  formatMoney,
  ONLINE,
  ORDER_STATUS_TITLES,
  STAFF_ROLE_TITLES,
} from '@lukoshko/core';
import { KEY_ROLE_TITLES, NOWHERE, type AuditAction, type AuditEntry } from '@lukoshko/core/staff';
import { formatDate, formatMoment } from '../../kit/formats';
import { nameFields } from '../products/field-titles';

type Details = AuditEntry['details'];
type Value = Details[string] | undefined;

const pick = (titles: Record<string, string>, value: Value): string | undefined => titles[String(value)];
const money = (value: Value): string => formatMoney(Number(value));
const bonuses = (value: Value): string => formatBonuses(Math.abs(Number(value)));
const date = (value: Value): string => formatDate(String(value));
const price = (value: Value): string => (value ? money(value) : 'без цены');

/** The phrases for each action's details. An empty one is left out, and a new action without any doesn't compile. */
const PHRASES: Record<AuditAction, (details: Details) => Value[]> = {
  order_status: ({ status }) => [`новый статус: «${pick(ORDER_STATUS_TITLES, status)}»`],
  order_short_pick: (details) => [`к оплате меньше на ${money(details.total)}`, ...givenBack(details)],
  order_return: (details) => [`возвращено ${money(details.total)}`, ...givenBack(details)],
  receipt: ({ sum, bonusSpent, giftCardUsed, earned }) => [
    `на ${money(sum)}`,
    bonusSpent && `списали ${bonuses(bonusSpent)}`,
    giftCardUsed && `подарочной картой ${money(giftCardUsed)}`,
    earned && `начислили ${bonuses(earned)}`,
  ],
  receipt_return: (details) => [`на ${money(details.sum)}`, ...givenBack(details)],
  bonus_adjustment: ({ amount }) => [`${Number(amount) > 0 ? 'начислили' : 'списали'} ${bonuses(amount)}`],
  gift_card_block: ({ blocked, balance }) => [
    blocked ? 'заблокирована' : 'разблокирована',
    `остаток ${money(balance)}`,
  ],
  review_verdict: ({ status }) => [status === 'approved' ? 'опубликован' : 'отклонён'],
  message_verdict: ({ verdict }) => [verdict === 'restored' ? 'сообщение оставлено' : 'сообщение удалено'],
  mute: ({ days }) => [days ? `на ${counted(Number(days), ['день', 'дня', 'дней'])}` : 'запрет снят'],
  health_notes_read: () => ['врач открыл карточку ребёнка в чате'],
  promo_code_change: ({ change, percentOff, amountOff, minSubtotal, validTo, perUserLimit }) => [
    pick({ created: 'создан', updated: 'изменён', deleted: 'удалён' }, change),
    `скидка ${percentOff ? `${percentOff}%` : money(amountOff)}`,
    minSubtotal && `на товары от ${money(minSubtotal)}`,
    `по ${date(validTo)}`,
    `${counted(Number(perUserLimit), ['заказ', 'заказа', 'заказов'])} на покупателя`,
  ],
  deal_change: ({ change, endsAt }) => [
    pick({ created: 'создана', updated: 'изменена', deleted: 'удалена' }, change),
    endsAt && `до ${formatMoment(String(endsAt))}`,
  ],
  product_change: ({ change, fields, products, sku, ...prices }) => [
    pick({ created: 'добавлен', deleted: 'удалён', handed_back: 'снова обновляется из загрузки' }, change),
    fields && `изменено: ${nameFields(String(fields).split(','))}`,
    products && formatGoods(Number(products)),
    'price' in prices && `цена: ${price(prices.priceBefore)} → ${price(prices.price)}`,
    sku && `арт. ${sku}`,
  ],
  stock_change: ({ onHandBefore, onHand, sku }) => [`${onHandBefore} → ${onHand} шт.`, sku && `арт. ${sku}`],
  store_change: ({ change, closed }) => [change === 'created' ? 'добавлен' : 'изменён', closed ? 'закрыт' : 'открыт'],
  import(details) {
    const { pictureHost, allowed, warehouse, location, hiddenVariants, products, added, changed, skipped } = details;
    if (pictureHost) return [`фото с сайта ${pictureHost} ${allowed ? 'разрешены' : 'запрещены'}`];
    if (warehouse) return [`склад «${warehouse}» ${location === NOWHERE ? 'снят с продажи' : 'привязан'}`];
    if (hiddenVariants !== undefined) return [`скрыто вариантов, которых нет в файле: ${hiddenVariants}`];
    return [formatGoods(Number(products)), `новых: ${added}`, `изменённых: ${changed}`, `пропущено строк: ${skipped}`];
  },
  campaign: ({ ageBand }) => [
    `возраст детей: ${AGE_BANDS.find(({ id }) => id === ageBand)?.title.toLowerCase() ?? 'любой'}`,
  ],
  orders_export: ({ from, to }) => [`с ${date(from)} по ${date(to)}`],
  staff_change: ({ change, role, disabled }) => [
    change === 'created' && 'приглашение',
    pick(STAFF_ROLE_TITLES, role)?.toLowerCase(),
    disabled ? 'доступ отключён' : 'доступ открыт',
  ],
  key_change: ({ change, role }) => [change === 'created' ? 'создан' : 'отозван', pick(KEY_ROLE_TITLES, role)],
};

function givenBack({ bonusSpent, giftCardUsed, status }: Details): Value[] {
  return [
    bonusSpent && `вернули ${bonuses(bonusSpent)}`,
    giftCardUsed && `на подарочную карту ${money(giftCardUsed)}`,
    status === 'cancelled' && 'заказ отменён',
  ];
}

/** An entry's details as one line of plain Russian. */
export function describeDeed({ action, details, store }: AuditEntry): string {
  const place = details.location === ONLINE ? 'склад доставки' : store;
  const line = [...PHRASES[action as AuditAction](details), place].filter(Boolean).join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}
