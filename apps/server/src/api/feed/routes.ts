import { feedRoutes, fitsAge, nextBirthday, type Child, type Feed } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import { found } from '../../db/errors';
import { serve, type Domain } from '../../http/domain';
import type { Shop } from '../../shop';
import { childrenSeenBy } from '../children/queries';
import { isPublished, isRunning } from '../content/queries';
import { popularTiles } from '../listing/queries';
import { wishesSeenBy } from '../wishes/queries';

const SHOWN = { deals: 10, news: 5, wishes: 10 };
const BIRTHDAY_NOTICE_DAYS = 30;

async function dealsAndNews({ db, clock }: Shop, child: Child | undefined): Promise<Pick<Feed, 'deals' | 'news'>> {
  const now = clock.now();
  const { deals, news } = found(
    await rows<Pick<Feed, 'deals' | 'news'>>(
      db,
      sql`select to_json(array(
                   select json_build_object('id', id, 'title', title, 'subtitle', subtitle, 'image', image, 'endsAt', ends_at,
                                            'ageMinMonths', age_min_months, 'ageMaxMonths', age_max_months)
                   from deals where ${isRunning(now)} order by ends_at, id)) as deals,
                 to_json(array(
                   select json_build_object('id', id, 'title', title, 'image', image, 'publishedAt', published_at)
                   from news where ${isPublished(now)} order by published_at desc, id limit ${SHOWN.news})) as news`,
    ),
  );
  return { deals: deals.filter((deal) => !child || fitsAge(deal, child.ageMonths)).slice(0, SHOWN.deals), news };
}

async function giftIdeas(
  shop: Shop,
  profileId: string | undefined,
  children: Child[],
): Promise<Pick<Feed, 'wishes' | 'birthdays'>> {
  const ofRelatives = new Set(children.filter(({ createdBy }) => createdBy !== profileId).map(({ id }) => id));
  const wishes = profileId && ofRelatives.size > 0 ? await wishesSeenBy(shop, profileId) : [];
  return {
    wishes: wishes
      .filter(
        ({ childId, status, takenByMe }) =>
          ofRelatives.has(childId) && (status === 'open' || (status === 'taken' && takenByMe)),
      )
      .slice(0, SHOWN.wishes),
    birthdays: children
      .map(({ id, name, birthDate }) => ({ childId: id, name, ...nextBirthday(birthDate, shop.today()) }))
      .filter(({ childId, inDays }) => ofRelatives.has(childId) && inDays <= BIRTHDAY_NOTICE_DAYS),
  };
}

export const feedDomain: Domain = {
  endpoints: serve(feedRoutes, {
    async getFeed(shop, { caller, query: { childId, ...paging } }) {
      const children = caller ? await childrenSeenBy(shop, shop.db, caller.id) : [];
      const child = childId ? found(children.filter(({ id }) => id === childId)) : children[0];
      const page = {
        ...(await popularTiles(shop, { ...paging, ageMonths: child?.ageMonths })),
        childId: child?.id ?? null,
      };
      if (paging.cursor) return { ...page, children: [], deals: [], news: [], wishes: [], birthdays: [] };
      return {
        ...page,
        children,
        ...(await dealsAndNews(shop, child)),
        ...(await giftIdeas(shop, caller?.id, children)),
      };
    },
  }),
};
