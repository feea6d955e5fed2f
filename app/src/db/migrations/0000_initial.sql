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
