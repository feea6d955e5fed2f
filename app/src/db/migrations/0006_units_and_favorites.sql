CREATE TABLE `favorite_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text DEFAULT 'dish' NOT NULL,
	`kcal_per_100g` real NOT NULL,
	`protein_per_100g` real,
	`carbs_per_100g` real,
	`fat_per_100g` real,
	`serving_g` real,
	`unweighed` integer DEFAULT false NOT NULL,
	`grams` real NOT NULL,
	`unit` text,
	`unit_g` real,
	`barcode` text,
	`catalogue_id` text,
	`food_id` text,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `food_entries` ADD `unit` text;--> statement-breakpoint
ALTER TABLE `food_entries` ADD `unit_g` real;