import { healthRoutes } from '@lukoshko/core';
import { sql } from 'drizzle-orm';
import { rows } from '../../db/database';
import { serve, type Domain } from '../../http/domain';

export const healthDomain: Domain = {
  endpoints: serve(healthRoutes, {
    async checkHealth({ db }) {
      await rows(db, sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
};
