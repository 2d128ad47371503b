-- A trusted extension: the owner of the database may create it without being a superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"user_id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_verified_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"email_verified_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"change_counter" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"expense_id" uuid NOT NULL,
	"receipt_uri" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "receipts_user_id_expense_id_receipt_uri_pk" PRIMARY KEY("user_id","expense_id","receipt_uri")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"user_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"track_version" uuid NOT NULL,
	"points" json NOT NULL,
	CONSTRAINT "tracks_user_id_trip_id_track_version_pk" PRIMARY KEY("user_id","trip_id","track_version")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"street_id" integer NOT NULL,
	"house_number" integer,
	"house_letter" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "streets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"municipality_number" text NOT NULL,
	"street_name" text NOT NULL,
	"postal_town" text NOT NULL,
	"street_key" text NOT NULL,
	"town_key" text NOT NULL,
	"lexemes" "tsvector" NOT NULL,
	"address_count" integer NOT NULL,
	"town_address_count" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"valid_from" date NOT NULL,
	"per_km_nok" numeric NOT NULL,
	"passenger_per_km_nok" numeric NOT NULL,
	"trailer_per_km_nok" numeric NOT NULL,
	"forest_road_per_km_nok" numeric NOT NULL,
	"tax_free_per_km_nok" numeric NOT NULL,
	"tax_free_passenger_per_km_nok" numeric NOT NULL,
	CONSTRAINT "rates_valid_from_unique" UNIQUE("valid_from")
);
--> statement-breakpoint
CREATE TABLE "agreed_rates" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"valid_from" date NOT NULL,
	"per_km_nok" numeric NOT NULL,
	"passenger_per_km_nok" numeric NOT NULL,
	CONSTRAINT "agreed_rates_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"default_purpose" text NOT NULL,
	CONSTRAINT "favourites_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"display_name" text NOT NULL,
	"postal_address" text NOT NULL,
	"employee_number" text NOT NULL,
	"employer_name" text NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "recipients" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "recipients_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"reg_no" text NOT NULL,
	"label" text NOT NULL,
	"is_default" boolean NOT NULL,
	"is_archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "vehicles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"kind" text NOT NULL,
	"original_report_id" uuid,
	"recipient_id" uuid NOT NULL,
	"period_from" date NOT NULL,
	"period_to" date NOT NULL,
	"is_discarded" boolean NOT NULL,
	"reference" text NOT NULL,
	"recipient_name" text NOT NULL,
	"trip_ids" uuid[] NOT NULL,
	"total_km" numeric NOT NULL,
	"total_nok" numeric NOT NULL,
	"expenses_nok" numeric NOT NULL,
	"status" text NOT NULL,
	"sent_at" timestamp(3) with time zone,
	"is_changed_after_sending" boolean NOT NULL,
	"is_delivery_uncertain" boolean NOT NULL,
	"snapshot" json NOT NULL,
	CONSTRAINT "reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "tombstones_user_id_id_kind_pk" PRIMARY KEY("user_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"trip_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_nok" numeric,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"receipt_uri" text,
	"from_suggestion" boolean NOT NULL,
	"toll_point_id" text,
	"passed_at" timestamp(3) with time zone,
	CONSTRAINT "expenses_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "suggestions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"trip_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"estimated_nok" numeric,
	"status" text NOT NULL,
	"toll_point_id" text,
	"passed_at" timestamp(3) with time zone,
	"lat" double precision,
	"lng" double precision,
	"is_uncertain" boolean NOT NULL,
	"ferry_km" numeric NOT NULL,
	"passenger_names" text[] NOT NULL,
	CONSTRAINT "suggestions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"vehicle_id" uuid,
	"state" text NOT NULL,
	"type" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone NOT NULL,
	"start_address" text NOT NULL,
	"end_address" text NOT NULL,
	"start_lat" double precision,
	"start_lng" double precision,
	"end_lat" double precision,
	"end_lng" double precision,
	"gps_distance_km" numeric,
	"estimated_km" numeric NOT NULL,
	"ferry_km" numeric NOT NULL,
	"distance_km" numeric NOT NULL,
	"distance_override_reason" text,
	"signal_warnings" text[] NOT NULL,
	"trailer_km" numeric NOT NULL,
	"forest_road_km" numeric NOT NULL,
	"purpose" text NOT NULL,
	"route_note" text NOT NULL,
	"favourite_id" uuid,
	"visits" jsonb NOT NULL,
	"passenger_count" integer NOT NULL,
	"passenger_names" text[] NOT NULL,
	"rate_id" uuid NOT NULL,
	"per_km_nok" numeric NOT NULL,
	"passenger_per_km_nok" numeric NOT NULL,
	"amount_nok" numeric NOT NULL,
	"report_id" uuid,
	"split_from_trip_id" uuid,
	"merged_trip_ids" uuid[] NOT NULL,
	"track_version" uuid,
	CONSTRAINT "trips_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "report_files" (
	"user_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"pdf" "bytea" NOT NULL,
	"csv" "bytea" NOT NULL,
	"mail_lease_expires_at" timestamp(3) with time zone,
	CONSTRAINT "report_files_user_id_report_id_pk" PRIMARY KEY("user_id","report_id")
);
--> statement-breakpoint
CREATE TABLE "stored_mutations" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"stored_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stored_mutations_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "toll_points" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"kind" text NOT NULL,
	"heading_deg" double precision,
	"is_one_way" boolean,
	"price_nok" numeric,
	"rush_price_nok" numeric,
	"rush_hours" json,
	"hour_rule_group" text,
	"hour_rule_minutes" integer,
	"ferry_connection_ids" text[],
	"imported_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_expense_fk" FOREIGN KEY ("user_id","expense_id") REFERENCES "public"."expenses"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_trip_fk" FOREIGN KEY ("user_id","trip_id") REFERENCES "public"."trips"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_street_id_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."streets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreed_rates" ADD CONSTRAINT "agreed_rates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_trip_fk" FOREIGN KEY ("user_id","trip_id") REFERENCES "public"."trips"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_trip_fk" FOREIGN KEY ("user_id","trip_id") REFERENCES "public"."trips"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_report_fk" FOREIGN KEY ("user_id","report_id") REFERENCES "public"."reports"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_mutations" ADD CONSTRAINT "stored_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "addresses_house_index" ON "addresses" USING btree ("street_id","house_number");--> statement-breakpoint
