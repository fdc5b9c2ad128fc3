DROP INDEX "orders_delivered_at_index";--> statement-breakpoint
CREATE INDEX "order_lines_variant_id_index" ON "order_lines" USING btree ("variant_id");--> statement-breakpoint
CREATE INDEX "orders_delivered_at_store_id_total_earned_bonus_spent_index" ON "orders" USING btree ("delivered_at","store_id","total","earned","bonus_spent") WHERE delivered_at is not null;