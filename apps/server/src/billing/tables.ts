import type { ProductId } from '@daybrief/contract';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

export const entitlements = pgTable('entitlements', {
  userId: ownedBy().primaryKey(),
  productId: text().$type<ProductId>().notNull(),
  /** While the plan renews, the end of an earlier period: the later ones are counted from it. */
  expiresAt: instant().notNull(),
  renews: boolean().notNull().default(false),
  isLapseTold: boolean().notNull().default(false),
});
