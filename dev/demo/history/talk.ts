import type { IconName } from '@lukoshko/core';
import { found } from '@lukoshko/server/db/errors';
import { shopperNamed, type Stage } from './stage';
import type { Story } from './timeline';

interface Room {
  title: string;
  about: string;
  icon: IconName;
  ageMinMonths?: number;
  ageMaxMonths?: number;
  talk: [name: string, text: string, ...reportedBy: string[]][];
}

// prettier-ignore
const ROOMS: Room[] = [
  { title: 'Первый год', about: 'Сон, зубы и первые шаги', icon: 'baby', ageMinMonths: 0, ageMaxMonths: 11, talk: [
    ['Алия', 'У кого в девять месяцев испортился сон? Амир встаёт в кроватке и не знает, как лечь обратно.'],
    ['Ксения', 'Было то же самое! Днём учились садиться из положения стоя, и за неделю всё прошло.'],
    ['Анна', 'Нам помог один и тот же порядок: ванна, книжка, ночник. Маша теперь зевает уже на книжке.'],
    ['Дарья', 'А спальным мешком кто-нибудь пользуется? Лёва всё время раскрывается.'],
    ['Полина', 'Мы с четырёх месяцев, очень довольны. Только берите по росту, не на вырост.'],
    ['Алия', 'Спасибо вам! Уже легче от того, что мы не одни такие.'],
  ] },
  { title: 'От года до трёх', about: 'Первые слова, горшок и «я сам»', icon: 'bear', ageMinMonths: 12, ageMaxMonths: 35, talk: [
    ['Наталья', 'Федя на всё отвечает «нет». Даже на печенье, а потом плачет, что не дали.'],
    ['Гульнара', 'Предлагайте выбор из двух: синяя шапка или красная? У нас работает почти всегда.'],
    ['Вера', 'Записываю на будущее. Асе только исполнился год.'],
  ] },
  { title: 'Детский сад', about: 'Утренники, кружки и дружба', icon: 'paints', ageMinMonths: 36, ageMaxMonths: 83, talk: [
    ['Анна', 'Тёме скоро пять. Чем занять шестерых детей дома, чтобы дом уцелел?'],
    ['Ирина', 'Поиск клада по картинкам-подсказкам! Нам хватило на сорок минут.'],
    ['Денис', 'Мы заморозили фигурки динозавров во льду и устроили раскопки. Полный восторг.'],
    ['Екатерина', 'И пусть сами украсят печенье. Это и занятие, и угощение.'],
  ] },
  { title: 'Школьники', about: 'Уроки, секции и карманные деньги', icon: 'satchel', ageMinMonths: 84, ageMaxMonths: 216, talk: [
    ['Светлана', 'Как вы приучали собирать рюкзак? Егор третий раз забыл сменку.'],
    ['Татьяна', 'Повесили список на дверь и собираем с вечера. Через месяц он стал не нужен.'],
    ['Лейсан', 'А мы просто оставляем сменку в школе до пятницы.'],
  ] },
  { title: 'Прикорм и рецепты', about: 'Что приготовить, чтобы съели', icon: 'bottle', talk: [
    ['Дарья', 'Брокколи оказалась везде, кроме ребёнка. Сколько раз вы предлагали?'],
    ['Полина', 'Раз десять, не меньше. Теперь это любимый овощ.'],
    ['Наталья', 'Для тех, кто постарше: банан, яйцо и две ложки овсянки. Получаются оладьи без сахара.'],
  ] },
  { title: 'Прогулки и поездки', about: 'Куда сходить и что взять с собой', icon: 'pram', talk: [
    ['Тимур', 'Впервые летим с малышкой. Коляску правда можно довезти до трапа?'],
    ['Ксения', 'Обычно да, попросите бирку на регистрации. И возьмите запасную одежду, себе тоже.'],
    ['Павел', 'Продаю путёвки со скидкой, только сегодня! Пишите, расскажу подробности.', 'Ксения', 'Юлия'],
    ['Юлия', 'На взлёте и посадке покормите, тогда ушки не заложит.'],
  ] },
];

