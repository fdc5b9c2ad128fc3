ALTER TABLE "listing" DROP COLUMN "in_stock";--> statement-breakpoint
ALTER TABLE "listing" DROP COLUMN "price";--> statement-breakpoint
ALTER TABLE "listing" DROP COLUMN "age_from";--> statement-breakpoint
ALTER TABLE "listing" DROP COLUMN "age_to";--> statement-breakpoint
ALTER TABLE "listing" DROP COLUMN "rating";--> statement-breakpoint
ALTER TABLE "listing" DROP COLUMN "words";