import { timestamp } from 'drizzle-orm/pg-core';

/** Times come from the context's clock, never from the database's, so no column defaults to now. */
export const instant = () => timestamp({ withTimezone: true });
