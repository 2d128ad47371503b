CREATE TABLE "replaced_tracks" (
	"user_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"track_version" uuid NOT NULL,
	"replaced_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "replaced_tracks_user_id_trip_id_track_version_pk" PRIMARY KEY("user_id","trip_id","track_version")
);
--> statement-breakpoint
ALTER TABLE "replaced_tracks" ADD CONSTRAINT "replaced_tracks_trip_fk" FOREIGN KEY ("user_id","trip_id") REFERENCES "public"."trips"("user_id","id") ON DELETE cascade ON UPDATE no action;