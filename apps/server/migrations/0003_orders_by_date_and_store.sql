DROP INDEX "orders_created_at_index";--> statement-breakpoint
CREATE INDEX "orders_created_at_store_id_index" ON "orders" USING btree ("created_at","store_id");