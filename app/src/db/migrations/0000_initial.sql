CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	`status` text NOT NULL,
	`request_body` text
);
--> statement-breakpoint
CREATE INDEX `chat_messages_by_thread` ON `chat_messages` (`thread`,`created_at`);--> statement-breakpoint
CREATE TABLE `dietary_restrictions` (
	`id` text PRIMARY KEY NOT NULL,
	`diet` text NOT NULL,
	`allergens` text NOT NULL,
	`avoided_foods` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pantry_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`quantity` text,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `day_totals` (
	`date` text PRIMARY KEY NOT NULL,
	`kcal` integer NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `food_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text DEFAULT 'dish' NOT NULL,
	`kcal_per_100g` real NOT NULL,
	`protein_per_100g` real,
	`carbs_per_100g` real,
	`fat_per_100g` real,
	`serving_g` real,
	`unweighed` integer DEFAULT false NOT NULL,
	`date` text NOT NULL,
	`slot` text NOT NULL,
	`grams` real NOT NULL,
	`kcal` integer NOT NULL,
	`protein_g` real,
	`carbs_g` real,
	`fat_g` real,
	`source` text NOT NULL,
	`barcode` text,
	`catalogue_id` text,
	`food_id` text,
	`logged_at` integer NOT NULL,
	`synced_to_health` integer DEFAULT false NOT NULL,
	`meal_id` text,
	`meal_name` text,
	`position` integer DEFAULT 0 NOT NULL,
	`leftover_g` real,
	`leftovers_of` text
);
--> statement-breakpoint
CREATE INDEX `food_entries_by_date` ON `food_entries` (`date`);--> statement-breakpoint
CREATE INDEX `food_entries_by_logged_at` ON `food_entries` (`logged_at`);--> statement-breakpoint
CREATE INDEX `food_entries_by_meal` ON `food_entries` (`meal_id`);--> statement-breakpoint
CREATE INDEX `food_entries_by_sync` ON `food_entries` (`synced_to_health`,`date`);--> statement-breakpoint
CREATE TABLE `foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text DEFAULT 'dish' NOT NULL,
	`kcal_per_100g` real NOT NULL,
	`protein_per_100g` real,
	`carbs_per_100g` real,
	`fat_per_100g` real,
	`serving_g` real,
	`unweighed` integer DEFAULT false NOT NULL,
	`barcode` text,
	`last_used_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `foods_barcode_unique` ON `foods` (`barcode`);--> statement-breakpoint
CREATE TABLE `fast_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`schedule` text NOT NULL,
	`target_hours` integer NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`state` text NOT NULL,
	`time_zone` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `fast_sessions_start` ON `fast_sessions` (`start_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `fast_sessions_one_active` ON `fast_sessions` (`state`) WHERE state = 'active';--> statement-breakpoint
CREATE TABLE `fasting_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`schedule` text NOT NULL,
	`target_hours` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL,
	`source` text NOT NULL,
	`logged_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weight_entries_date_unique` ON `weight_entries` (`date`);--> statement-breakpoint
CREATE TABLE `health_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`at` integer NOT NULL,
	`version` integer NOT NULL,
	`is_written` integer NOT NULL,
	`food_entry_id` text,
	`weight_entry_id` text,
	FOREIGN KEY (`food_entry_id`) REFERENCES `food_entries`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`weight_entry_id`) REFERENCES `weight_entries`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `health_samples_by_food_entry` ON `health_samples` (`food_entry_id`,`weight_entry_id`);--> statement-breakpoint
CREATE INDEX `health_samples_by_weight_entry` ON `health_samples` (`weight_entry_id`);--> statement-breakpoint
CREATE TABLE `health_weight_imports` (
	`at` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`auth_uid` text,
	`goal` text NOT NULL,
	`sex` text NOT NULL,
	`birth_year` integer NOT NULL,
	`height_cm` real NOT NULL,
	`weight_kg` real NOT NULL,
	`activity` integer NOT NULL,
	`units` text NOT NULL,
	`language` text NOT NULL,
	`kcal_target` integer NOT NULL,
	`protein_g` integer NOT NULL,
	`carbs_g` integer NOT NULL,
	`fat_g` integer NOT NULL,
	`targets_edited` integer DEFAULT false NOT NULL,
	`health_sync` integer DEFAULT false NOT NULL,
	`is_pro` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `target_periods` (
	`since` text PRIMARY KEY NOT NULL,
	`kcal` integer NOT NULL,
	`protein_g` integer NOT NULL,
	`carbs_g` integer NOT NULL,
	`fat_g` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ai_notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`fingerprint` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quiet_hours` (
	`id` text PRIMARY KEY NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`slot` text,
	`time` text NOT NULL,
	`days` text NOT NULL,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `usual_amounts` (
	`food_key` text PRIMARY KEY NOT NULL,
	`grams` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `usual_foods` (
	`food_key` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`kcal_per_100g` real NOT NULL,
	`protein_per_100g` real,
	`carbs_per_100g` real,
	`fat_per_100g` real,
	`nutrient_source` text NOT NULL,
	`catalogue_id` text,
	`serving_g` real
);
--> statement-breakpoint
CREATE TABLE `usage` (
	`date` text PRIMARY KEY NOT NULL,
	`coach_messages` integer NOT NULL,
	`photo_scans` integer NOT NULL,
	`resets_at` integer NOT NULL
);
