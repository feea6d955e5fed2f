CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TRIGGER `food_entries_tombstone` AFTER DELETE ON `food_entries`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `foods_tombstone` AFTER DELETE ON `foods`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `favorite_foods_tombstone` AFTER DELETE ON `favorite_foods`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `weight_entries_tombstone` AFTER DELETE ON `weight_entries`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `unconfirmed_readings_tombstone` AFTER DELETE ON `unconfirmed_readings`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `fast_sessions_tombstone` AFTER DELETE ON `fast_sessions`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `pantry_items_tombstone` AFTER DELETE ON `pantry_items`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `coach_notes_tombstone` AFTER DELETE ON `coach_notes`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
--> statement-breakpoint
CREATE TRIGGER `chat_messages_tombstone` AFTER DELETE ON `chat_messages`
BEGIN INSERT OR IGNORE INTO `tombstones` VALUES (OLD.`id`); END;
