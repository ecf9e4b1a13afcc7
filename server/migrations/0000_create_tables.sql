CREATE TABLE "idempotency_keys" (
	"caller_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"request_hash" text NOT NULL,
	"resource_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_caller_id_key_hash_pk" PRIMARY KEY("caller_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"scopes" text[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "api_keys_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "access_tokens_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "access_tokens_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "consent_records" (
	"sequence_number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "consent_records_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"is_granted" boolean NOT NULL,
	"text_version" text NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"avatar_id" text DEFAULT 'adult-1' NOT NULL,
	"language" text NOT NULL,
	"reminder_alerts_enabled" boolean DEFAULT false NOT NULL,
	"event_alerts_enabled" boolean DEFAULT false NOT NULL,
	"marketing_consent" boolean DEFAULT false NOT NULL,
	"tracking_consent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" text PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"job_title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"icon" text NOT NULL,
	"min_age" integer NOT NULL,
	"max_age" integer NOT NULL,
	"duration_min" integer NOT NULL,
	"currency_delta" integer NOT NULL,
	"start_times" text[] NOT NULL,
	"zone_id" text NOT NULL,
	"zone_name" jsonb NOT NULL,
	"node_id" text NOT NULL,
	"floor" integer NOT NULL,
	"pin_x" integer NOT NULL,
	"pin_y" integer NOT NULL,
	"sort_index" integer NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"date" date NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"zone_id" text NOT NULL,
	"location_id" text,
	"location_name" jsonb NOT NULL,
	"node_id" text NOT NULL,
	"floor" integer NOT NULL,
	"is_imported" boolean NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" text PRIMARY KEY NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"is_imported" boolean NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_types" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" jsonb NOT NULL,
	"price_kurus" integer NOT NULL,
	"min_age" integer,
	"max_age" integer,
	"sort_index" integer DEFAULT 0 NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venue_settings" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"entry_grant_amount" integer NOT NULL,
	"contact" jsonb NOT NULL,
	"map" jsonb NOT NULL,
	CONSTRAINT "venue_settings_single_row" CHECK ("venue_settings"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "families" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "families_ownerUserId_unique" UNIQUE("owner_user_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"creator_member_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text,
	"role" text NOT NULL,
	"spend_limit_daily_kurus" integer,
	"can_view_child_ids" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"name" text,
	"avatar_id" text,
	"birth_date" date,
	"wristband_code" text,
	"wristband_released_at" timestamp with time zone,
	"spend_limit_daily_kurus" integer,
	"can_view_child_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "members_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "members_wristband_code_unique" UNIQUE("wristband_code"),
	CONSTRAINT "members_child_has_no_user" CHECK (("members"."role" = 'child') = ("members"."user_id" IS NULL)),
	CONSTRAINT "members_child_has_profile" CHECK ("members"."role" <> 'child' OR num_nulls("members"."name", "members"."avatar_id", "members"."birth_date") = 0),
	CONSTRAINT "members_spend_limit_not_negative" CHECK ("members"."spend_limit_daily_kurus" >= 0)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"sequence_number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"link" text,
	"deduplication_key" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "order_holders" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"holders_by_line" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1),
	"family_id" uuid,
	"user_id" uuid,
	"session_id" uuid NOT NULL,
	"lines" jsonb NOT NULL,
	"seat_count" integer NOT NULL,
	"total_kurus" integer NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"charge_id" uuid,
	"refund_note" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"failed_at" timestamp with time zone,
	"refunded_at" timestamp with time zone,
	CONSTRAINT "orders_sequenceNumber_unique" UNIQUE("sequence_number"),
	CONSTRAINT "orders_chargeId_unique" UNIQUE("charge_id"),
	CONSTRAINT "orders_seat_count_positive" CHECK ("orders"."seat_count" > 0),
	CONSTRAINT "orders_failed_has_reason" CHECK (("orders"."status" = 'failed') = ("orders"."failure_reason" IS NOT NULL)),
	CONSTRAINT "orders_payment_has_charge" CHECK ("orders"."status" IN ('draft', 'failed') OR "orders"."total_kurus" = 0 OR "orders"."charge_id" IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"method" text NOT NULL,
	"user_id" uuid,
	"amount_kurus" integer NOT NULL,
	"status" text NOT NULL,
	"accepted_payment_id" text,
	"card_brand" text,
	"card_last4" text,
	"payment_url" text,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"next_lookup_at" timestamp with time zone,
	"last_polled_at" timestamp with time zone,
	CONSTRAINT "charges_amount_positive" CHECK ("charges"."amount_kurus" > 0)
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"priority" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "payment_methods_userId_token_unique" UNIQUE("user_id","token")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"charge_id" uuid NOT NULL,
	"payment_id" text NOT NULL,
	"amount_kurus" integer NOT NULL,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"next_attempt_at" timestamp with time zone NOT NULL,
	CONSTRAINT "refunds_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "plan_items" (
	"plan_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"activity_id" text,
	"event_id" text,
	"start_time" text,
	"member_id" uuid,
	"sort_index" integer NOT NULL,
	CONSTRAINT "plan_items_plan_id_id_pk" PRIMARY KEY("plan_id","id"),
	CONSTRAINT "plan_items_one_reference" CHECK (num_nonnulls("plan_items"."activity_id", "plan_items"."event_id") = 1),
	CONSTRAINT "plan_items_activity_has_start_time" CHECK (("plan_items"."activity_id" IS NULL) = ("plan_items"."start_time" IS NULL))
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"date" date NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "plans_one_per_family_and_date" UNIQUE("family_id","date")
);
--> statement-breakpoint
CREATE TABLE "erasure_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel" text NOT NULL,
	"scope" text NOT NULL,
	"child_count" integer NOT NULL,
	"erased_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "purchases_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid,
	"charge_id" uuid,
	"amount_kurus" integer NOT NULL,
	"merchant_point" text NOT NULL,
	"items" jsonb NOT NULL,
	"status" text NOT NULL,
	"decline_reason" text,
	"card_brand" text,
	"card_last4" text,
	"venue_date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"refunded_at" timestamp with time zone,
	CONSTRAINT "purchases_chargeId_unique" UNIQUE("charge_id"),
	CONSTRAINT "purchases_amount_positive" CHECK ("purchases"."amount_kurus" > 0),
	CONSTRAINT "purchases_declined_has_reason" CHECK (("purchases"."status" = 'declined') = ("purchases"."decline_reason" IS NOT NULL)),
	CONSTRAINT "purchases_refunded_has_time" CHECK (("purchases"."status" = 'refunded') = ("purchases"."refunded_at" IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"capacity" integer NOT NULL,
	"taken_seat_count" integer DEFAULT 0 NOT NULL,
	"cancelled_at" timestamp with time zone,
	"is_imported" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sessions_seats_within_capacity" CHECK ("sessions"."taken_seat_count" BETWEEN 0 AND "sessions"."capacity")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"seat_index" integer NOT NULL,
	"member_id" uuid,
	"kind" text NOT NULL,
	"min_age" integer,
	"max_age" integer,
	"qr_payload" text NOT NULL,
	"code" text NOT NULL,
	"status" text NOT NULL,
	"used_at" timestamp with time zone,
	CONSTRAINT "tickets_qrPayload_unique" UNIQUE("qr_payload"),
	CONSTRAINT "tickets_code_unique" UNIQUE("code"),
	CONSTRAINT "tickets_issued_once" UNIQUE("order_id","seat_index"),
	CONSTRAINT "tickets_used_has_time" CHECK ("tickets"."status" <> 'used' OR "tickets"."used_at" IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "currency_transactions" (
	"member_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "currency_transactions_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"posting_id" uuid NOT NULL,
	"type" text NOT NULL,
	"category" text GENERATED ALWAYS AS (CASE "type" WHEN 'earn' THEN 'earn' WHEN 'entry_grant' THEN 'earn' WHEN 'spend' THEN 'spend' ELSE 'transfer' END) STORED NOT NULL,
	"amount" bigint NOT NULL,
	"activity_id" text,
	"counterpart_member_id" uuid,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "currency_transactions_member_id_sequence_number_pk" PRIMARY KEY("member_id","sequence_number"),
	CONSTRAINT "currency_transactions_sign_matches_type" CHECK (CASE WHEN "currency_transactions"."type" IN ('spend', 'transfer_out') THEN "currency_transactions"."amount" < 0 ELSE "currency_transactions"."amount" > 0 END),
	CONSTRAINT "currency_transactions_transfer_has_counterpart" CHECK (("currency_transactions"."type" IN ('transfer_in', 'transfer_out')) = ("currency_transactions"."counterpart_member_id" IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "wallet_visits" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"earned" bigint NOT NULL,
	"spent" bigint NOT NULL,
	CONSTRAINT "wallet_visits_member_id_date_pk" PRIMARY KEY("member_id","date")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"balance" bigint DEFAULT 0 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wallets_balance_not_negative" CHECK ("wallets"."balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_records" ADD CONSTRAINT "consent_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "families" ADD CONSTRAINT "families_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_creator_member_id_members_id_fk" FOREIGN KEY ("creator_member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_holders" ADD CONSTRAINT "order_holders_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_holders" ADD CONSTRAINT "order_holders_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_codes" ADD CONSTRAINT "payment_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "currency_transactions" ADD CONSTRAINT "currency_transactions_member_id_wallets_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."wallets"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_visits" ADD CONSTRAINT "wallet_visits_member_id_wallets_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."wallets"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "access_tokens_user_id_index" ON "access_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "access_tokens_last_used_at_index" ON "access_tokens" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "consent_records_user_id_index" ON "consent_records" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "email_codes_sent_at_index" ON "email_codes" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "events_date_index" ON "events" USING btree ("date");--> statement-breakpoint
CREATE INDEX "promotions_end_date_index" ON "promotions" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "invites_family_id_index" ON "invites" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "invites_creator_member_id_index" ON "invites" USING btree ("creator_member_id");--> statement-breakpoint
CREATE INDEX "invites_expires_at_index" ON "invites" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "members_family_id_index" ON "members" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_sequence_number_index" ON "notifications" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" IS NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_key_user_id_index" ON "notifications" USING btree ("deduplication_key","user_id");--> statement-breakpoint
CREATE INDEX "order_holders_family_id_index" ON "order_holders" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "orders_family_id_sequence_number_index" ON "orders" USING btree ("family_id","sequence_number");--> statement-breakpoint
CREATE INDEX "orders_user_id_index" ON "orders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "orders_session_id_index" ON "orders" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_pending_per_family" ON "orders" USING btree ("family_id") WHERE "orders"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "orders_family_id_failed_at_index" ON "orders" USING btree ("family_id","failed_at") WHERE "orders"."failed_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "orders_unstarted_index" ON "orders" USING btree ("failed_at") WHERE "orders"."failed_at" IS NOT NULL AND "orders"."charge_id" IS NULL;--> statement-breakpoint
CREATE INDEX "orders_expires_at_index" ON "orders" USING btree ("expires_at") WHERE "orders"."status" IN ('draft', 'pending');--> statement-breakpoint
CREATE INDEX "charges_user_id_index" ON "charges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "charges_next_lookup_at_index" ON "charges" USING btree ("next_lookup_at") WHERE "charges"."next_lookup_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "charges_needs_review_index" ON "charges" USING btree ("created_at") WHERE "charges"."status" = 'needs_review';--> statement-breakpoint
CREATE INDEX "refunds_charge_id_index" ON "refunds" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "refunds_next_attempt_at_index" ON "refunds" USING btree ("next_attempt_at") WHERE "refunds"."status" <> 'succeeded';--> statement-breakpoint
CREATE INDEX "plan_items_activity_id_index" ON "plan_items" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "plan_items_event_id_index" ON "plan_items" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "plan_items_member_id_index" ON "plan_items" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "plans_date_index" ON "plans" USING btree ("date");--> statement-breakpoint
CREATE INDEX "erasure_records_erased_at_index" ON "erasure_records" USING btree ("erased_at");--> statement-breakpoint
CREATE INDEX "payment_codes_member_id_index" ON "payment_codes" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "payment_codes_expires_at_index" ON "payment_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "purchases_member_id_sequence_number_index" ON "purchases" USING btree ("member_id","sequence_number");--> statement-breakpoint
CREATE INDEX "purchases_member_id_venue_date_index" ON "purchases" USING btree ("member_id","venue_date");--> statement-breakpoint
CREATE INDEX "purchases_authorized_index" ON "purchases" USING btree ("created_at") WHERE "purchases"."status" = 'authorized';--> statement-breakpoint
CREATE INDEX "sessions_date_index" ON "sessions" USING btree ("date");--> statement-breakpoint
CREATE INDEX "tickets_member_id_index" ON "tickets" USING btree ("member_id") WHERE "tickets"."member_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "currency_transactions_category_index" ON "currency_transactions" USING btree ("member_id","category","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "currency_transactions_posting_id_type_index" ON "currency_transactions" USING btree ("posting_id","type");