CREATE TABLE "report_files" (
	"user_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"pdf" "bytea" NOT NULL,
	"csv" "bytea" NOT NULL,
	"mail_lease_expires_at" timestamp(3) with time zone,
	CONSTRAINT "report_files_user_id_report_id_pk" PRIMARY KEY("user_id","report_id")
);
--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_report_fk" FOREIGN KEY ("user_id","report_id") REFERENCES "public"."reports"("user_id","id") ON DELETE cascade ON UPDATE no action;