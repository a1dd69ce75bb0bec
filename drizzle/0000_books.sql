CREATE TABLE "audit_entries" (
	"company_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"at" timestamptz NOT NULL,
	"device_at" timestamptz,
	"user_id" uuid NOT NULL,
	"user_email" text NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"action" text NOT NULL,
	"label" text,
	"party_id" uuid,
	"document_date" date,
	"reason" text,
	"before" text,
	"after" text,
	"cancels" boolean NOT NULL,
	"back_dated" boolean NOT NULL,
	"sensitive" boolean NOT NULL,
	"touches" date,
	"closed_until" date,
	"hash" text NOT NULL,
	CONSTRAINT "audit_entries_company_id_seq_pk" PRIMARY KEY("company_id","seq")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"gstin" text,
	"state_code" text NOT NULL,
	"fy_start" date NOT NULL,
	"address" text NOT NULL,
	"city" text,
	"pin" text,
	"phone" text,
	"msme_no" text,
	"invoice_prefix" text NOT NULL,
	"first_invoice_no" integer NOT NULL,
	"allow_negative_stock" boolean NOT NULL,
	"must_einvoice" boolean NOT NULL,
	"agency_book" boolean NOT NULL,
	"commission_basis" text NOT NULL,
	"locked_until" date,
	"bank_details" text,
	"terms" text,
	"audit_seq" integer DEFAULT 0 NOT NULL,
	"audit_hash" text DEFAULT '' NOT NULL,
	CONSTRAINT "companies_gstin_state" CHECK (left("companies"."gstin", 2) = "companies"."state_code")
);
--> statement-breakpoint
CREATE TABLE "document_numbers" (
	"company_id" uuid NOT NULL,
	"series" text NOT NULL,
	"year" integer NOT NULL,
	"serial" integer NOT NULL,
	"number" text NOT NULL,
	"document_id" uuid NOT NULL,
	CONSTRAINT "document_numbers_company_id_series_year_serial_pk" PRIMARY KEY("company_id","series","year","serial")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"can_add" boolean NOT NULL,
	"can_edit" boolean NOT NULL,
	"can_delete" boolean NOT NULL,
	"can_view_reports" boolean NOT NULL,
	"broker_party_id" uuid,
	CONSTRAINT "memberships_company_id_user_id_pk" PRIMARY KEY("company_id","user_id"),
	CONSTRAINT "memberships_broker" CHECK (("memberships"."role" = 'broker') = ("memberships"."broker_party_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "replies" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"status" integer NOT NULL,
	"body" json,
	"at" timestamptz NOT NULL,
	CONSTRAINT "replies_company_id_user_id_key_pk" PRIMARY KEY("company_id","user_id","key")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"key" text,
	"name" text NOT NULL,
	"group" text NOT NULL,
	"opening_balance" numeric(14, 2) NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "accounts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"gst_rate" text NOT NULL,
	"rate" numeric(15, 3),
	"opening_qty" numeric(15, 3) NOT NULL,
	"opening_pieces" integer NOT NULL,
	"opening_rate" numeric(15, 3) NOT NULL,
	"is_service" boolean NOT NULL,
	"price_band" boolean NOT NULL,
	"account_id" uuid,
	"archived" boolean NOT NULL,
	CONSTRAINT "items_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "items_opening" CHECK ("items"."opening_qty" >= 0 and "items"."opening_rate" >= 0)
);
--> statement-breakpoint
CREATE TABLE "parties" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"gstin" text,
	"state_code" text NOT NULL,
	"registration" text NOT NULL,
	"phone" text,
	"address" text,
	"city" text,
	"pin" text,
	"country" text,
	"credit_days" integer NOT NULL,
	"broker_id" uuid,
	"commission_pct" numeric(15, 3),
	"commission_from" date,
	"opening_balance" numeric(14, 2) NOT NULL,
	"pan" text,
	"is_msme" boolean NOT NULL,
	"udyam_no" text,
	"msme_category" text,
	"is_trader" boolean NOT NULL,
	"agreed_days" integer,
	"msme_from" date,
	"archived" boolean NOT NULL,
	CONSTRAINT "parties_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "parties_gstin_state" CHECK (left("parties"."gstin", 2) = "parties"."state_code")
);
--> statement-breakpoint
CREATE TABLE "held_numbers" (
	"company_id" uuid NOT NULL,
	"series" text NOT NULL,
	"year" integer NOT NULL,
	"serial" integer NOT NULL,
	"claimed_by" uuid,
	CONSTRAINT "held_numbers_company_id_series_year_serial_pk" PRIMARY KEY("company_id","series","year","serial")
);
--> statement-breakpoint
CREATE TABLE "unconfirmed_books" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"backup_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_months" (
	"company_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"month" date NOT NULL,
	"debit" numeric NOT NULL,
	"credit" numeric NOT NULL,
	CONSTRAINT "account_months_company_id_account_id_month_pk" PRIMARY KEY("company_id","account_id","month")
);
--> statement-breakpoint
CREATE TABLE "dues" (
	"company_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"source" text NOT NULL,
	"reference" text NOT NULL,
	"date" date NOT NULL,
	"id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"side" text NOT NULL,
	"kind" text NOT NULL,
	"due_date" date NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"balance" numeric(14, 2) NOT NULL,
	CONSTRAINT "dues_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "dues_balance" CHECK ("dues"."balance" between 0 and "dues"."amount")
);
--> statement-breakpoint
CREATE TABLE "ledger_lines" (
	"company_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"source" text NOT NULL,
	"reference" text NOT NULL,
	"date" date NOT NULL,
	"posting_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"account_id" uuid NOT NULL,
	"party_id" uuid,
	"amount" numeric(14, 2) NOT NULL,
	CONSTRAINT "ledger_lines_company_id_posting_id_position_pk" PRIMARY KEY("company_id","posting_id","position"),
	CONSTRAINT "ledger_lines_amount" CHECK ("ledger_lines"."amount" <> 0)
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"credit_id" uuid NOT NULL,
	"date" date NOT NULL,
	"reason" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"discount" numeric(14, 2) NOT NULL,
	"rate_difference" numeric(14, 2) NOT NULL,
	"claim" numeric(14, 2) NOT NULL,
	"tds" numeric(14, 2) NOT NULL,
	"settled" numeric(14, 2) GENERATED ALWAYS AS (amount + discount + rate_difference + claim + tds) STORED NOT NULL,
	CONSTRAINT "settlements_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_days" (
	"company_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"date" date NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"pieces" integer NOT NULL,
	"average" numeric NOT NULL,
	"qty_at_job_work" numeric(15, 3) NOT NULL,
	"value_at_job_work" numeric NOT NULL,
	"value" numeric NOT NULL,
	CONSTRAINT "stock_days_company_id_item_id_date_pk" PRIMARY KEY("company_id","item_id","date")
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"company_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"pieces" integer NOT NULL,
	"stale_from" date,
	CONSTRAINT "stock_levels_company_id_item_id_pk" PRIMARY KEY("company_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"company_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"source" text NOT NULL,
	"reference" text NOT NULL,
	"date" date NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"party_id" uuid,
	"reason" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"pieces" integer NOT NULL,
	"cost" numeric(14, 2),
	"lot_id" uuid,
	"lot_qty" numeric(15, 3),
	"lot_rate" numeric,
	"draws_on" uuid,
	"drawn_qty" numeric,
	CONSTRAINT "stock_moves_company_id_source_id_position_pk" PRIMARY KEY("company_id","source_id","position")
);
--> statement-breakpoint
CREATE TABLE "agency_allocations" (
	"company_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"bill_id" uuid NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"goods_return" numeric(14, 2) NOT NULL,
	"rate_difference" numeric(14, 2) NOT NULL,
	"discount" numeric(14, 2) NOT NULL,
	CONSTRAINT "agency_allocations_company_id_payment_id_position_pk" PRIMARY KEY("company_id","payment_id","position")
);
--> statement-breakpoint
CREATE TABLE "agency_bills" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"supplier_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"date" date NOT NULL,
	"number" text NOT NULL,
	"taxable" numeric(14, 2) NOT NULL,
	"total" numeric(14, 2) NOT NULL,
	"commission_pct" numeric(15, 3) NOT NULL,
	"transporter" text,
	"lr_no" text,
	"lr_date" date,
	CONSTRAINT "agency_bills_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "agency_bills_total" CHECK ("agency_bills"."total" > 0)
);
--> statement-breakpoint
CREATE TABLE "agency_invoice_lines" (
	"company_id" uuid NOT NULL,
	"agency_invoice_id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"commission" numeric(14, 2) NOT NULL,
	CONSTRAINT "agency_invoice_lines_key" PRIMARY KEY("company_id","agency_invoice_id","bill_id")
);
--> statement-breakpoint
CREATE TABLE "agency_invoices" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"supplier_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	CONSTRAINT "agency_invoices_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "agency_payments" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"supplier_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"date" date NOT NULL,
	"reference" text,
	"on_account" numeric(14, 2) NOT NULL,
	CONSTRAINT "agency_payments_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "auth_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token_expires_at" timestamp with time zone,
	"scope" text
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "auth_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean NOT NULL,
	"image" text,
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backup_failures" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"at" timestamptz NOT NULL,
	"cause" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backups" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamptz NOT NULL,
	"size_bytes" bigint NOT NULL,
	"path" text NOT NULL,
	"trigger" text NOT NULL,
	"before_restore" boolean NOT NULL,
	"for_day" date,
	CONSTRAINT "backups_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "brokerage_bills" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"broker_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"from" date,
	"to" date NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"cancelled" boolean NOT NULL,
	CONSTRAINT "brokerage_bills_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "brokerage_lines" (
	"company_id" uuid NOT NULL,
	"brokerage_bill_id" uuid NOT NULL,
	"broker_id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"earner_id" uuid NOT NULL,
	"date" date NOT NULL,
	"party_id" uuid NOT NULL,
	"bill_number" text NOT NULL,
	"reference" text NOT NULL,
	"event" text NOT NULL,
	"basis" text NOT NULL,
	"base" numeric(15, 3) NOT NULL,
	"method" text NOT NULL,
	"rate" numeric(15, 3),
	"origin" text NOT NULL,
	"rate_from" date,
	"settled_before" numeric(14, 2) NOT NULL,
	"adjustment" boolean NOT NULL,
	"commission" numeric(14, 2) NOT NULL,
	CONSTRAINT "brokerage_lines_key" PRIMARY KEY("company_id","brokerage_bill_id","document_id","earner_id","date")
);
--> statement-breakpoint
CREATE TABLE "commission_terms" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"broker_id" uuid,
	"party_id" uuid,
	"kind" text NOT NULL,
	"from" date NOT NULL,
	"method" text NOT NULL,
	"rate" numeric(15, 3),
	"basis" text,
	CONSTRAINT "commission_terms_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "commission_terms_once" UNIQUE NULLS NOT DISTINCT("company_id","broker_id","party_id","kind","from"),
	CONSTRAINT "commission_terms_for" CHECK (coalesce("commission_terms"."broker_id", "commission_terms"."party_id") is not null)
);
--> statement-breakpoint
CREATE TABLE "invoice_lines" (
	"company_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"item_name" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"is_service" boolean NOT NULL,
	"price_band" boolean NOT NULL,
	"account_id" uuid,
	"order_line_id" uuid,
	"against_line_id" uuid,
	"qty" numeric(15, 3) NOT NULL,
	"rate" numeric(15, 3) NOT NULL,
	"discount_pct" numeric(15, 3) NOT NULL,
	"pieces" integer,
	"cut" numeric(15, 3),
	"fold" numeric(15, 3),
	"takas" json NOT NULL,
	"design" text,
	"shade" text,
	"gst_rate" numeric NOT NULL,
	"taxable" numeric(14, 2) NOT NULL,
	"freight" numeric(14, 2) NOT NULL,
	"cgst" numeric(14, 2) NOT NULL,
	"sgst" numeric(14, 2) NOT NULL,
	"igst" numeric(14, 2) NOT NULL,
	CONSTRAINT "invoice_lines_company_id_invoice_id_position_pk" PRIMARY KEY("company_id","invoice_id","position"),
	CONSTRAINT "invoice_lines_figures" CHECK ("invoice_lines"."qty" > 0 and "invoice_lines"."rate" >= 0 and "invoice_lines"."taxable" >= 0)
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"number" text,
	"date" date NOT NULL,
	"entered_at" timestamptz NOT NULL,
	"party_id" uuid NOT NULL,
	"party" json NOT NULL,
	"company" json NOT NULL,
	"ship_to" json,
	"broker_id" uuid,
	"order_id" uuid,
	"against_id" uuid,
	"goods_returned" boolean NOT NULL,
	"credit_days" integer NOT NULL,
	"due_date" date NOT NULL,
	"supplier_no" text,
	"supplier_date" date,
	"accepted_on" date,
	"disputed" boolean NOT NULL,
	"commission_pct" numeric(15, 3),
	"place_of_supply" text NOT NULL,
	"without_payment" boolean NOT NULL,
	"reverse_charge" boolean NOT NULL,
	"no_credit" boolean NOT NULL,
	"printed_cgst" numeric(14, 2),
	"printed_sgst" numeric(14, 2),
	"printed_igst" numeric(14, 2),
	"discount" numeric(14, 2) NOT NULL,
	"taxable" numeric(14, 2) NOT NULL,
	"freight" numeric(14, 2) NOT NULL,
	"cgst" numeric(14, 2) NOT NULL,
	"sgst" numeric(14, 2) NOT NULL,
	"igst" numeric(14, 2) NOT NULL,
	"round_off" numeric(14, 2) NOT NULL,
	"total" numeric(14, 2) NOT NULL,
	"haste" text,
	"remarks" text,
	"cancel_reason" text,
	"vehicle_no" text,
	"distance_km" integer,
	"transporter" text,
	"transporter_id" text,
	"lr_no" text,
	"lr_date" date,
	"bales" integer,
	"station" text,
	"irn" text,
	"ack_no" text,
	"ack_date" timestamptz,
	"signed_qr" text,
	"outcome_unknown" boolean NOT NULL,
	"ewb_no" text,
	"ewb_date" timestamptz,
	"ewb_valid_until" timestamptz,
	"portal_test" boolean NOT NULL,
	CONSTRAINT "invoices_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invoices_number" CHECK (("invoices"."status" = 'draft') = ("invoices"."number" is null)),
	CONSTRAINT "invoices_note" CHECK (("invoices"."type" = 'invoice') = ("invoices"."against_id" is null)),
	CONSTRAINT "invoices_split" CHECK ("invoices"."igst" = 0 or "invoices"."cgst" + "invoices"."sgst" = 0),
	CONSTRAINT "invoices_total" CHECK ("invoices"."total" = "invoices"."taxable" + "invoices"."freight" + "invoices"."round_off" + case when "invoices"."reverse_charge" then 0 else "invoices"."cgst" + "invoices"."sgst" + "invoices"."igst" end)
);
--> statement-breakpoint
CREATE TABLE "job_bill_lines" (
	"company_id" uuid NOT NULL,
	"receipt_line_id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"rate" numeric(15, 3) NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"difference" numeric(14, 2) NOT NULL,
	CONSTRAINT "job_bill_lines_company_id_receipt_line_id_pk" PRIMARY KEY("company_id","receipt_line_id")
);
--> statement-breakpoint
CREATE TABLE "job_bills" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"own_goods" boolean NOT NULL,
	"party_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"supplier_no" text,
	"supplier_date" date,
	"gst_rate" text,
	"deduct_tds" boolean NOT NULL,
	"taxable" numeric(14, 2) NOT NULL,
	"claim_id" uuid,
	CONSTRAINT "job_bills_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_issues" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"own_goods" boolean NOT NULL,
	"party_id" uuid NOT NULL,
	"entered_at" timestamptz NOT NULL,
	"party" json NOT NULL,
	"company" json NOT NULL,
	"challan_no" text,
	"remarks" text,
	"cancel_reason" text,
	"vehicle_no" text,
	"distance_km" integer,
	"transporter" text,
	"transporter_id" text,
	"lr_no" text,
	"lr_date" date,
	"bales" integer,
	"station" text,
	"ewb_no" text,
	"ewb_date" timestamptz,
	"ewb_valid_until" timestamptz,
	"outcome_unknown" boolean NOT NULL,
	"portal_test" boolean NOT NULL,
	"process" text NOT NULL,
	"is_opening" boolean NOT NULL,
	"purchase_id" uuid,
	"weaver" text,
	CONSTRAINT "job_issues_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_lots" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"issue_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"item_name" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"gst_rate" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"rate" numeric(15, 3),
	"pieces" integer,
	"takas" json NOT NULL,
	"cut" numeric(15, 3),
	"fold" numeric(15, 3),
	"design" text,
	"shade" text,
	"job_rate" numeric(15, 3) NOT NULL,
	"charge_on" text NOT NULL,
	"allowed_shrinkage_pct" numeric(15, 3),
	"consumption_per100" numeric(15, 3),
	"waste_pct" numeric(15, 3),
	"mill_lot_no" text,
	"declared_qty" numeric(15, 3),
	"from_lot_id" uuid,
	"from_receipt_line_id" uuid,
	"reprocess_of_lot_id" uuid,
	"value" numeric(14, 2) NOT NULL,
	"first_lot_id" uuid NOT NULL,
	"first_date" date NOT NULL,
	"stage" text NOT NULL,
	"pending_qty" numeric(15, 3) NOT NULL,
	CONSTRAINT "job_lots_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "job_lots_balance" CHECK ("job_lots"."pending_qty" between 0 and "job_lots"."qty")
);
--> statement-breakpoint
CREATE TABLE "job_outputs" (
	"company_id" uuid NOT NULL,
	"receipt_line_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"grade" text NOT NULL,
	"item_id" uuid NOT NULL,
	"item_name" text NOT NULL,
	"hsn" text NOT NULL,
	"unit" text NOT NULL,
	"gst_rate" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"rate" numeric(15, 3),
	"pieces" integer,
	"takas" json NOT NULL,
	CONSTRAINT "job_outputs_company_id_receipt_line_id_position_pk" PRIMARY KEY("company_id","receipt_line_id","position")
);
--> statement-breakpoint
CREATE TABLE "job_receipt_lines" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"receipt_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"issue_line_id" uuid NOT NULL,
	"cleared_qty" numeric(15, 3) NOT NULL,
	"unprocessed_qty" numeric(15, 3) NOT NULL,
	"written_off_qty" numeric(15, 3) NOT NULL,
	"taka_nos" json NOT NULL,
	"unprocessed_pieces" integer,
	"weight_kg" numeric(15, 3),
	"output_qty" numeric(15, 3) NOT NULL,
	"shrinkage_qty" numeric(15, 3),
	"shrinkage_pct" numeric(14, 2),
	"excess_qty" numeric(15, 3) NOT NULL,
	"charged_qty" numeric(15, 3) NOT NULL,
	"charged_unit" text NOT NULL,
	"job_rate" numeric(15, 3) NOT NULL,
	"charges" numeric(14, 2) NOT NULL,
	CONSTRAINT "job_receipt_lines_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_receipts" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"own_goods" boolean NOT NULL,
	"party_id" uuid NOT NULL,
	"entered_at" timestamptz NOT NULL,
	"party" json NOT NULL,
	"company" json NOT NULL,
	"challan_no" text,
	"remarks" text,
	"cancel_reason" text,
	"vehicle_no" text,
	"distance_km" integer,
	"transporter" text,
	"transporter_id" text,
	"lr_no" text,
	"lr_date" date,
	"bales" integer,
	"station" text,
	"ewb_no" text,
	"ewb_date" timestamptz,
	"ewb_valid_until" timestamptz,
	"outcome_unknown" boolean NOT NULL,
	"portal_test" boolean NOT NULL,
	"challan_date" date,
	"sale_id" uuid,
	CONSTRAINT "job_receipts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamptz NOT NULL,
	"role" text NOT NULL,
	"can_add" boolean NOT NULL,
	"can_edit" boolean NOT NULL,
	"can_delete" boolean NOT NULL,
	"can_view_reports" boolean NOT NULL,
	"broker_party_id" uuid,
	CONSTRAINT "invitations_company_id_email_pk" PRIMARY KEY("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "voucher_lines" (
	"company_id" uuid NOT NULL,
	"voucher_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"account_id" uuid,
	"party_id" uuid,
	"side" text,
	"debit" numeric(14, 2) NOT NULL,
	"credit" numeric(14, 2) NOT NULL,
	CONSTRAINT "voucher_lines_company_id_voucher_id_position_pk" PRIMARY KEY("company_id","voucher_id","position"),
	CONSTRAINT "voucher_lines_target" CHECK (("voucher_lines"."account_id" is null) <> ("voucher_lines"."party_id" is null))
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"entered_at" timestamptz NOT NULL,
	"party_id" uuid,
	"for_account_id" uuid,
	"refund" boolean NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"mode" text,
	"account_id" uuid,
	"instrument_no" text,
	"narration" text,
	"bounced_on" date,
	"cancel_reason" text,
	"notices" json NOT NULL,
	CONSTRAINT "vouchers_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "vouchers_amount" CHECK ("vouchers"."amount" >= 0),
	CONSTRAINT "vouchers_bounce" CHECK ("vouchers"."bounced_on" >= "vouchers"."date")
);
--> statement-breakpoint
CREATE TABLE "msme_terms" (
	"company_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"from" date NOT NULL,
	"is_msme" boolean NOT NULL,
	"udyam_no" text,
	"pan" text,
	"msme_category" text,
	"is_trader" boolean NOT NULL,
	"agreed_days" integer,
	CONSTRAINT "msme_terms_company_id_party_id_from_pk" PRIMARY KEY("company_id","party_id","from")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"company_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"rate" numeric(15, 3) NOT NULL,
	"discount_pct" numeric(15, 3) NOT NULL,
	"design" text,
	"shade" text,
	"amount" numeric(14, 2) NOT NULL,
	"billed_qty" numeric(15, 3) NOT NULL,
	CONSTRAINT "order_lines_company_id_order_id_id_pk" PRIMARY KEY("company_id","order_id","id"),
	CONSTRAINT "order_lines_figures" CHECK ("order_lines"."qty" > 0 and "order_lines"."rate" >= 0 and "order_lines"."billed_qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"number" text NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"due_date" date NOT NULL,
	"entered_at" timestamptz NOT NULL,
	"party_id" uuid NOT NULL,
	"broker_id" uuid,
	"reference" text,
	"remarks" text,
	"total" numeric(14, 2) NOT NULL,
	"closed_short_on" date,
	"end_reason" text,
	CONSTRAINT "orders_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "orders_due" CHECK ("orders"."due_date" >= "orders"."date")
);
--> statement-breakpoint
CREATE TABLE "opening_bills" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"party_id" uuid NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"due_date" date NOT NULL,
	"accepted_on" date,
	"amount" numeric(14, 2) NOT NULL,
	CONSTRAINT "opening_bills_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "opening_bills_amount" CHECK ("opening_bills"."amount" <> 0)
);
--> statement-breakpoint
CREATE TABLE "eway_bills" (
	"company_id" uuid NOT NULL,
	"path" text NOT NULL,
	"document_id" uuid NOT NULL,
	"ewb_no" text NOT NULL,
	"party_id" uuid NOT NULL,
	"made_at" timestamptz NOT NULL,
	"valid_until" timestamptz,
	"cancelled_at" timestamptz,
	"test" boolean NOT NULL,
	"typed" boolean NOT NULL,
	"consignment" json NOT NULL,
	"dispatch" json NOT NULL,
	"legs" json NOT NULL,
	CONSTRAINT "eway_bills_company_id_ewb_no_pk" PRIMARY KEY("company_id","ewb_no")
);
--> statement-breakpoint
CREATE TABLE "portal_states" (
	"company_id" uuid NOT NULL,
	"path" text NOT NULL,
	"document_id" uuid NOT NULL,
	"busy_until" timestamptz,
	"doubts" json NOT NULL,
	"sent" json NOT NULL,
	"other_irn" json,
	"other_eway" json,
	"signed_invoice" text,
	"irn_cancelled" boolean NOT NULL,
	CONSTRAINT "portal_states_company_id_document_id_pk" PRIMARY KEY("company_id","document_id")
);
--> statement-breakpoint
CREATE TABLE "report_views" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"report_type" text NOT NULL,
	"name" text NOT NULL,
	"columns" json NOT NULL,
	"filters" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gst_returns" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"form" text NOT NULL,
	"period" text NOT NULL,
	"span" text NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"reference" text NOT NULL,
	"filed_on" date NOT NULL,
	"set_off" json,
	CONSTRAINT "gst_returns_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "gstr2b_files" (
	"company_id" uuid NOT NULL,
	"month" date NOT NULL,
	"documents" json NOT NULL,
	CONSTRAINT "gstr2b_files_company_id_month_pk" PRIMARY KEY("company_id","month")
);
--> statement-breakpoint
CREATE TABLE "statutory_figures" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"figure" text NOT NULL,
	"state_code" text,
	"from" date NOT NULL,
	"checked_on" date NOT NULL,
	"values" json NOT NULL,
	CONSTRAINT "statutory_figures_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "tds_deductions" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"invoice_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"date" date NOT NULL,
	"reference" text NOT NULL,
	"section" text NOT NULL,
	"waived" boolean NOT NULL,
	"pan" text,
	"amount" numeric(14, 2) NOT NULL,
	"base" numeric(14, 2) NOT NULL,
	"pct" numeric(15, 3) NOT NULL,
	"tds" numeric(14, 2) NOT NULL,
	CONSTRAINT "tds_deductions_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_entries" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"number" text NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"entered_at" timestamptz NOT NULL,
	"reason" text NOT NULL,
	"cancel_reason" text,
	CONSTRAINT "stock_entries_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_entry_lines" (
	"company_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"pieces" integer,
	"rate" numeric(15, 3),
	CONSTRAINT "stock_entry_lines_company_id_entry_id_position_pk" PRIMARY KEY("company_id","entry_id","position"),
	CONSTRAINT "stock_entry_lines_qty" CHECK ("stock_entry_lines"."qty" > 0)
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_account" FOREIGN KEY ("company_id","account_id") REFERENCES "public"."accounts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parties" ADD CONSTRAINT "parties_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parties" ADD CONSTRAINT "parties_broker" FOREIGN KEY ("company_id","broker_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_months" ADD CONSTRAINT "account_months_account" FOREIGN KEY ("company_id","account_id") REFERENCES "public"."accounts"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues" ADD CONSTRAINT "dues_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_lines" ADD CONSTRAINT "ledger_lines_account" FOREIGN KEY ("company_id","account_id") REFERENCES "public"."accounts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_lines" ADD CONSTRAINT "ledger_lines_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_bill" FOREIGN KEY ("company_id","bill_id") REFERENCES "public"."dues"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_credit" FOREIGN KEY ("company_id","credit_id") REFERENCES "public"."dues"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_days" ADD CONSTRAINT "stock_days_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_levels" ADD CONSTRAINT "stock_levels_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_allocations" ADD CONSTRAINT "agency_allocations_payment" FOREIGN KEY ("company_id","payment_id") REFERENCES "public"."agency_payments"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_allocations" ADD CONSTRAINT "agency_allocations_bill" FOREIGN KEY ("company_id","bill_id") REFERENCES "public"."agency_bills"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_bills" ADD CONSTRAINT "agency_bills_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_bills" ADD CONSTRAINT "agency_bills_supplier" FOREIGN KEY ("company_id","supplier_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_bills" ADD CONSTRAINT "agency_bills_buyer" FOREIGN KEY ("company_id","buyer_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_invoice_lines" ADD CONSTRAINT "agency_invoice_lines_invoice" FOREIGN KEY ("company_id","agency_invoice_id") REFERENCES "public"."agency_invoices"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_invoice_lines" ADD CONSTRAINT "agency_invoice_lines_bill" FOREIGN KEY ("company_id","bill_id") REFERENCES "public"."agency_bills"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_invoices" ADD CONSTRAINT "agency_invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_invoices" ADD CONSTRAINT "agency_invoices_supplier" FOREIGN KEY ("company_id","supplier_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_invoices" ADD CONSTRAINT "agency_invoices_invoice" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_payments" ADD CONSTRAINT "agency_payments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_payments" ADD CONSTRAINT "agency_payments_supplier" FOREIGN KEY ("company_id","supplier_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agency_payments" ADD CONSTRAINT "agency_payments_buyer" FOREIGN KEY ("company_id","buyer_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_accounts" ADD CONSTRAINT "auth_accounts_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_auth_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."auth_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brokerage_bills" ADD CONSTRAINT "brokerage_bills_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brokerage_bills" ADD CONSTRAINT "brokerage_bills_broker" FOREIGN KEY ("company_id","broker_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brokerage_bills" ADD CONSTRAINT "brokerage_bills_invoice" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brokerage_lines" ADD CONSTRAINT "brokerage_lines_brokerage_bill" FOREIGN KEY ("company_id","brokerage_bill_id") REFERENCES "public"."brokerage_bills"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brokerage_lines" ADD CONSTRAINT "brokerage_lines_bill" FOREIGN KEY ("company_id","bill_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brokerage_lines" ADD CONSTRAINT "brokerage_lines_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_terms" ADD CONSTRAINT "commission_terms_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_terms" ADD CONSTRAINT "commission_terms_broker" FOREIGN KEY ("company_id","broker_id") REFERENCES "public"."parties"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_terms" ADD CONSTRAINT "commission_terms_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_invoice" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_account" FOREIGN KEY ("company_id","account_id") REFERENCES "public"."accounts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_broker" FOREIGN KEY ("company_id","broker_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_against" FOREIGN KEY ("company_id","against_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_bill_lines" ADD CONSTRAINT "job_bill_lines_bill" FOREIGN KEY ("company_id","bill_id") REFERENCES "public"."job_bills"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_bill_lines" ADD CONSTRAINT "job_bill_lines_receipt" FOREIGN KEY ("company_id","receipt_line_id") REFERENCES "public"."job_receipt_lines"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_bills" ADD CONSTRAINT "job_bills_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_bills" ADD CONSTRAINT "job_bills_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_bills" ADD CONSTRAINT "job_bills_invoice" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_bills" ADD CONSTRAINT "job_bills_claim" FOREIGN KEY ("company_id","claim_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_issues" ADD CONSTRAINT "job_issues_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_issues" ADD CONSTRAINT "job_issues_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_issues" ADD CONSTRAINT "job_issues_purchase" FOREIGN KEY ("company_id","purchase_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_lots" ADD CONSTRAINT "job_lots_issue" FOREIGN KEY ("company_id","issue_id") REFERENCES "public"."job_issues"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_lots" ADD CONSTRAINT "job_lots_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_outputs" ADD CONSTRAINT "job_outputs_line" FOREIGN KEY ("company_id","receipt_line_id") REFERENCES "public"."job_receipt_lines"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_outputs" ADD CONSTRAINT "job_outputs_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_receipt_lines" ADD CONSTRAINT "job_receipt_lines_receipt" FOREIGN KEY ("company_id","receipt_id") REFERENCES "public"."job_receipts"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_receipts" ADD CONSTRAINT "job_receipts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_receipts" ADD CONSTRAINT "job_receipts_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_lines" ADD CONSTRAINT "voucher_lines_voucher" FOREIGN KEY ("company_id","voucher_id") REFERENCES "public"."vouchers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_lines" ADD CONSTRAINT "voucher_lines_account" FOREIGN KEY ("company_id","account_id") REFERENCES "public"."accounts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_lines" ADD CONSTRAINT "voucher_lines_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_account" FOREIGN KEY ("company_id","account_id") REFERENCES "public"."accounts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_for_account" FOREIGN KEY ("company_id","for_account_id") REFERENCES "public"."accounts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "msme_terms" ADD CONSTRAINT "msme_terms_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order" FOREIGN KEY ("company_id","order_id") REFERENCES "public"."orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_broker" FOREIGN KEY ("company_id","broker_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_bills" ADD CONSTRAINT "opening_bills_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_bills" ADD CONSTRAINT "opening_bills_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gst_returns" ADD CONSTRAINT "gst_returns_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statutory_figures" ADD CONSTRAINT "statutory_figures_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tds_deductions" ADD CONSTRAINT "tds_deductions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tds_deductions" ADD CONSTRAINT "tds_deductions_invoice" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tds_deductions" ADD CONSTRAINT "tds_deductions_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_entries" ADD CONSTRAINT "stock_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_entry_lines" ADD CONSTRAINT "stock_entry_lines_entry" FOREIGN KEY ("company_id","entry_id") REFERENCES "public"."stock_entries"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_entry_lines" ADD CONSTRAINT "stock_entry_lines_item" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_by_record" ON "audit_entries" USING btree ("company_id","entity_id","seq");--> statement-breakpoint
CREATE INDEX "audit_by_time" ON "audit_entries" USING btree ("company_id","at","seq");--> statement-breakpoint
CREATE INDEX "audit_by_user" ON "audit_entries" USING btree ("company_id","user_email","at","seq");--> statement-breakpoint
CREATE INDEX "audit_by_entity" ON "audit_entries" USING btree ("company_id","entity","at","seq");--> statement-breakpoint
CREATE INDEX "audit_by_action" ON "audit_entries" USING btree ("company_id","action","at","seq");--> statement-breakpoint
CREATE INDEX "audit_by_party" ON "audit_entries" USING btree ("company_id","party_id","at","seq");--> statement-breakpoint
CREATE INDEX "audit_by_label" ON "audit_entries" USING btree ("company_id",lower("label"),"at","seq");--> statement-breakpoint
CREATE INDEX "audit_view_cancelled" ON "audit_entries" USING btree ("company_id","at","seq") WHERE cancels;--> statement-breakpoint
CREATE INDEX "audit_view_backdated" ON "audit_entries" USING btree ("company_id","at","seq") WHERE back_dated;--> statement-breakpoint
CREATE INDEX "audit_view_afterclose" ON "audit_entries" USING btree ("company_id","at","seq") WHERE touches <= closed_until;--> statement-breakpoint
CREATE INDEX "audit_view_sensitive" ON "audit_entries" USING btree ("company_id","at","seq") WHERE sensitive;--> statement-breakpoint
CREATE INDEX "document_numbers_company_id_document_id_index" ON "document_numbers" USING btree ("company_id","document_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_id_index" ON "accounts" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "items_id_index" ON "items" USING btree ("id");--> statement-breakpoint
CREATE INDEX "items_by_name" ON "items" USING btree ("company_id",lower("name"),"id");--> statement-breakpoint
CREATE UNIQUE INDEX "parties_id_index" ON "parties" USING btree ("id");--> statement-breakpoint
CREATE INDEX "parties_by_name" ON "parties" USING btree ("company_id",lower("name"),"id");--> statement-breakpoint
CREATE INDEX "dues_company_id_source_id_index" ON "dues" USING btree ("company_id","source_id");--> statement-breakpoint
CREATE INDEX "dues_open" ON "dues" USING btree ("company_id","side","party_id","date") WHERE "dues"."balance" <> 0;--> statement-breakpoint
CREATE INDEX "ledger_lines_company_id_account_id_date_index" ON "ledger_lines" USING btree ("company_id","account_id","date");--> statement-breakpoint
CREATE INDEX "ledger_lines_company_id_party_id_date_index" ON "ledger_lines" USING btree ("company_id","party_id","date") WHERE "ledger_lines"."party_id" is not null;--> statement-breakpoint
CREATE INDEX "settlements_company_id_bill_id_index" ON "settlements" USING btree ("company_id","bill_id");--> statement-breakpoint
CREATE INDEX "settlements_company_id_credit_id_index" ON "settlements" USING btree ("company_id","credit_id");--> statement-breakpoint
CREATE INDEX "settlements_company_id_date_index" ON "settlements" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "stock_moves_company_id_item_id_date_index" ON "stock_moves" USING btree ("company_id","item_id","date");--> statement-breakpoint
CREATE INDEX "stock_moves_opening_lot" ON "stock_moves" USING btree ("company_id","lot_id") WHERE "stock_moves"."lot_qty" > 0;--> statement-breakpoint
CREATE INDEX "stock_moves_drawing" ON "stock_moves" USING btree ("company_id","draws_on") WHERE "stock_moves"."draws_on" is not null;--> statement-breakpoint
CREATE INDEX "agency_allocations_company_id_bill_id_index" ON "agency_allocations" USING btree ("company_id","bill_id");--> statement-breakpoint
CREATE UNIQUE INDEX "agency_bills_id_index" ON "agency_bills" USING btree ("id");--> statement-breakpoint
CREATE INDEX "agency_bills_company_id_date_id_index" ON "agency_bills" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "agency_bills_company_id_supplier_id_buyer_id_index" ON "agency_bills" USING btree ("company_id","supplier_id","buyer_id");--> statement-breakpoint
CREATE INDEX "agency_invoice_lines_company_id_bill_id_index" ON "agency_invoice_lines" USING btree ("company_id","bill_id");--> statement-breakpoint
CREATE UNIQUE INDEX "agency_invoices_id_index" ON "agency_invoices" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "agency_invoices_company_id_invoice_id_index" ON "agency_invoices" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE UNIQUE INDEX "agency_payments_id_index" ON "agency_payments" USING btree ("id");--> statement-breakpoint
CREATE INDEX "agency_payments_company_id_date_id_index" ON "agency_payments" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "auth_accounts_user_id_index" ON "auth_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "backups_company_id_for_day_index" ON "backups" USING btree ("company_id","for_day");--> statement-breakpoint
CREATE UNIQUE INDEX "brokerage_bills_id_index" ON "brokerage_bills" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "brokerage_bills_company_id_invoice_id_index" ON "brokerage_bills" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE INDEX "brokerage_bills_company_id_broker_id_index" ON "brokerage_bills" USING btree ("company_id","broker_id");--> statement-breakpoint
CREATE INDEX "brokerage_lines_company_id_broker_id_bill_id_index" ON "brokerage_lines" USING btree ("company_id","broker_id","bill_id");--> statement-breakpoint
CREATE UNIQUE INDEX "commission_terms_id_index" ON "commission_terms" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_id_index" ON "invoices" USING btree ("id");--> statement-breakpoint
CREATE INDEX "invoices_by_date" ON "invoices" USING btree ("company_id","kind","date","entered_at","id");--> statement-breakpoint
CREATE INDEX "invoices_by_party" ON "invoices" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE INDEX "invoices_by_bill" ON "invoices" USING btree ("company_id","against_id") WHERE "invoices"."against_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices_by_order" ON "invoices" USING btree ("company_id","order_id") WHERE "invoices"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "job_bill_lines_company_id_bill_id_index" ON "job_bill_lines" USING btree ("company_id","bill_id");--> statement-breakpoint
CREATE UNIQUE INDEX "job_bills_id_index" ON "job_bills" USING btree ("id");--> statement-breakpoint
CREATE INDEX "job_bills_company_id_party_id_date_index" ON "job_bills" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE INDEX "job_bills_company_id_invoice_id_index" ON "job_bills" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE INDEX "job_bills_company_id_claim_id_index" ON "job_bills" USING btree ("company_id","claim_id") WHERE "job_bills"."claim_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "job_issues_id_index" ON "job_issues" USING btree ("id");--> statement-breakpoint
CREATE INDEX "job_issues_by_date" ON "job_issues" USING btree ("company_id","date","entered_at","id");--> statement-breakpoint
CREATE INDEX "job_issues_by_party" ON "job_issues" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE INDEX "job_issues_by_purchase" ON "job_issues" USING btree ("company_id","purchase_id") WHERE "job_issues"."purchase_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "job_lots_id_index" ON "job_lots" USING btree ("id");--> statement-breakpoint
CREATE INDEX "job_lots_company_id_issue_id_index" ON "job_lots" USING btree ("company_id","issue_id");--> statement-breakpoint
CREATE INDEX "job_lots_company_id_item_id_index" ON "job_lots" USING btree ("company_id","item_id");--> statement-breakpoint
CREATE INDEX "job_lots_pending" ON "job_lots" USING btree ("company_id","first_date") WHERE "job_lots"."pending_qty" > 0;--> statement-breakpoint
CREATE INDEX "job_lots_company_id_from_lot_id_index" ON "job_lots" USING btree ("company_id","from_lot_id") WHERE "job_lots"."from_lot_id" is not null;--> statement-breakpoint
CREATE INDEX "job_lots_company_id_from_receipt_line_id_index" ON "job_lots" USING btree ("company_id","from_receipt_line_id") WHERE "job_lots"."from_receipt_line_id" is not null;--> statement-breakpoint
CREATE INDEX "job_lots_company_id_reprocess_of_lot_id_index" ON "job_lots" USING btree ("company_id","reprocess_of_lot_id") WHERE "job_lots"."reprocess_of_lot_id" is not null;--> statement-breakpoint
CREATE INDEX "job_receipt_lines_company_id_receipt_id_index" ON "job_receipt_lines" USING btree ("company_id","receipt_id");--> statement-breakpoint
CREATE INDEX "job_receipt_lines_company_id_issue_line_id_index" ON "job_receipt_lines" USING btree ("company_id","issue_line_id");--> statement-breakpoint
CREATE UNIQUE INDEX "job_receipts_id_index" ON "job_receipts" USING btree ("id");--> statement-breakpoint
CREATE INDEX "job_receipts_by_date" ON "job_receipts" USING btree ("company_id","date","entered_at","id");--> statement-breakpoint
CREATE INDEX "job_receipts_by_party" ON "job_receipts" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE INDEX "job_receipts_by_sale" ON "job_receipts" USING btree ("company_id","sale_id") WHERE "job_receipts"."sale_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_code_index" ON "invitations" USING btree ("code");--> statement-breakpoint
CREATE UNIQUE INDEX "vouchers_id_index" ON "vouchers" USING btree ("id");--> statement-breakpoint
CREATE INDEX "vouchers_by_date" ON "vouchers" USING btree ("company_id","date","entered_at","id");--> statement-breakpoint
CREATE INDEX "vouchers_by_party" ON "vouchers" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE INDEX "order_lines_company_id_item_id_index" ON "order_lines" USING btree ("company_id","item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_id_index" ON "orders" USING btree ("id");--> statement-breakpoint
CREATE INDEX "orders_by_date" ON "orders" USING btree ("company_id","kind","date","entered_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_party" ON "orders" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE INDEX "orders_pending" ON "orders" USING btree ("company_id","kind","due_date") WHERE "orders"."status" in ('open', 'partlyBilled');--> statement-breakpoint
CREATE UNIQUE INDEX "opening_bills_id_index" ON "opening_bills" USING btree ("id");--> statement-breakpoint
CREATE INDEX "opening_bills_company_id_party_id_date_index" ON "opening_bills" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "eway_bills_one_a_document" ON "eway_bills" USING btree ("company_id","document_id") WHERE "eway_bills"."cancelled_at" is null;--> statement-breakpoint
CREATE INDEX "eway_bills_by_party" ON "eway_bills" USING btree ("company_id","party_id","made_at");--> statement-breakpoint
CREATE INDEX "eway_bills_by_end" ON "eway_bills" USING btree ("company_id","valid_until");--> statement-breakpoint
CREATE INDEX "portal_states_in_doubt" ON "portal_states" USING btree ("company_id") WHERE json_array_length("portal_states"."doubts") > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "report_views_user_id_report_type_name_index" ON "report_views" USING btree ("user_id","report_type","name");--> statement-breakpoint
CREATE UNIQUE INDEX "gst_returns_id_index" ON "gst_returns" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "gst_returns_company_id_form_to_index" ON "gst_returns" USING btree ("company_id","form","to");--> statement-breakpoint
CREATE UNIQUE INDEX "statutory_figures_id_index" ON "statutory_figures" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "tds_deductions_id_index" ON "tds_deductions" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "tds_deductions_company_id_invoice_id_index" ON "tds_deductions" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE INDEX "tds_deductions_company_id_party_id_date_index" ON "tds_deductions" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "stock_entries_id_index" ON "stock_entries" USING btree ("id");--> statement-breakpoint
CREATE INDEX "stock_entries_by_date" ON "stock_entries" USING btree ("company_id","date","entered_at","id");