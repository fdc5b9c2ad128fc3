import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useSignedIn } from '@/stores/session';
import { Row, RowGroup, Section, type GlyphName } from '../common';

interface Group {
  title: string;
  personal: boolean;
  links: { title: string; glyph: GlyphName; tone: Tone; href: string }[];
}

const GROUPS: Group[] = [
  {
    title: 'Покупки',
    personal: true,
    links: [
      { title: 'Заказы', glyph: 'inventory-2', tone: 'primary', href: '/orders' },
      { title: 'Избранное', glyph: 'favorite', tone: 'error', href: '/favourites' },
      { title: 'Адреса', glyph: 'home', tone: 'info', href: '/addresses' },
      { title: 'Подарочные карты', glyph: 'card-giftcard', tone: 'gift', href: '/gift-cards' },
    ],
  },
  {
    title: 'Близкие',
    personal: true,
    links: [
      { title: 'Дети', glyph: 'child-care', tone: 'bonus', href: '/children' },
      { title: 'Семья', glyph: 'group', tone: 'family', href: '/family' },
      { title: 'Списки желаний', glyph: 'auto-awesome', tone: 'gift', href: '/wishes' },
    ],
  },
  {
    title: 'Лукошко',
    personal: false,
    links: [
      { title: 'Магазины', glyph: 'storefront', tone: 'info', href: '/stores' },
      { title: 'Акции', glyph: 'local-offer', tone: 'bonus', href: '/deals' },
      { title: 'Новости', glyph: 'article', tone: 'primary', href: '/news' },
      { title: 'Вопросы и ответы', glyph: 'help', tone: 'family', href: '/faq' },
    ],
  },
  {
    title: 'Аккаунт',
    personal: true,
    links: [{ title: 'Настройки', glyph: 'settings', tone: 'neutral', href: '/settings' }],
  },
];

export function ProfileMenu(): ReactNode {
  const signedIn = useSignedIn();
  return GROUPS.filter((group) => signedIn || !group.personal).map(({ title, links }) => (
    <Section key={title} title={title}>
      <RowGroup>
        {links.map(({ href, ...link }) => (
          <Row key={href} {...link} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
    </Section>
  ));
}
