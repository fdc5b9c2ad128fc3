CREATE TABLE "chat_blocks" (
	"profile_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "chat_blocks_profile_id_blocked_id_pk" PRIMARY KEY("profile_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"revision" integer NOT NULL,
	"profile_id" uuid,
	"staff_id" uuid,
	"sender_role" text NOT NULL,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"state" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_sender" CHECK (num_nonnulls(profile_id, staff_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "chat_mutes" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid,
	"staff_id" uuid,
	"message_id" uuid,
	"ratio" real NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_photos_messageId_unique" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "chat_reads" (
	"profile_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "chat_reads_profile_id_room_id_pk" PRIMARY KEY("profile_id","room_id")
);
--> statement-breakpoint
CREATE TABLE "chat_reports" (
	"message_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	CONSTRAINT "chat_reports_message_id_profile_id_pk" PRIMARY KEY("message_id","profile_id")
);
--> statement-breakpoint
CREATE TABLE "chat_rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"title" text DEFAULT '' NOT NULL,
	"about" text DEFAULT '' NOT NULL,
	"icon" text DEFAULT 'chats' NOT NULL,
	"age_min_months" integer,
	"age_max_months" integer,
	"archived" boolean DEFAULT false NOT NULL,
	"owner_id" uuid,
	"child_id" uuid,
	"open" boolean DEFAULT false NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"assignee_id" uuid,
	CONSTRAINT "chat_rooms_childId_unique" UNIQUE("child_id"),
	CONSTRAINT "private_room_has_owner" CHECK ((kind = 'community') = (owner_id is null)),
	CONSTRAINT "doctor_room_has_child" CHECK ((kind = 'doctor') = (child_id is not null))
);
--> statement-breakpoint
ALTER TABLE "chat_blocks" ADD CONSTRAINT "chat_blocks_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_blocks" ADD CONSTRAINT "chat_blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_room_id_chat_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."chat_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_mutes" ADD CONSTRAINT "chat_mutes_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_photos" ADD CONSTRAINT "chat_photos_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_photos" ADD CONSTRAINT "chat_photos_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_photos" ADD CONSTRAINT "chat_photos_message_id_chat_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."chat_messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_reads" ADD CONSTRAINT "chat_reads_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_reads" ADD CONSTRAINT "chat_reads_room_id_chat_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."chat_rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_reports" ADD CONSTRAINT "chat_reports_message_id_chat_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."chat_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_reports" ADD CONSTRAINT "chat_reports_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_rooms" ADD CONSTRAINT "chat_rooms_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_rooms" ADD CONSTRAINT "chat_rooms_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_rooms" ADD CONSTRAINT "chat_rooms_assignee_id_staff_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."staff"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_blocks_blocked_id_index" ON "chat_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_room_id_seq_index" ON "chat_messages" USING btree ("room_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_room_id_revision_index" ON "chat_messages" USING btree ("room_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "one_message_for_client_id" ON "chat_messages" USING btree ("room_id","client_id",coalesce(profile_id, staff_id));--> statement-breakpoint
CREATE INDEX "chat_messages_profile_id_index" ON "chat_messages" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "messages_awaiting_verdict" ON "chat_messages" USING btree ("created_at") WHERE state in ('reported', 'hidden');--> statement-breakpoint
CREATE INDEX "chat_photos_profile_id_index" ON "chat_photos" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "chat_reads_room_id_index" ON "chat_reads" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "chat_reports_profile_id_index" ON "chat_reports" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "chat_rooms_owner_id_index" ON "chat_rooms" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "chat_rooms_kind_open_last_message_at_index" ON "chat_rooms" USING btree ("kind","open","last_message_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_support_room" ON "chat_rooms" USING btree ("owner_id") WHERE kind = 'support';