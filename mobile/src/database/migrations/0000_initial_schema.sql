CREATE TABLE `agreed_rates` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL,
	`trip_id` text GENERATED ALWAYS AS (json_extract(record, '$.tripId')) VIRTUAL NOT NULL,
	`toll_point_id` text GENERATED ALWAYS AS (json_extract(record, '$.tollPointId')) VIRTUAL,
	`passed_at` text GENERATED ALWAYS AS (json_extract(record, '$.passedAt')) VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `expenses_by_trip` ON `expenses` (`trip_id`);--> statement-breakpoint
CREATE INDEX `expenses_by_toll_point` ON `expenses` (`toll_point_id`,`passed_at`);--> statement-breakpoint
CREATE INDEX `expenses_by_passage` ON `expenses` (`passed_at`);--> statement-breakpoint
CREATE TABLE `favourites` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rates` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipients` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`header` text GENERATED ALWAYS AS (json_remove(record, '$.snapshot')) STORED NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `suggestions` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL,
	`trip_id` text GENERATED ALWAYS AS (json_extract(record, '$.tripId')) VIRTUAL NOT NULL
);
--> statement-breakpoint
CREATE INDEX `suggestions_by_trip` ON `suggestions` (`trip_id`);--> statement-breakpoint
CREATE TABLE `tracks` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`track_version` text NOT NULL,
	`points` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL,
	`started_at` text GENERATED ALWAYS AS (json_extract(record, '$.startedAt')) VIRTUAL NOT NULL,
	`ended_at` text GENERATED ALWAYS AS (json_extract(record, '$.endedAt')) VIRTUAL NOT NULL,
	`state` text GENERATED ALWAYS AS (json_extract(record, '$.state')) VIRTUAL NOT NULL,
	`type` text GENERATED ALWAYS AS (json_extract(record, '$.type')) VIRTUAL NOT NULL,
	`favourite_id` text GENERATED ALWAYS AS (json_extract(record, '$.favouriteId')) VIRTUAL,
	`report_id` text GENERATED ALWAYS AS (json_extract(record, '$.reportId')) VIRTUAL
);
--> statement-breakpoint
CREATE INDEX `trips_by_start` ON `trips` (`started_at`);--> statement-breakpoint
CREATE INDEX `trips_by_end` ON `trips` (`ended_at`);--> statement-breakpoint
CREATE INDEX `trips_by_state` ON `trips` (`state`,`started_at`);--> statement-breakpoint
CREATE INDEX `trips_by_favourite` ON `trips` (`favourite_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `trips_with_passengers` ON `trips` (`started_at`) WHERE json_extract(record, '$.passengerCount') > 0;--> statement-breakpoint
CREATE INDEX `trips_by_report` ON `trips` (`report_id`,`type`,`started_at`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `confirmed_deletions` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `geocoding_queue` (
	`trip_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `replaced_receipts` (
	`receipt_uri` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rollback_versions` (
	`record_key` text PRIMARY KEY NOT NULL,
	`version` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entry_id` text NOT NULL,
	`type` text NOT NULL,
	`record_key` text NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`mutation` text,
	`server_version` text,
	`error_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_entry_id_unique` ON `sync_queue` (`entry_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_by_record` ON `sync_queue` (`record_key`,`type`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `queued_deliveries` (
	`report_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `toll_point_cache` (
	`e_tag` text,
	`is_backfilled` integer NOT NULL,
	`toll_points` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recording_fixes` (
	`is_usable` integer NOT NULL,
	`timestamp_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real,
	PRIMARY KEY(`is_usable`, `timestamp_ms`, `lat`, `lng`)
);
--> statement-breakpoint
CREATE TABLE `recording_points` (
	`timestamp_ms` integer PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real,
	`is_after_gap` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`started_at_ms` integer PRIMARY KEY NOT NULL,
	`progress` text NOT NULL
);
