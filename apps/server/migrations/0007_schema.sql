CREATE TABLE "counted_orders" (
	"order_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "popularity" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"units" integer NOT NULL,
	"changed_by" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "missed_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phrase" text NOT NULL,
	"times" integer NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "missed_searches_phrase_unique" UNIQUE("phrase")
);
--> statement-breakpoint
CREATE TABLE "search_texts" (
	"product_seq" bigint PRIMARY KEY NOT NULL,
	"product_id" uuid,
	"digest" text NOT NULL,
	"words" "tsvector" NOT NULL,
	CONSTRAINT "search_texts_productId_unique" UNIQUE("product_id")
);
--> statement-breakpoint
CREATE TABLE "synonyms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phrase" text NOT NULL,
	"meaning" text NOT NULL
);
--> statement-breakpoint
DROP INDEX "listing_words_index";--> statement-breakpoint
ALTER TABLE "listing" ALTER COLUMN "in_stock" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "listing" ALTER COLUMN "price" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "listing" ALTER COLUMN "rating" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "listing" ALTER COLUMN "words" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "listing" ADD COLUMN "variants" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "listing" ADD COLUMN "changed_by" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "search_texts" ADD CONSTRAINT "search_texts_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "popularity_changed_by_index" ON "popularity" USING btree ("changed_by");--> statement-breakpoint
CREATE INDEX "search_texts_words_index" ON "search_texts" USING gin ("words") WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "search_texts_deleted_index" ON "search_texts" USING btree ("product_seq") WHERE product_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "synonyms_phrase_meaning_index" ON "synonyms" USING btree ("phrase","meaning");--> statement-breakpoint
CREATE INDEX "listing_changed_by_index" ON "listing" USING btree ("changed_by");