CREATE TABLE `queued_deliveries` (
	`report_id` text PRIMARY KEY NOT NULL
);
