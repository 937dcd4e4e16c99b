ALTER TABLE "feeds" ADD COLUMN "lands_at" text;--> statement-breakpoint
ALTER TABLE "shared_items" ADD COLUMN "set_aside_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "shared_items" ADD COLUMN "set_aside_reason" text;