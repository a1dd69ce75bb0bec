CREATE TABLE "signing_keys" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"pem" text NOT NULL,
	"name" text,
	"kid" text,
	"from" date,
	"to" date,
	CONSTRAINT "signing_keys_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "sez_not_authorised" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "portal_states" ADD COLUMN "declined_gstins" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "signing_keys" ADD CONSTRAINT "signing_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "signing_keys_id_index" ON "signing_keys" USING btree ("id");--> statement-breakpoint
CREATE INDEX "invoices_reverse_charged" ON "invoices" USING btree ("company_id","date") WHERE "invoices"."kind" = 'purchase' and "invoices"."reverse_charge";--> statement-breakpoint
CREATE INDEX "eway_bills_by_document" ON "eway_bills" USING btree ("company_id","document_id");--> statement-breakpoint
CREATE INDEX "portal_states_irn_cancelled" ON "portal_states" USING btree ("company_id") WHERE "portal_states"."irn_cancelled";