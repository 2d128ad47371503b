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
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_street_id_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."streets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_house_index" ON "addresses" USING btree ("street_id","house_number");--> statement-breakpoint
CREATE INDEX "addresses_position_index" ON "addresses" USING gist (point(radians("lng"), asinh(tan(radians("lat")))));--> statement-breakpoint
CREATE INDEX "streets_municipality_index" ON "streets" USING btree ("municipality_number");--> statement-breakpoint
CREATE INDEX "streets_lexemes_index" ON "streets" USING gin ("lexemes") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "streets_trigram_index" ON "streets" USING gin (("street_key" || ' ' || "town_key") gin_trgm_ops) WITH (fastupdate=false);