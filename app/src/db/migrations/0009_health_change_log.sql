CREATE TABLE `health_cursors` (
	`provider` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL
);
