DROP INDEX "expenses_toll_point_index";--> statement-breakpoint
DROP INDEX "trips_favourite_index";