import type { Domain } from '../http/domain';
import { accountDomain } from './account/routes';
import { addressesDomain } from './addresses/routes';
import { authDomain } from './auth/routes';
import { campaignsDomain } from './campaigns/routes';
import { cardDomain } from './card/routes';
import { cartDomain } from './cart/routes';
import { catalogueDomain } from './catalogue/routes';
import { chatDomain } from './chat/routes';
import { childrenDomain } from './children/routes';
import { contentDomain } from './content/routes';
import { customersDomain } from './customers/routes';
import { dashboardDomain } from './dashboard/routes';
import { editorsDomain } from './editors/routes';
import { familyDomain } from './family/routes';
import { favouritesDomain } from './favourites/routes';
import { feedDomain } from './feed/routes';
import { giftCardsDomain } from './gift-cards/routes';
import { healthDomain } from './health/routes';
import { importsDomain } from './imports/routes';
import { listingDomain } from './listing/routes';
import { noticesDomain } from './notices/routes';
import { orderDeskDomain } from './order-desk/routes';
import { ordersDomain } from './orders/routes';
import { profileDomain } from './profile/routes';
import { promoDomain } from './promo/routes';
import { reviewsDomain } from './reviews/routes';
import { searchDomain } from './search/routes';
import { storesDomain } from './stores/routes';
import { teamDomain } from './team/routes';
import { tillDomain } from './till/routes';
import { wishesDomain } from './wishes/routes';

export const domains: Domain[] = [
  accountDomain,
  addressesDomain,
  authDomain,
  campaignsDomain,
  cardDomain,
  cartDomain,
  catalogueDomain,
  chatDomain,
  childrenDomain,
  contentDomain,
  customersDomain,
  dashboardDomain,
  editorsDomain,
  familyDomain,
  favouritesDomain,
  feedDomain,
  giftCardsDomain,
  healthDomain,
  importsDomain,
  listingDomain,
  noticesDomain,
  orderDeskDomain,
  ordersDomain,
  profileDomain,
  promoDomain,
  reviewsDomain,
  searchDomain,
  storesDomain,
  teamDomain,
  tillDomain,
  wishesDomain,
];
