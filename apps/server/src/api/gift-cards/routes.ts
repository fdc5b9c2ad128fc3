import type { Domain } from '../../http/domain';
import { giftCardSms } from './issuing';

export const giftCardsDomain: Domain = { endpoints: [], jobs: [giftCardSms] };
