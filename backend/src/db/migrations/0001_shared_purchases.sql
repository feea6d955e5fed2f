CREATE TABLE "retained_usage" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"scans" integer NOT NULL,
	"coach" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_links" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	"transferred_at" timestamp with time zone,
	CONSTRAINT "purchase_links_store_purchase_id_account_id_pk" PRIMARY KEY("store","purchase_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ai_calls" ADD COLUMN "purchase_key" text;--> statement-breakpoint
ALTER TABLE "purchase_links" ADD CONSTRAINT "purchase_links_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchase_links_account_id_index" ON "purchase_links" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "purchase_orders_account_id_index" ON "purchase_orders" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "ai_calls_purchase_key_index" ON "ai_calls" USING btree ("purchase_key");