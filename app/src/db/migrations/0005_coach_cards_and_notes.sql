CREATE TABLE `coach_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `idea_batches` (
	`date` text PRIMARY KEY NOT NULL,
	`slot` text NOT NULL,
	`restrictions` text NOT NULL,
	`ideas` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `chat_messages` ADD `concern` text;--> statement-breakpoint
ALTER TABLE `chat_messages` ADD `conflicts` text;--> statement-breakpoint
ALTER TABLE `chat_messages` ADD `card` text;--> statement-breakpoint
ALTER TABLE `chat_messages` ADD `logged_entry_id` text;