CREATE TYPE "public"."moment_state" AS ENUM('open', 'revealed', 'expired');--> statement-breakpoint
CREATE TYPE "public"."date_kind" AS ENUM('custom', 'milestone');--> statement-breakpoint
CREATE TYPE "public"."entry_kind" AS ENUM('ritual', 'match', 'photo', 'note', 'bloom', 'milestone');--> statement-breakpoint
CREATE TYPE "public"."ritual_state" AS ENUM('open', 'half', 'revealed');--> statement-breakpoint
CREATE TYPE "public"."ritual_type" AS ENUM('picks', 'wyr', 'question');--> statement-breakpoint
CREATE TYPE "public"."action_kind" AS ENUM('answer', 'doodle', 'photo', 'tap', 'nudge', 'note');--> statement-breakpoint
CREATE TYPE "public"."couple_status" AS ENUM('pending', 'active', 'dissolved');--> statement-breakpoint
CREATE TABLE "one_time_secrets" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"result" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "receipts_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"widget_token_hash" text,
	"push_token" text,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_widget_token_hash_unique" UNIQUE("widget_token_hash"),
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"tries" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"apple_subject" text,
	"apple_refresh_token" text,
	"display_name" text,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"reminder_hour" smallint,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_apple_subject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "doodles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"prompt" text,
	"state" "moment_state" DEFAULT 'open' NOT NULL,
	"started_by" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"body" text NOT NULL,
	"open_at" timestamp (3) with time zone NOT NULL,
	"opened_at" timestamp (3) with time zone,
	"announced" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nudges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"emoji" text
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"moment_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"couple_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"kind" date_kind NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"yearly" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keepsake_entries" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"day" date NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "keepsake_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "entry_kind" NOT NULL,
	"ref_id" uuid NOT NULL,
	CONSTRAINT "keepsake_entries_couple_id_day_position_pk" PRIMARY KEY("couple_id","day","position")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"ritual_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"couple_id" uuid NOT NULL,
	"values" text[] NOT NULL,
	"because" text,
	"line" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answers_ritual_id_user_id_pk" PRIMARY KEY("ritual_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rituals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"couple_id" uuid NOT NULL,
	"day" date NOT NULL,
	"type" "ritual_type" NOT NULL,
	"state" "ritual_state" DEFAULT 'open' NOT NULL,
	"awaiting" text DEFAULT 'both',
	"bank_id" text NOT NULL,
	"title" text NOT NULL,
	"talk" text NOT NULL,
	"prompts" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "actions" (
	"couple_id" uuid NOT NULL,
	"point" integer NOT NULL,
	"seat" text NOT NULL,
	"kind" "action_kind" NOT NULL,
	"day" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "actions_couple_id_day_point_pk" PRIMARY KEY("couple_id","day","point")
);
--> statement-breakpoint
CREATE TABLE "couples" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" "couple_status" DEFAULT 'pending' NOT NULL,
	"invite_code" text,
	"code_expires_at" timestamp (3) with time zone NOT NULL,
	"start_date" date,
	"timezone" text NOT NULL,
	"zone_change" jsonb,
	"skipped_days" text[] DEFAULT '{}' NOT NULL,
	"paired_on" date NOT NULL,
	"filled_through" date NOT NULL,
	"planted_on" date NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"streak" integer DEFAULT 0 NOT NULL,
	"best_streak" integer DEFAULT 0 NOT NULL,
	"last_active_day" date,
	"rituals_revealed" integer DEFAULT 0 NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "couples_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"couple_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seat" text NOT NULL,
	"current" boolean DEFAULT true NOT NULL,
	"display_name" text NOT NULL,
	"timezone" text NOT NULL,
	"notices" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "members_couple_id_seat_pk" PRIMARY KEY("couple_id","seat")
);
--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doodles" ADD CONSTRAINT "doodles_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doodles" ADD CONSTRAINT "doodles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_started_by_users_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nudges" ADD CONSTRAINT "nudges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_moment_id_moments_id_fk" FOREIGN KEY ("moment_id") REFERENCES "public"."moments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blooms" ADD CONSTRAINT "blooms_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dates" ADD CONSTRAINT "dates_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keepsake_entries" ADD CONSTRAINT "keepsake_entries_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_ritual_id_rituals_id_fk" FOREIGN KEY ("ritual_id") REFERENCES "public"."rituals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rituals" ADD CONSTRAINT "rituals_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "actions" ADD CONSTRAINT "actions_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_couple_id_couples_id_fk" FOREIGN KEY ("couple_id") REFERENCES "public"."couples"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "receipts_created_at_index" ON "receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "doodles_couple_id_created_at_id_index" ON "doodles" USING btree ("couple_id","created_at","id");--> statement-breakpoint
CREATE INDEX "doodles_user_id_couple_id_created_at_index" ON "doodles" USING btree ("user_id","couple_id","created_at");--> statement-breakpoint
CREATE INDEX "moments_couple_id_started_at_id_index" ON "moments" USING btree ("couple_id","started_at","id");--> statement-breakpoint
CREATE INDEX "moments_started_by_index" ON "moments" USING btree ("started_by");--> statement-breakpoint
CREATE UNIQUE INDEX "moments_one_open" ON "moments" USING btree ("couple_id") WHERE "moments"."state" = 'open';--> statement-breakpoint
CREATE INDEX "notes_couple_id_created_at_id_index" ON "notes" USING btree ("couple_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notes_user_id_index" ON "notes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notes_unopened" ON "notes" USING btree ("couple_id","open_at","id") WHERE "notes"."opened_at" is null;--> statement-breakpoint
CREATE INDEX "notes_unannounced" ON "notes" USING btree ("open_at") WHERE not "notes"."announced";--> statement-breakpoint
CREATE INDEX "nudges_user_id_day_index" ON "nudges" USING btree ("user_id","day");--> statement-breakpoint
CREATE INDEX "nudges_couple_id_day_index" ON "nudges" USING btree ("couple_id","day");--> statement-breakpoint
CREATE UNIQUE INDEX "photos_moment_id_user_id_index" ON "photos" USING btree ("moment_id","user_id");--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_couple_id_index" ON "photos" USING btree ("couple_id");--> statement-breakpoint
CREATE UNIQUE INDEX "blooms_couple_id_generation_index" ON "blooms" USING btree ("couple_id","generation");--> statement-breakpoint
CREATE INDEX "dates_couple_id_index" ON "dates" USING btree ("couple_id");--> statement-breakpoint
CREATE UNIQUE INDEX "keepsake_entries_ref_id_kind_index" ON "keepsake_entries" USING btree ("ref_id","kind");--> statement-breakpoint
CREATE INDEX "answers_user_id_index" ON "answers" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rituals_couple_id_day_index" ON "rituals" USING btree ("couple_id","day");--> statement-breakpoint
CREATE INDEX "rituals_unfinished" ON "rituals" USING btree ("couple_id","awaiting","state","day") WHERE "rituals"."awaiting" is not null;--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_current_world" ON "members" USING btree ("user_id") WHERE "members"."current";