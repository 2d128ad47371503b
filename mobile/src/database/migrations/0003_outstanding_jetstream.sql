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
