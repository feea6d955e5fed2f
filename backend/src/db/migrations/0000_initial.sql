CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"apple_user_id" text,
	"apple_refresh_token" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_apple_user_id_unique" UNIQUE("apple_user_id")
);
--> statement-breakpoint
CREATE TABLE "one_time_secrets" (
	"holder_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"secret_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "one_time_secrets_holder_hash_purpose_pk" PRIMARY KEY("holder_hash","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_calls" (
	"id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"feature" text NOT NULL,
	"charge_id" uuid NOT NULL,
	"is_free_fix" boolean NOT NULL,
	"request_key" text NOT NULL,
	"photo_key" text,
	"state" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"reserved_until" timestamp with time zone NOT NULL,
	"counts_until" timestamp with time zone NOT NULL,
	CONSTRAINT "ai_calls_id_account_id_pk" PRIMARY KEY("id","account_id")
);
--> statement-breakpoint
CREATE TABLE "allowance_days" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"account_id" uuid,
	"purchase" jsonb NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "purchases_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"subject_hash" text NOT NULL,
	"rule" text NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_counters_subject_hash_rule_pk" PRIMARY KEY("subject_hash","rule")
);
--> statement-breakpoint
CREATE TABLE "inbox_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"thread_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"cursor" bigint NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "support_messages_thread_id_id_pk" PRIMARY KEY("thread_id","id")
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"language" text NOT NULL,
	"last_cursor" bigint DEFAULT 0 NOT NULL,
	"unanswered_since" timestamp with time zone,
	CONSTRAINT "support_threads_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_calls" ADD CONSTRAINT "ai_calls_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowance_days" ADD CONSTRAINT "allowance_days_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_thread_id_support_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."support_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "ai_calls_account_id_index" ON "ai_calls" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "ai_calls_counts_until_index" ON "ai_calls" USING btree ("counts_until");--> statement-breakpoint
CREATE INDEX "purchases_account_id_index" ON "purchases" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "purchases_next_check_at_index" ON "purchases" USING btree ("next_check_at");--> statement-breakpoint
CREATE UNIQUE INDEX "support_messages_thread_id_cursor_index" ON "support_messages" USING btree ("thread_id","cursor");--> statement-breakpoint
CREATE INDEX "support_threads_unanswered_since_last_cursor_index" ON "support_threads" USING btree ("unanswered_since","last_cursor" DESC NULLS FIRST);