/** The parent and the employee speak in turn, the parent first. With a child it is a doctor's room. */
// prettier-ignore
const CONVERSATIONS: { parent: string; child?: string; daysAgo?: number; lines: string[] }[] = [
  { parent: 'Анна', daysAgo: 10, lines: ['Здравствуйте! Вчера отменила заказ: кажется, ошиблась с размером джинсов. Какой брать на рост 107?', 'Здравствуйте, Анна! Берите 110: пояс на резинке, поэтому сидеть будут хорошо, и останется небольшой запас.', 'Спасибо, так и сделаю!', 'Рады помочь! Если не подойдут, напишите нам, и мы оформим возврат.'] },
  { parent: 'Анна', child: 'Маша', lines: ['Здравствуйте! После новой каши покраснели щёки. Что делать?', 'Здравствуйте! Когда это началось? Есть ли отёк, рвота или сыпь на теле?', 'Вчера вечером. Больше ничего нет, весёлая. Каша была молочная.', 'Пока не давайте эту кашу и других новых продуктов. Раз уже была сыпь после творога, покажитесь своему педиатру в ближайшие дни. Если появится отёк или станет трудно дышать, сразу звоните 103.'] },
  { parent: 'Денис', daysAgo: 3, lines: ['Добрый день. Почему не получается потратить бонусы за последний заказ?', 'Добрый день! Они станут доступны через 14 дней после получения заказа. Точная дата видна на вкладке «Карта».'] },
  { parent: 'Гульнара', lines: ['Здравствуйте! Заказ уже готов, но мы приболели. Сколько он будет ждать в магазине?'] },
  { parent: 'Ксения', lines: ['Можно попросить курьера позвонить за полчаса? Мы будем гулять во дворе.'] },
  { parent: 'Дарья', child: 'Лёва', lines: ['Здравствуйте! Режется первый зуб, сын плохо спит и всё грызёт. Температуры нет. Как ему помочь?'] },
];

async function* community(stage: Stage, { talk, ...room }: Room, place: number): Story {
  const { id } = await stage.staff.manager.createCommunityRoom({ body: room });
  yield place === 0 ? stage.minutesAgo(75) : stage.at(1 + (place % 2), 21 - place);
  for (const [name, text, ...reportedBy] of talk) {
    const messageId = await shopperNamed(stage, name).say(id, text);
    yield stage.inMinutes(3 + (text.length % 7));
    for (const reader of reportedBy) await shopperNamed(stage, reader).reportMessage({ params: { id: messageId } });
  }
}

async function* conversation(
  stage: Stage,
  { parent: name, child, daysAgo, lines }: (typeof CONVERSATIONS)[number],
  place: number,
): Story {
  yield daysAgo ? stage.at(daysAgo, 10.2) : stage.minutesAgo(lines.length * 5 + place * 3);
  const parent = shopperNamed(stage, name);
  const employee = child ? stage.staff.doctor : stage.staff.support;
  const named = (await parent.listChildren()).items.filter((each) => each.name === child);
  const { id } = await parent.openRoom({
    body: child ? { kind: 'doctor', childId: found(named).id } : { kind: 'support' },
  });
  for (const [turn, text] of lines.entries()) {
    await (turn % 2 === 0 ? parent : employee).say(id, text);
    yield stage.inMinutes(4);
  }
  if (!daysAgo) return;
  await parent.markRoomRead({ params: { id }, body: { seq: lines.length } });
  await employee.closeConversation({ params: { id } });
}

export function chats(stage: Stage): Story[] {
  return [
    ...ROOMS.map((room, place) => community(stage, room, place)),
    ...CONVERSATIONS.map((each, place) => conversation(stage, each, place)),
  ];
}
