import { accountRoutes } from '@lukoshko/core';
import { serve, type Domain } from '../../http/domain';
import { eraseAccount } from './deletion';
import { previewDeletion } from './preview';

export const accountDomain: Domain = {
  endpoints: serve(accountRoutes, {
    previewDeletion: (shop, { caller }) => previewDeletion(shop, caller.id),
    deleteMe: (shop, { caller }) => eraseAccount(shop, caller.id),
  }),
};