CREATE INDEX "addresses_position_index" ON "addresses" USING gist (point(radians("lng"), asinh(tan(radians("lat")))));--> statement-breakpoint
CREATE INDEX "streets_municipality_index" ON "streets" USING btree ("municipality_number");--> statement-breakpoint
CREATE INDEX "streets_lexemes_index" ON "streets" USING gin ("lexemes") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "streets_trigram_index" ON "streets" USING gin (("street_key" || ' ' || "town_key") gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "agreed_rates_change_index" ON "agreed_rates" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "favourites_change_index" ON "favourites" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "profiles_change_index" ON "profiles" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "recipients_change_index" ON "recipients" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "vehicles_change_index" ON "vehicles" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "reports_change_index" ON "reports" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "tombstones_change_index" ON "tombstones" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "expenses_change_index" ON "expenses" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "expenses_trip_index" ON "expenses" USING btree ("user_id","trip_id");--> statement-breakpoint
CREATE INDEX "suggestions_change_index" ON "suggestions" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "suggestions_trip_index" ON "suggestions" USING btree ("user_id","trip_id");--> statement-breakpoint
CREATE INDEX "trips_change_index" ON "trips" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "trips_start_index" ON "trips" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "trips_report_index" ON "trips" USING btree ("user_id","report_id") WHERE report_id is not null;--> statement-breakpoint
CREATE INDEX "trips_unclaimed_index" ON "trips" USING btree ("user_id","started_at") WHERE report_id is null and type = 'work';--> statement-breakpoint
-- Equals BUNDLED_RATE in domain/src/allowance/rates.ts.
INSERT INTO "rates" ("id", "valid_from", "per_km_nok", "passenger_per_km_nok", "trailer_per_km_nok", "forest_road_per_km_nok", "tax_free_per_km_nok", "tax_free_passenger_per_km_nok")
VALUES ('7d0c1f0e-4448-4a00-8000-000000000001', '2023-01-01', 4.48, 1, 1, 1, 3.5, 1);
