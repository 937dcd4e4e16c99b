import { z } from 'zod';
import { instant } from './fields.ts';

export const planSchema = z.enum(['free', 'paid']);
export type Plan = z.infer<typeof planSchema>;

export const MIN_LENGTH_MIN = 3;

export const PLAN_LIMITS = {
  free: {
    fullCatalog: false,
    maxLengthMin: 10,
    maxDays: 3,
    maxPastedFeeds: 10,
    premiumPerWeek: 0,
    onDemand: { count: 3, per: 'week' },
  },
  paid: {
    fullCatalog: true,
    maxLengthMin: 20,
    maxDays: 7,
    maxPastedFeeds: 50,
    premiumPerWeek: 3,
    onDemand: { count: 3, per: 'day' },
  },
} as const;

export const productIdSchema = z.enum(['daybrief.monthly', 'daybrief.yearly']);
export type ProductId = z.infer<typeof productIdSchema>;

const periodSchema = z.enum(['monthly', 'yearly']);

export interface Product {
  productId: ProductId;
  name: string;
  period: z.infer<typeof periodSchema>;
  price: string;
  premiumPerWeek: number;
  defaultPerWeek: number;
}

const { premiumPerWeek, maxDays } = PLAN_LIMITS.paid;
const weeklyEpisodes = { premiumPerWeek, defaultPerWeek: maxDays - premiumPerWeek };

export const PRODUCTS: Record<ProductId, Product> = {
  'daybrief.monthly': {
    productId: 'daybrief.monthly',
    name: 'Daybrief Plus Monthly',
    period: 'monthly',
    price: '$4.99',
    ...weeklyEpisodes,
  },
  'daybrief.yearly': {
    productId: 'daybrief.yearly',
    name: 'Daybrief Plus Yearly',
    period: 'yearly',
    price: '$39.99',
    ...weeklyEpisodes,
  },
};

export const entitlementSchema = z.object({
  productId: productIdSchema,
  period: periodSchema,
  active: z.boolean(),
  /** The end of the period that is running, or of the last one. */
  expiresAt: instant,
  renews: z.boolean().default(true),
  premiumPerWeek: z.int(),
  defaultPerWeek: z.int(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
