ALTER TABLE "sessions" ADD COLUMN "last_show_save" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "renews" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "is_lapse_told" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "dismissed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shows" ADD COLUMN "saved_by" text;--> statement-breakpoint
UPDATE "entitlements" SET "renews" = true WHERE "expires_at" > now();--> statement-breakpoint
UPDATE "entitlements" SET "is_lapse_told" = true WHERE NOT "renews" AND ("expires_at" < now() - interval '28 days' OR EXISTS (SELECT FROM "notices" WHERE "notices"."user_id" = "entitlements"."user_id" AND "kind" = 'plan_lapsed' AND "created_at" >= "expires_at"));
