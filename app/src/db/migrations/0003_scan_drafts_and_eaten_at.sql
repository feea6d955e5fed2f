CREATE TABLE `scan_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`photo_ids` text NOT NULL,
	`placement` text NOT NULL,
	`status` text NOT NULL,
	`failure` text,
	`review` text NOT NULL,
	`is_incomplete` integer NOT NULL,
	`is_edited` integer NOT NULL,
	`added_photo_count` integer NOT NULL,
	`delivery_count` integer NOT NULL,
	`fix_count` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `food_entries` ADD `eaten_at` integer;