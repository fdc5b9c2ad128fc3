import { CODE_ALPHABET, HOUR, INVITE_CODE_LENGTH, later, Refusal } from '@lukoshko/core';
import { randomInt } from 'node:crypto';
import { add, byId, page, remove } from './records';

export function family(state) {
  const { profile, card } = state;
  const me = { profileId: profile.id, name: profile.name, role: 'owner', joinedAt: new Date() };
  const own = {
    id: profile.familyId,
    ownerId: profile.id,
    cardId: card.id,
    cardNumber: card.number,
    purchases: 0,
    members: [me],
    invite: null,
  };
  // `inviting` holds other families by their invite codes.
  Object.assign(state, { family: own, inviting: {}, wishes: [], reviews: [], giftCards: [], deleted: false });

  function invitedTo(code) {
    if (code === state.family.invite?.code) throw new Refusal('already_member');
    if (!state.inviting[code]) throw new Refusal('invite_unknown');
    return state.inviting[code];
  }
  const promise = (id, taken) =>
    Object.assign(byId(state.wishes, id), {
      status: taken ? 'taken' : 'open',
      takenByMe: taken,
      takenByName: taken ? profile.name : null,
    });

  return {
    getFamily: () => state.family,
    createInvite() {
      const code = Array.from(
        { length: INVITE_CODE_LENGTH },
        () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
      ).join('');
      return (state.family.invite = { code, expiresAt: later(new Date(), 48 * HOUR) });
    },
    previewJoin({ body }) {
      const { members } = invitedTo(body.code);
      return { ...card, ownerName: members[0].name, memberCount: members.length };
    },
    joinFamily({ body }) {
      const joined = invitedTo(body.code);
      return (state.family = { ...joined, members: [...joined.members, { ...me, role: 'relative' }] });
    },
    removeMember({ params: { profileId } }) {
      state.family =
        profileId === profile.id
          ? own
          : { ...state.family, members: state.family.members.filter((member) => member.profileId !== profileId) };
    },

    listGiftCards: () => page(state.giftCards),

    listWishes: ({ query }) => page(state.wishes.filter(({ childId }) => !query.childId || childId === query.childId)),
    addWish({ body }) {
      const variant = byId(
        state.products.flatMap((product) => product.variants),
        body.variantId,
      );
      const { productId, attributes, price } = variant;
      const about = {
        title: byId(state.products, productId).title,
        childName: byId(state.children, body.childId).name,
      };
      return promise(
        add(state.wishes, {
          ...body,
          ...about,
          productId,
          attributes,
          price,
          photo: null,
          inStock: true,
          canRemove: true,
        }).id,
        false,
      );
    },
    removeWish: ({ params }) => remove(state.wishes, params.id),
    takeWish: ({ params }) => promise(params.id, true),
    releaseWish: ({ params }) => promise(params.id, false),

    addReview: ({ body }) =>
      add(state.reviews, {
        ...body,
        authorName: profile.name,
        profileId: profile.id,
        status: 'pending',
        bonusGranted: false,
        createdAt: new Date(),
      }),
    updateReview: ({ params, body }) => Object.assign(byId(state.reviews, params.id), body, { status: 'pending' }),
    listReviews: ({ query }) =>
      page(state.reviews.filter(({ productId, status }) => productId === query.productId && status === 'approved')),
    listOwnReviews: ({ query }) =>
      page(state.reviews.filter(({ orderId }) => !query.orderId || orderId === query.orderId)),

    previewDeletion: () => ({
      ...{
        cardFate: 'closes',
        heirName: null,
        bonusesLost: card.balance + card.pending,
        debt: 0,
        ordersOnTheWay: 0,
        giftCardBalance: 0,
      },
      ordersToCancel: state.orders.filter(({ status }) => status === 'placed').length,
      children: state.children.map(({ name }) => name),
    }),
    deleteMe: () => (state.deleted = true),
  };
}
