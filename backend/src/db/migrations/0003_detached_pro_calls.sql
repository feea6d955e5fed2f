ALTER TABLE "ai_calls" DROP CONSTRAINT "ai_calls_id_account_id_pk";--> statement-breakpoint
ALTER TABLE "ai_calls" ALTER COLUMN "account_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "ai_calls" ADD CONSTRAINT "ai_calls_id_account_id_unique" UNIQUE("id","account_id");