export const NOTICE_KINDS = ['order', 'chat', 'bonus', 'family', 'gift_card', 'promo'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const noticeRoutes = {};
