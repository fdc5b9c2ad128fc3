import { sql, type SQL } from 'drizzle-orm';

export const isRunning = (now: Date): SQL => sql`deals.starts_at <= ${now} and deals.ends_at > ${now}`;
export const isPublished = (now: Date): SQL => sql`news.published_at <= ${now}`;
