CREATE TABLE `water_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`ml` real NOT NULL,
	`logged_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `water_entries_date` ON `water_entries` (`date`,`ml`);--> statement-breakpoint
CREATE TABLE `water_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`unit` text,
	`goal_ml` real,
	`glass_ml` real,
	`is_hidden` integer DEFAULT false NOT NULL
);

--> statement-breakpoint
CREATE TRIGGER `water_entries_tombstone` AFTER DELETE ON `water_entries`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
