CREATE TABLE `toll_point_cache` (
	`e_tag` text,
	`is_backfilled` integer NOT NULL,
	`toll_points` text NOT NULL
);
