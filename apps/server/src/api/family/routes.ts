import { familyRoutes } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { createInvite } from './invites';
import { joinFamily, previewJoin } from './joining';
import { removeMember } from './leaving';
import { familySeenBy } from './queries';

export const familyDomain: Domain = {
  endpoints: serve(familyRoutes, {
    getFamily: (shop, { caller }) => familySeenBy(shop, shop.db, caller.id),
    createInvite: (shop, { caller }) => createInvite(shop, caller.id),
    previewJoin: (shop, { caller, body }) => previewJoin(shop, caller.id, body.code),
    joinFamily: (shop, { caller, body }) => joinFamily(shop, caller.id, body.code),
    removeMember: (shop, { caller, params }) => removeMember(shop, caller.id, params.profileId),
  }),
};
