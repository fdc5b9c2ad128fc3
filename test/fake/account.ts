import { ageInMonths, birthDateFault, later, MINUTE, Refusal, utcDate, withCheckDigit } from '@lukoshko/core';
import { randomInt, randomUUID } from 'node:crypto';
import { add, byId, page, remove } from './records';

export function account(state) {
  const profile = {
    id: randomUUID(),
    familyId: randomUUID(),
    phone: '+79001234567',
    name: 'Анна',
    defaultAddressId: null,
    pushOrders: true,
    pushPromo: false,
    createdAt: new Date(),
  };
  const card = {
    id: randomUUID(),
    number: withCheckDigit('299000000001'),
    balance: 0,
    pending: 0,
    nextArrival: null,
    memberCount: 1,
  };
  Object.assign(state, { profile, card, statement: [], children: [], addresses: [], sentCode: null });

  function withAge(child) {
    const fault = birthDateFault(child.birthDate, new Date());
    if (fault) throw new Refusal(fault);
    return { ...child, ageMonths: ageInMonths(child.birthDate, utcDate(new Date())) };
  }
  const newChild = {
    familyId: profile.familyId,
    createdBy: profile.id,
    sex: 'unset',
    clothingSize: null,
    healthNotes: null,
  };

  return {
    checkHealth: () => ({ status: 'ok' }),
    requestCode() {
      state.sentCode = String(randomInt(100_000, 1_000_000));
      return { resendInSeconds: 60 };
    },
    verifyCode({ body }) {
      if (body.code !== state.sentCode) throw new Refusal('otp_wrong');
      return { accessToken: 'access', refreshToken: 'refresh', profile, isNew: !profile.name };
    },
    refreshSession: () => ({ accessToken: 'access', refreshToken: 'refresh' }),
    endSession: () => undefined,
    getMe: () => profile,
    updateMe: ({ body }) => Object.assign(profile, body),
    getCard: () => state.card,
    createSpendCode: () => ({ code: String(randomInt(100_000, 1_000_000)), expiresAt: later(new Date(), 5 * MINUTE) }),
    getCardHistory: () => page([...state.statement].reverse()),

    listChildren: () => page(state.children),
    addChild: ({ body }) => add(state.children, withAge({ ...newChild, ...body })),
    updateChild({ params, body }) {
      const child = byId(state.children, params.id);
      return Object.assign(child, withAge({ ...child, ...body }));
    },
    removeChild: ({ params }) => remove(state.children, params.id),

    listAddresses: () => page(state.addresses),
    addAddress({ body }) {
      const address = add(state.addresses, { profileId: profile.id, flat: null, comment: null, ...body });
      profile.defaultAddressId ??= address.id;
      return address;
    },
    updateAddress: ({ params, body }) => Object.assign(byId(state.addresses, params.id), body),
    removeAddress({ params }) {
      remove(state.addresses, params.id);
      if (profile.defaultAddressId === params.id) profile.defaultAddressId = state.addresses[0]?.id ?? null;
    },
  };
}
