import { teamRoutes } from '@lukoshko/core/staff';
import { serve, type Domain } from '../../http/domain';
import { randomToken } from '../../runtime/secrets';
import { KEY_PREFIX } from '../auth/callers';
import { readAuditLog } from './audit-log';
import { employeeEditor } from './employees';
import { keyEditor, revokeKey } from './keys';

export const teamDomain: Domain = {
  endpoints: serve(teamRoutes, {
    findEmployees: employeeEditor.find,
    inviteEmployee: employeeEditor.create,
    updateEmployee: employeeEditor.update,
    findKeys: keyEditor.find,
    async createKey(shop, call) {
      const key = KEY_PREFIX + randomToken();
      return { ...(await keyEditor.create(shop, { ...call, body: { ...call.body, key } })), key };
    },
    revokeKey: (shop, { caller, params }) => revokeKey(shop, caller.id, params.id),
    readAuditLog: ({ db }, { query }) => readAuditLog(db, query),
  }),
};
