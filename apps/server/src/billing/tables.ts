import type { ProductId } from '@daybrief/contract';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

export const entitlements = pgTable('entitlements', {
  userId: ownedBy().primaryKey(),
  productId: text().$type<ProductId>().notNull(),
  expiresAt: instant().notNull(),
});
