CREATE TABLE `onboarding_drafts` (
	`step_name` text NOT NULL,
	`language` text NOT NULL,
	`answers` text NOT NULL
);
