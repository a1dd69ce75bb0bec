CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
-- The checkpoints follow from the moves, and the next read works them out again with the new column.
TRUNCATE "stock_days";--> statement-breakpoint
UPDATE "stock_levels" l SET "stale_from" = (SELECT min("date") FROM "stock_moves" m WHERE m."company_id" = l."company_id" AND m."item_id" = l."item_id");--> statement-breakpoint
ALTER TABLE "stock_days" ADD COLUMN "received" numeric NOT NULL;--> statement-breakpoint
CREATE INDEX "invoices_by_words" ON "invoices" USING gin ((coalesce(number, '') || ' ' || coalesce(supplier_no, '')) gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "invoices_not_posted" ON "invoices" USING btree ("company_id","status","kind","date") WHERE "invoices"."status" <> 'posted';--> statement-breakpoint
CREATE INDEX "invoices_brokered" ON "invoices" USING btree ("company_id","date","id","broker_id","party_id","kind","type","against_id","goods_returned","commission_pct","taxable") WHERE "invoices"."broker_id" is not null and "invoices"."status" = 'posted';--> statement-breakpoint
CREATE INDEX "vouchers_by_account" ON "vouchers" USING btree ("company_id","for_account_id") WHERE "vouchers"."for_account_id" is not null;--> statement-breakpoint
CREATE INDEX "vouchers_by_words" ON "vouchers" USING gin ((coalesce(number, '') || ' ' || coalesce(instrument_no, '') || ' ' || coalesce(narration, '')) gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "orders_by_words" ON "orders" USING gin ((coalesce(number, '') || ' ' || coalesce(reference, '')) gin_trgm_ops) WITH (gin_pending_list_limit=128);
