CREATE TABLE "blocked_senders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"address" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "blocked_senders_userId_address_unique" UNIQUE("user_id","address")
);--> statement-breakpoint
ALTER TABLE "inbound_emails" DROP CONSTRAINT "inbound_emails_consumed_by_episode_id_episodes_id_fk";--> statement-breakpoint
ALTER TABLE "inbound_emails" ADD COLUMN "sender_address" text;--> statement-breakpoint
ALTER TABLE "inbound_emails" ADD COLUMN "paragraphs" jsonb;--> statement-breakpoint
ALTER TABLE "inbound_emails" ADD COLUMN "status" text;--> statement-breakpoint
ALTER TABLE "inbound_emails" ADD COLUMN "status_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "inbound_emails" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "blocked_senders" ADD CONSTRAINT "blocked_senders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_emails" ADD CONSTRAINT "inbound_emails_consumed_by_episode_id_episodes_id_fk" FOREIGN KEY ("consumed_by_episode_id") REFERENCES "public"."episodes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
UPDATE "inbound_emails" SET
	"status" = CASE WHEN "is_verification" THEN 'code' WHEN "consumed_by_episode_id" IS NOT NULL THEN 'told' ELSE 'waiting' END,
	"status_at" = "received_at";--> statement-breakpoint
ALTER TABLE "inbound_emails" ALTER COLUMN "status" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "inbound_emails" ALTER COLUMN "status_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "inbound_emails" DROP COLUMN "is_verification";
