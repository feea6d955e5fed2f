CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`report` text NOT NULL,
	`decision` text,
	`focus_text` text,
	`focus_key` text
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL,
	`logged_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `unconfirmed_readings_loggedAt_unique` ON `unconfirmed_readings` (`logged_at`);--> statement-breakpoint
ALTER TABLE `profiles` ADD `declined_weight_kg` real;--> statement-breakpoint
ALTER TABLE `profiles` ADD `goal_weight_kg` real;--> statement-breakpoint
ALTER TABLE `profiles` ADD `goal_start_kg` real;--> statement-breakpoint
ALTER TABLE `profiles` ADD `expenditure_offset_kcal` real DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `macros_edited` integer DEFAULT false NOT NULL;