CREATE TABLE `import_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`records` text NOT NULL
);
