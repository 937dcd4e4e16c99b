ALTER TABLE "timetables" ADD COLUMN "prepared_for" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "episodes" ADD COLUMN "retry_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "episodes" ADD COLUMN "progress" jsonb;