CREATE TABLE `day_confirmations` (
	`date` text PRIMARY KEY NOT NULL,
	`is_complete` integer NOT NULL
);
