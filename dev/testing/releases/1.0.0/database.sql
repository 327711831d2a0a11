CREATE FUNCTION public.reject_ledger_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$ begin raise exception 'ledger_entries is append-only'; end $$;
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    family_id uuid NOT NULL,
    user_id uuid,
    type text NOT NULL,
    balance_paise bigint DEFAULT 0 NOT NULL,
    status text DEFAULT 'active'::text NOT NULL,
    CONSTRAINT accounts_balance_paise_check CHECK ((balance_paise >= 0)),
    CONSTRAINT accounts_status_check CHECK ((status = ANY (ARRAY['active'::text, 'frozen'::text]))),
    CONSTRAINT accounts_type_check CHECK ((type = ANY (ARRAY['parent_wallet'::text, 'child_account'::text, 'savings_jar'::text])))
)
WITH (fillfactor='80');
CREATE TABLE public.allowance_runs (
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    child_user_id uuid NOT NULL,
    due_on date NOT NULL,
    amount_paise bigint NOT NULL,
    savings_paise bigint NOT NULL,
    status text NOT NULL,
    skip_reason text,
    paid_at timestamp with time zone,
    CONSTRAINT allowance_runs_status_check CHECK ((status = ANY (ARRAY['paid'::text, 'skipped'::text])))
);
ALTER TABLE public.allowance_runs ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.allowance_runs_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.allowances (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    family_id uuid NOT NULL,
    child_user_id uuid NOT NULL,
    amount_paise bigint NOT NULL,
    weekday integer NOT NULL,
    savings_percent integer NOT NULL,
    next_run_on date,
    last_run_on date,
    warning_due_at timestamp with time zone,
    CONSTRAINT allowances_savings_percent_check CHECK (((savings_percent >= 0) AND (savings_percent <= 100))),
    CONSTRAINT allowances_weekday_check CHECK (((weekday >= 1) AND (weekday <= 7)))
);
ALTER TABLE public.allowances ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.allowances_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.budgets (
    child_user_id uuid NOT NULL,
    planned_paise jsonb NOT NULL
);
CREATE TABLE public.card_events (
    event_id text NOT NULL,
    content_hash bytea NOT NULL,
    result jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.card_payments (
    authorization_id text NOT NULL,
    transaction_id uuid NOT NULL,
    family_id uuid NOT NULL,
    card_id uuid NOT NULL,
    captured_paise bigint DEFAULT 0 NOT NULL,
    loss_paise bigint DEFAULT 0 NOT NULL,
    refunded_paise bigint DEFAULT 0 NOT NULL,
    release_at timestamp with time zone,
    CONSTRAINT card_payments_check CHECK ((refunded_paise <= captured_paise))
);
CREATE TABLE public.cards (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    family_id uuid NOT NULL,
    account_id uuid NOT NULL,
    child_user_id uuid NOT NULL,
    last_four text,
    closed_at timestamp with time zone,
    next_attempt_at timestamp with time zone
);
CREATE TABLE public.dev_state (
    id integer NOT NULL,
    state jsonb NOT NULL
);
CREATE TABLE public.families (
    id uuid NOT NULL,
    name text,
    owner_user_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.feedback (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    user_id uuid NOT NULL,
    topic text NOT NULL,
    message text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.feedback ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.feedback_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.idempotency_records (
    user_id uuid NOT NULL,
    key uuid NOT NULL,
    status text NOT NULL,
    request_hash bytea,
    status_code integer,
    body_json text,
    created_at timestamp with time zone NOT NULL
)
WITH (fillfactor='90');
CREATE TABLE public.invites (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    code text NOT NULL,
    family_id uuid NOT NULL,
    child_name text NOT NULL,
    child_dob date NOT NULL,
    child_user_id uuid,
    consented_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    used_at timestamp with time zone
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.ledger_entries (
    transaction_id uuid NOT NULL,
    sequence bigint NOT NULL,
    account_id uuid,
    system_account text,
    amount_paise bigint NOT NULL,
    balance_after_paise bigint,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ledger_entries_amount_paise_check CHECK ((amount_paise <> 0)),
    CONSTRAINT ledger_entries_balance_after_paise_check CHECK ((balance_after_paise >= 0)),
    CONSTRAINT ledger_entries_check CHECK (((account_id IS NULL) <> (system_account IS NULL)))
);
ALTER TABLE public.ledger_entries ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_entries_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.ledger_transactions (
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    family_id uuid NOT NULL,
    kind text NOT NULL,
    status text NOT NULL,
    amount_paise bigint NOT NULL,
    child_user_id uuid,
    wallet_account_id uuid,
    child_account_id uuid,
    jar_account_id uuid,
    note text,
    merchant_name text,
    channel text,
    category text,
    decline_code text,
    refunded_transaction_id uuid,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.ledger_transactions ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_transactions_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.metal_holdings (
    user_id uuid NOT NULL,
    metal text NOT NULL,
    milligrams bigint NOT NULL,
    CONSTRAINT metal_holdings_milligrams_check CHECK ((milligrams >= 0))
);
CREATE TABLE public.metal_prices (
    quote_id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    metal text NOT NULL,
    buy_per_gram_paise bigint NOT NULL,
    sell_per_gram_paise bigint NOT NULL,
    published_at timestamp with time zone NOT NULL,
    valid_until timestamp with time zone NOT NULL,
    CONSTRAINT metal_prices_check CHECK ((sell_per_gram_paise <= buy_per_gram_paise))
);
ALTER TABLE public.metal_prices ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.metal_prices_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.metal_requests (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    child_user_id uuid NOT NULL,
    metal text NOT NULL,
    side text NOT NULL,
    size_unit text NOT NULL,
    size bigint NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.metal_trades (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    family_id uuid NOT NULL,
    user_id uuid NOT NULL,
    account_user_id uuid NOT NULL,
    metal text NOT NULL,
    side text NOT NULL,
    milligrams bigint NOT NULL,
    amount_paise bigint NOT NULL,
    gst_paise bigint NOT NULL,
    quote_id uuid NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT metal_trades_milligrams_check CHECK ((milligrams > 0)),
    CONSTRAINT metal_trades_side_check CHECK ((side = ANY (ARRAY['buy'::text, 'sell'::text]))),
    CONSTRAINT metal_trades_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'done'::text, 'failed'::text])))
);
ALTER TABLE public.metal_trades ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.metal_trades_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.money_requests (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    child_user_id uuid NOT NULL,
    amount_paise bigint NOT NULL,
    reason text NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    user_id uuid NOT NULL,
    child_user_id uuid,
    subject_id uuid,
    content jsonb NOT NULL,
    read_at timestamp with time zone,
    next_attempt_at timestamp with time zone,
    sms_sent_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.notifications ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.otp_codes (
    phone_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.quiz_attempts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    quiz_id uuid NOT NULL,
    user_id uuid NOT NULL,
    answers integer[] NOT NULL,
    score integer NOT NULL,
    reward_paise bigint NOT NULL,
    reward_status text NOT NULL,
    submitted_at timestamp with time zone NOT NULL
);
ALTER TABLE public.quiz_attempts ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.quiz_attempts_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.quizzes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    week_start date NOT NULL,
    title text NOT NULL,
    questions jsonb NOT NULL
);
CREATE TABLE public.rate_limit_events (
    key text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.savings_jars (
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    child_user_id uuid NOT NULL,
    goal_name text NOT NULL,
    icon text NOT NULL,
    target_paise bigint,
    is_primary boolean DEFAULT false NOT NULL,
    reached_at timestamp with time zone,
    closed_at timestamp with time zone,
    CONSTRAINT savings_jars_target_paise_check CHECK ((target_paise > 0))
);
ALTER TABLE public.savings_jars ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.savings_jars_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.session_tokens (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    session_id uuid NOT NULL,
    previous_token_id uuid,
    access_token_hash bytea NOT NULL,
    refresh_token_hash bytea NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text NOT NULL,
    last_used_token_id uuid,
    refreshed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.spending_limits (
    account_id uuid NOT NULL,
    daily_cap_paise bigint NOT NULL,
    per_txn_cap_paise bigint NOT NULL,
    online_enabled boolean NOT NULL,
    in_store_enabled boolean NOT NULL
);
CREATE TABLE public.task_definitions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    family_id uuid NOT NULL,
    child_user_id uuid NOT NULL,
    title text NOT NULL,
    reward_paise bigint NOT NULL,
    repeat text NOT NULL,
    due_time text NOT NULL,
    series_start_on date NOT NULL,
    last_occurrence_on date NOT NULL,
    CONSTRAINT task_definitions_repeat_check CHECK ((repeat = ANY (ARRAY['once'::text, 'daily'::text])))
);
ALTER TABLE public.task_definitions ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.task_definitions_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.tasks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    definition_id uuid NOT NULL,
    family_id uuid NOT NULL,
    child_user_id uuid NOT NULL,
    title text NOT NULL,
    reward_paise bigint NOT NULL,
    repeat text NOT NULL,
    due_time text NOT NULL,
    occurrence_date date NOT NULL,
    series_start_on date NOT NULL,
    status text NOT NULL,
    reject_reason text,
    expires_at timestamp with time zone,
    submitted_at timestamp with time zone,
    approved_at timestamp with time zone,
    CONSTRAINT tasks_check CHECK (((expires_at IS NOT NULL) = (status = ANY (ARRAY['open'::text, 'rejected'::text]))))
);
ALTER TABLE public.tasks ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.tasks_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.topups (
    id uuid NOT NULL,
    family_id uuid NOT NULL,
    idempotency_key uuid NOT NULL,
    amount_paise bigint NOT NULL,
    status text NOT NULL,
    next_attempt_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT topups_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'succeeded'::text, 'failed'::text])))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    family_id uuid NOT NULL,
    role text NOT NULL,
    name text NOT NULL,
    dob date NOT NULL,
    phone text,
    is_sms_enabled boolean DEFAULT true NOT NULL,
    quiz_reward_paise bigint DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['parent'::text, 'child'::text])))
);
ALTER TABLE public.users ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.users_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
INSERT INTO public.accounts VALUES
	('4da27765-1edd-43de-a832-670df24e1e64', 'a1d02457-8b6c-492c-a40b-80157efc75b1', NULL, 'savings_jar', 0, 'active'),
	('375be866-e82a-4b72-9b6a-d067d13d8d2f', 'a1d02457-8b6c-492c-a40b-80157efc75b1', NULL, 'savings_jar', 0, 'active'),
	('70f3205e-22d7-4dad-aade-1c881898876e', 'a1d02457-8b6c-492c-a40b-80157efc75b1', NULL, 'child_account', 0, 'active'),
	('05e780f5-f7e8-4ac2-944f-b2a10f19d39c', 'a1d02457-8b6c-492c-a40b-80157efc75b1', NULL, 'savings_jar', 20000, 'active'),
	('77a85774-9537-47b1-9fa8-549201020977', 'a1d02457-8b6c-492c-a40b-80157efc75b1', NULL, 'savings_jar', 4000, 'active'),
	('492b23aa-5806-4b37-a8fd-155e4f0a3e2e', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'child_account', 7500, 'active'),
	('80759108-36ab-4123-a41e-c12d1262e1b5', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'child_account', 123417, 'active'),
	('6d56f915-a12e-4b32-8250-f89967f76d51', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'parent_wallet', 86690, 'active');
INSERT INTO public.allowance_runs OVERRIDING SYSTEM VALUE VALUES
	('9b4bb4e8-9448-4ef6-8b1e-f7a214ffaa9b', 1, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '2027-03-02', 10000, 2000, 'paid', NULL, '2027-03-02 03:30:00+00'),
	('125a86a2-ab52-4b04-9e91-cee4e5df6401', 2, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '2027-03-09', 10000, 2000, 'paid', NULL, '2027-03-09 03:30:00+00'),
	('de1d071c-234e-444c-b7c5-e86b0c9f94cb', 3, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', '2027-03-10', 150000, 0, 'skipped', 'insufficient_balance', NULL);
INSERT INTO public.allowances OVERRIDING SYSTEM VALUE VALUES
	('037c1ad3-ee75-44d8-be12-2553018043a5', 1, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 10000, 2, 20, '2027-03-16', '2027-03-09', '2027-03-15 12:30:00+00'),
	('7760e624-ec41-40c1-913d-d457135eaecb', 2, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 150000, 3, 0, '2027-03-17', '2027-03-10', '2027-03-16 12:30:00+00');
INSERT INTO public.card_events VALUES
	('bf80058d-2121-49bc-a1a9-83695ca3375a', '\xf7e630c8c3fc950e5730638bc9f764a9e515e0e28409ef39e1cba36470290fd2', '{"status": "pending", "declineCode": null, "declineReason": null, "transactionId": "7b4ad757-e1fe-4acf-9f37-89658f5cf6d4"}', '2027-03-01 05:30:00+00'),
	('11ba83da-eb08-43f1-8332-0f09e9da8b1b', '\xcc0f807afe6f23882d8386562cbd03b39ce2428fe82973ef6b9914c618193637', '{"status": "pending", "declineCode": null, "declineReason": null, "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}', '2027-03-01 05:30:00+00'),
	('359175da-1f0b-4e7b-afda-3c424c20f091', '\x7dea6e62f8a8e0e2acf1547073449dda8aa55fdd26e120a26aee6f94cf4a1a55', '{"status": "pending", "declineCode": null, "declineReason": null, "transactionId": "7c242a95-1f7c-4ad1-8747-7f47316f4780"}', '2027-03-01 05:30:00+00'),
	('fc1b0040-5536-40bc-94d3-15ed79dac2bc', '\x13efafa0bf7f9be05d1f312c0f17cefb92ca8877d9a41afbc0f83bd89fe69889', '{"status": "posted", "declineCode": null, "declineReason": null, "transactionId": "7c242a95-1f7c-4ad1-8747-7f47316f4780"}', '2027-03-02 03:30:00+00'),
	('19a3db99-a5a5-4e25-a0ec-c292d65b3466', '\x60c41557939af930ad0ec6cfad4399cc5eea7670e75c33c4d908cf8352cc4d99', '{"status": "posted", "declineCode": null, "declineReason": null, "transactionId": "7b4ad757-e1fe-4acf-9f37-89658f5cf6d4"}', '2027-03-03 03:30:00+00'),
	('b5166712-57b6-43ff-8bfe-cb44e4f4b12a', '\x3fbb384858acdfdf3d81cd9eb5eafc59d23a4b0a78109af42579d054c0389c0e', '{"status": "posted", "declineCode": null, "declineReason": null, "transactionId": "da87b1f9-90f8-448c-8827-fbe2a0edc4ae"}', '2027-03-03 03:30:00+00'),
	('a70aaaa8-8e9c-4903-adb0-2bfc0af93443', '\x1d2ff2c2a250455f94ffeec120de7c66e0a824d7b617d4561b67264be66be948', '{"status": "posted", "declineCode": null, "declineReason": null, "transactionId": "c5bea8e8-e9eb-4715-9efe-bb98601b7bf0"}', '2027-03-03 03:30:00+00'),
	('c87a62c0-9418-4589-a4f6-bca571df8b5b', '\x89344a6841596fb7af7fb560b32184a4dd2bdcb5fa5785637d53602e2fce0e3c', '{"status": "pending", "declineCode": null, "declineReason": null, "transactionId": "b0435682-16fd-4ebe-97d7-97399235a0ee"}', '2027-03-03 03:30:00+00'),
	('e6eb66b3-852b-4c0f-96c4-8122d7f739d9', '\x12ee5b04f2ec9e13627baa3018fb471d0a749cdce9ffd604e7eb49cdf1d7a2da', '{"status": "posted", "declineCode": null, "declineReason": null, "transactionId": "b0435682-16fd-4ebe-97d7-97399235a0ee"}', '2027-03-03 03:30:00+00'),
	('490eea7e-991e-462d-a205-44321d86af53', '\xe934d325eb9bdd1a828b42bc8a39b9a7ad83d27add9c483973eec604a91bc3e7', '{"status": "declined", "declineCode": "over_per_payment_limit", "declineReason": "Over per-payment limit", "transactionId": "4134b4f0-d737-4a58-b38b-69cc3a43a3d8"}', '2027-03-03 03:30:00+00'),
	('3309b2b3-ce1d-4fce-b4df-56b18831bc9f', '\xdc3e82c949ba3c1aa9352601734f52e9e4e32727bffca9490f7280297ceefcec', '{"status": "pending", "declineCode": null, "declineReason": null, "transactionId": "86db3e1d-ccff-48c7-bc0d-9e63b408a1a9"}', '2027-03-03 03:30:00+00'),
	('cc0d1a4c-e6b1-4c53-be18-efc5a3eca655', '\xf262d6f5bbf13c3a8da57d55a89dce3ee615ca8e5294d7076cea77ffba9c255b', '{"status": "reversed", "declineCode": null, "declineReason": null, "transactionId": "86db3e1d-ccff-48c7-bc0d-9e63b408a1a9"}', '2027-03-03 03:30:00+00'),
	('4a8997e1-c093-41aa-b3e8-59bc59f4098e', '\xf791751ed5f08f9a0eace6525fddf17256a9044c239fd84ef2121fb8f7c15e43', '{"status": "posted", "declineCode": null, "declineReason": null, "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}', '2027-03-09 03:30:00+00'),
	('fbc82b28-09c5-40be-b852-7fca6c3ef15c', '\x58579e933c67ef8de148fb7f1c1c7af46a1196315ae9733ca485389802f54dfa', '{"status": "posted", "declineCode": null, "declineReason": null, "transactionId": "d1d18067-a0cf-4b67-8b9f-affac67d160e"}', '2027-03-09 03:30:00+00'),
	('b714f0f0-dd52-426b-925a-7505a7610c6d', '\x899b9ca4e2051ac11d48ea3c3d14442cbfddbac88b9d93afa2cbb4711169c97b', '{"status": "pending", "declineCode": null, "declineReason": null, "transactionId": "525a81d3-e44c-4dca-a4f2-fe9301f28ae5"}', '2027-03-10 04:30:00+00');
INSERT INTO public.card_payments VALUES
	('ebc06c0c-790b-4933-baaa-5ea41bc7c8bd', '7b4ad757-e1fe-4acf-9f37-89658f5cf6d4', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '2dabc008-7c00-43f7-9d64-0031c72af873', 12000, 0, 0, NULL),
	('a9e75d26-a507-4a27-ae30-daabe4167aee', '7c242a95-1f7c-4ad1-8747-7f47316f4780', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'f853fc25-18d2-415d-87cf-6c3e5c8dce61', 9000, 3000, 6000, NULL),
	('964cc3b1-5a6d-4465-a7fa-a2ff112e880e', '4134b4f0-d737-4a58-b38b-69cc3a43a3d8', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '2dabc008-7c00-43f7-9d64-0031c72af873', 0, 0, 0, NULL),
	('026cfc75-eba7-4fd5-bc47-c48e427651d0', '86db3e1d-ccff-48c7-bc0d-9e63b408a1a9', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '2dabc008-7c00-43f7-9d64-0031c72af873', 0, 0, 0, NULL),
	('296ced28-c09b-43d6-9f39-cd6e90098611', '9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '2dabc008-7c00-43f7-9d64-0031c72af873', 18000, 0, 0, NULL),
	('f02189f9-54bb-4c50-a2a3-fd094c5e0611', 'b0435682-16fd-4ebe-97d7-97399235a0ee', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '2dabc008-7c00-43f7-9d64-0031c72af873', 19000, 0, 19000, NULL),
	('d1b19bba-1599-46fd-b047-75ac392e7525', '525a81d3-e44c-4dca-a4f2-fe9301f28ae5', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '2dabc008-7c00-43f7-9d64-0031c72af873', 0, 0, 0, '2027-03-17 04:30:00+00');
INSERT INTO public.cards VALUES
	('2dabc008-7c00-43f7-9d64-0031c72af873', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '80759108-36ab-4123-a41e-c12d1262e1b5', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '8979', NULL, NULL),
	('f853fc25-18d2-415d-87cf-6c3e5c8dce61', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', '0705', NULL, NULL),
	('582b1cfa-180d-4bc5-9628-16e392bf2573', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '70f3205e-22d7-4dad-aade-1c881898876e', 'fe434698-f48a-4dc6-a890-401251def58b', NULL, '2027-03-01 04:30:00+00', NULL);
INSERT INTO public.families VALUES
	('a1d02457-8b6c-492c-a40b-80157efc75b1', 'Priya Nair', 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', '2027-03-01 04:30:00+00');
INSERT INTO public.idempotency_records VALUES
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f65d1ffd-edb2-47b9-b575-4c7abf5cd730', 'completed', '\x50a033f334a87bbb35d234595a0c7261e959305d9438fb59acb9802b5d6f1ba0', 200, '{"id":"dea3d967-abc1-4a30-954d-a027b93ccdb0","status":"succeeded"}', '2027-03-01 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '18d8a4f1-f8d2-47f2-985f-c51d77def5b2', 'completed', '\x0eba7b7d48620e8677b32b59c79ffb078f9f4a8e136bde427887af6df71b9af1', 200, '{"id":"27d3b42e-3ea1-42c0-b30e-a8f29a585348","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":40000,"walletBalancePaise":260000,"childBalancePaise":40000,"createdAt":"2027-03-01T04:30:00.000Z"}', '2027-03-01 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'bc8225de-f09b-4389-9c6b-7b3b15dad8cb', 'completed', '\x7f82a6d77ef5e887c424ffc2b382e5e3d0d8db9ce2a898dd6c1f40f76724c6a9', 200, '{"id":"af61303d-f2ab-4a81-98e8-37538c754d6a","childUserId":"f02b39ab-3b2f-491a-92c6-49c8172e5ea3","amountPaise":5000,"walletBalancePaise":255000,"childBalancePaise":5000,"createdAt":"2027-03-01T04:30:00.000Z"}', '2027-03-01 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'd4970319-2e9d-4592-8837-e6fa3648a051', 'completed', '\xc47851034510f209e36d0109a02ea24f749bc24ca03dda8148836e60336b6e0b', 200, '{"id":"8a366f84-5f98-4f27-a98f-cc36a5888b6b","childUserId":"fe434698-f48a-4dc6-a890-401251def58b","amountPaise":1000,"walletBalancePaise":254000,"childBalancePaise":1000,"createdAt":"2027-03-01T04:30:00.000Z"}', '2027-03-01 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '35f061cf-4fd2-4c35-886b-6df9da113eb8', 'completed', '\x4a645c417977e6a192772fe8568f95483c6de67822296295ac651611f384a346', 200, '{"id":"7df830b2-301c-4adc-a6e2-d170d3106d8c","childUserId":"fe434698-f48a-4dc6-a890-401251def58b","amountPaise":1000,"walletBalancePaise":255000,"childBalancePaise":0,"createdAt":"2027-03-01T04:30:00.000Z"}', '2027-03-01 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'd8dd5ca9-c32a-40a3-87d9-bff437f49caf', 'completed', '\x72562eb6a2eba5c0981dcb0a7b0a2846a4edd2a481920e585bb74b0d729a550c', 200, '{"id":"37c0e449-5e61-4e46-9f2d-9ac7cb88f2a7","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":100000,"walletBalancePaise":145000,"childBalancePaise":115000,"createdAt":"2027-03-02T03:30:00.000Z"}', '2027-03-02 03:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'cd9028f5-32e7-48c7-abe5-823428858836', 'completed', '\x14ca3b63ed44ba445ce16d6e7ff6dfedeb8b06f8b2faf4b239f5d741643da791', 200, '{"id":"8de49ab7-f983-41be-a54e-d4d43f3c962e","userId":"d7988480-05a0-4fe1-87b3-cfd78a3d687e","metal":"gold","side":"buy","milligrams":10,"amountPaise":7000,"gstPaise":210,"quoteId":"a42b1fb5-8a63-4661-af5d-7162073ea2be","status":"pending","createdAt":"2027-03-04T03:30:00.000Z"}', '2027-03-04 03:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', '2f33431f-040a-4178-91c5-8127b116420b', 'completed', '\xffa0bf6673205401eafcb9ee602bf13fec244dff6c6fc9853c61698e59fa7178', 200, '{"id":"b09fc65a-a173-4044-ba29-dd57b69bcf87","userId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","metal":"gold","side":"buy","milligrams":20,"amountPaise":14000,"gstPaise":420,"quoteId":"07aa1c17-a16f-4618-ba58-52d51bf533bb","status":"pending","createdAt":"2027-03-04T03:30:00.000Z"}', '2027-03-04 03:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'dbc8b53d-5306-4058-b5a0-b5bbdb0e2bf8', 'completed', '\x1bd1c7125406b0d218546bc8838084e6df2b36c11f1a3c2f7df085e712a8a17c', 200, '{"id":"6e7350b1-0a28-45d2-b04d-afe470d6afd0","userId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","metal":"gold","side":"sell","milligrams":5,"amountPaise":3400,"gstPaise":0,"quoteId":"ee62b705-dd58-4461-a23a-3de17b2806cc","status":"pending","createdAt":"2027-03-04T03:30:00.000Z"}', '2027-03-04 03:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', '97e520ef-8af4-4f24-9b19-cea41bca8006', 'completed', '\x7ac0b0f41bda8e507e6858ec4417c489c961278929f22d8496e8a01ad0a73416', 200, '{"id":"5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1","userId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","metal":"gold","side":"buy","milligrams":2,"amountPaise":1400,"gstPaise":42,"quoteId":"e1419723-8444-47a1-8a92-0a73b9ceb59b","status":"pending","createdAt":"2027-03-04T03:30:00.000Z"}', '2027-03-04 03:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', '9ff6eaf1-3b1b-4176-b943-9ca8f126698a', 'completed', '\x24d174b16c50838f39e5d4722d7d9978b0a7e99caca76dd42b43de68a3703286', 200, '{"id":"05e780f5-f7e8-4ac2-944f-b2a10f19d39c","childAccountId":"80759108-36ab-4123-a41e-c12d1262e1b5","goalName":"Bicycle","icon":"bike","targetPaise":120000,"balancePaise":0,"isPrimary":false,"recentNetDepositsPaise":0,"allowanceSharePaise":0}', '2027-03-04 06:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'c31d1365-b070-41a1-8c60-1eaa66cab837', 'completed', '\x563afb1f3b8f46bad20f1afcd63b15f6998ee4ba839fca813c3978878b5c10c6', 200, '{"id":"05e780f5-f7e8-4ac2-944f-b2a10f19d39c","childAccountId":"80759108-36ab-4123-a41e-c12d1262e1b5","goalName":"Bicycle","icon":"bike","targetPaise":120000,"balancePaise":20000,"isPrimary":false,"recentNetDepositsPaise":20000,"allowanceSharePaise":0}', '2027-03-04 06:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', '108c2e9c-3877-47cc-9d0a-03561c1ce1db', 'completed', '\xec4db7b30d65e4bc45c956f3703b321e0694c1e705dea6c01526874a5c5e9bdc', 200, '{"id":"8aa29611-c39a-4b94-a924-e4b7824334f5","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":10000,"reason":"Geometry box","status":"open","createdAt":"2027-03-04T06:30:00.000Z"}', '2027-03-04 06:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '6ceee65d-3e09-47fa-abf1-b879e9236829', 'completed', '\x25c1e83a5478535715021b092d04b5965aace57720eff5f907e34d86c3c3b4f7', 200, '{"id":"8aa29611-c39a-4b94-a924-e4b7824334f5","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":10000,"reason":"Geometry box","status":"approved","createdAt":"2027-03-04T06:30:00.000Z"}', '2027-03-04 06:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', '22fb1722-a2db-481f-8fd4-de595d975243', 'completed', '\x243b603c0ca5b6092515a4bb2c71e01c87a03df06221324595d9e47f8c92192b', 200, '{"id":"0327ed2a-3ed7-4b25-a321-fa0a6e6003fc","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":10000,"reason":"Movie","status":"open","createdAt":"2027-03-04T06:30:00.000Z"}', '2027-03-04 06:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', '2fd32359-82f9-4d4a-8f98-474a76e28cf5', 'completed', '\xdf04990b12972767ad227c51cf788a1c74e4ee4cb1379fa278b1ae7063ac703f', 200, '{"id":"55e96394-c017-4414-bc84-1827795b5f8a","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":5000,"reason":"Ice cream","status":"open","createdAt":"2027-03-04T06:30:00.000Z"}', '2027-03-04 06:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'bb126630-4f90-4148-9a87-25fca334fb12', 'completed', '\x1be721580aaa56975e17a87a3aba0d3071410e49e3b9b9cf5ff0d24a403508be', 200, '{"id":"a09cf367-2ba6-4a1b-b7e5-ded42bb1fc2b","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","title":"Wash the car","rewardPaise":6000,"repeat":"once","dueTime":"23:59","occurrenceDate":"2027-03-04","status":"open","definitionId":"40e78d0b-10b7-4ead-bd62-5c50e596f9c4","rejectReason":null,"expiresAt":"2027-03-04T18:30:00.000Z","streakDayCount":0}', '2027-03-04 06:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '132e2419-4807-4e42-a4cf-df97be39ee35', 'completed', '\x2c1155e147633a71cf488579137b5f10b7382efc87a8563455fd1e64b556dacf', 200, '{"id":"a09cf367-2ba6-4a1b-b7e5-ded42bb1fc2b","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","title":"Wash the car","rewardPaise":6000,"repeat":"once","dueTime":"23:59","occurrenceDate":"2027-03-04","status":"approved","definitionId":"40e78d0b-10b7-4ead-bd62-5c50e596f9c4","rejectReason":null,"expiresAt":null,"streakDayCount":0}', '2027-03-04 06:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '08421b92-592a-476f-98b8-21b3106cb42b', 'completed', '\xdf05ee56c93443a471c2f00dec7250113f734cd7e6b01ba93e6e89b4acf29ecc', 200, '{"id":"bf2c5f4b-a879-449b-985c-50b83ec7af97","childUserId":"f02b39ab-3b2f-491a-92c6-49c8172e5ea3","title":"Tidy the shelf","rewardPaise":3000,"repeat":"once","dueTime":"23:59","occurrenceDate":"2027-03-10","status":"open","definitionId":"d840a3ff-e60e-4ec1-882c-7713080c82ca","rejectReason":null,"expiresAt":"2027-03-10T18:30:00.000Z","streakDayCount":0}', '2027-03-10 04:20:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '4e76c0d8-f227-420b-814e-3290ad035180', 'completed', '\xc40523f24723dd0fe9140a2e968dd276e4fb17913b32be7ad3bdeb54477142c1', 200, '{"id":"aff2685a-233b-4163-8919-2c6db86b5fe5","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":20000,"walletBalancePaise":86690,"childBalancePaise":123417,"createdAt":"2027-03-10T04:30:00.000Z"}', '2027-03-10 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'ab402153-7f67-417e-904c-cec3d9ad3621', 'completed', '\x06ce5e99240562689435e50adc005040fd1075860983be2c228649958ff50b61', 200, '{"id":"80c84c0d-a30c-4949-9c2c-978c799ef002","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","title":"Walk Bruno","rewardPaise":2000,"repeat":"daily","dueTime":"23:59","occurrenceDate":"2027-03-08","status":"open","definitionId":"b7ef124d-1153-4b95-9edf-9808198fe445","rejectReason":null,"expiresAt":"2027-03-08T18:30:00.000Z","streakDayCount":0}', '2027-03-08 06:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'c1771f9a-2c42-42ef-9df1-969b1cda4b51', 'completed', '\x500a4ecc078ad0f56bd9b9303b903e74b75fbaadf03806687a991a482807dfd7', 200, '{"id":"2dea2355-d58f-4577-8f5a-ff18e70f9674","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","title":"Walk Bruno","rewardPaise":2000,"repeat":"daily","dueTime":"23:59","occurrenceDate":"2027-03-09","status":"approved","definitionId":"b7ef124d-1153-4b95-9edf-9808198fe445","rejectReason":null,"expiresAt":null,"streakDayCount":1}', '2027-03-09 03:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'db2f62a7-ca30-444f-abaf-06058e51521d', 'completed', '\xd4b082216ea51fd608dc910c3aa4cb72957ad60f26fcc3b21015950c032b8af1', 200, '{"id":"921e81a4-d37f-401f-9731-61450e304b3e","childUserId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","amountPaise":4000,"reason":"Bus pass","status":"open","createdAt":"2027-03-10T04:30:00.000Z"}', '2027-03-10 04:30:00+00'),
	('f02b39ab-3b2f-491a-92c6-49c8172e5ea3', '9358b7ae-abf6-45ed-b247-a8097306881a', 'completed', '\x8683cb25f02dd82fdf9d9b7ae6de263be73a0c2116d60c2f35e4c44110ac0c56', 202, '{"requestId":"b2d6f368-2e62-45cf-ab53-1c7bfccb4401"}', '2027-03-10 04:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6dfee622-2c30-4a76-950b-bd54b132e144', 'completed', '\xe062b77bd12bfc8be2293e35baa470ba81df42f3d6e3f3c82c39806738280674', 200, '{"id":"713bd547-81a4-4e5b-becc-13483802a1c4","userId":"e9e6f70d-3023-4c26-973f-8d56f534a7b4","metal":"gold","side":"buy","milligrams":3,"amountPaise":2100,"gstPaise":63,"quoteId":"2d73b9af-d124-40b9-8ca9-1a1eebe37026","status":"pending","createdAt":"2027-03-10T04:30:00.000Z"}', '2027-03-10 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '92dbc49e-a8f0-4cc1-a7d5-9cd2269d8f8a', 'completed', '\x8b5c84a6df06dd0d1540a7ea3bd1e403860a60744d248f09b9cf48d92f2afb98', 200, '{"id":"5081b653-1732-492b-ae1b-430c039c962d","childUserId":"f02b39ab-3b2f-491a-92c6-49c8172e5ea3","amountPaise":2500,"walletBalancePaise":106690,"childBalancePaise":7500,"createdAt":"2027-03-10T04:30:00.000Z"}', '2027-03-10 04:30:00+00'),
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', '12029515-5609-411b-9afa-fab2ea79ea14', 'pending', '\x3b3efacd21ec556a6b55b94d668df41152ef03132cd29e4cd8fcee5c15377ff4', 202, '{"id":"d6535672-e80b-4b5a-bb13-a029a48d8695","status":"pending"}', '2027-03-10 04:30:00+00');
INSERT INTO public.invites VALUES
	('1aae76cb-ad11-4795-8b29-09b3727f0001', 'MC8ZXK3T', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'Kabir', '2012-11-01', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '2027-03-01 04:30:00+00', '2027-03-03 04:30:00+00', '2027-03-01 04:30:00+00'),
	('2ee1b3f9-8689-43f1-8bfc-eba3ef68ed8e', 'H38MA2MC', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'Tara', '2015-11-01', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', '2027-03-01 04:30:00+00', '2027-03-03 04:30:00+00', '2027-03-01 04:30:00+00'),
	('dedb3820-854f-4be6-a4f0-f56d33056890', 'D59FHER6', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'Zoya', '2015-01-01', NULL, '2027-03-10 04:30:00+00', '2027-03-12 04:30:00+00', NULL);
INSERT INTO public.kysely_migration VALUES
	('001_families', '2027-01-08T01:41:45.655Z'),
	('002_ledger', '2027-01-08T01:41:45.673Z'),
	('003_notifications', '2027-01-08T01:41:45.678Z'),
	('004_allowances', '2027-01-08T01:41:45.684Z'),
	('005_tasks', '2027-01-08T01:41:45.693Z'),
	('006_cards', '2027-01-08T01:41:45.705Z'),
	('007_metals', '2027-01-08T01:41:45.714Z'),
	('008_quizzes', '2027-01-08T01:41:45.720Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	('dea3d967-abc1-4a30-954d-a027b93ccdb0', 1, NULL, 'topup_funding', -300000, NULL, '2027-03-01 04:30:00+00'),
	('dea3d967-abc1-4a30-954d-a027b93ccdb0', 2, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, 300000, 300000, '2027-03-01 04:30:00+00'),
	('27d3b42e-3ea1-42c0-b30e-a8f29a585348', 3, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -40000, 260000, '2027-03-01 04:30:00+00'),
	('27d3b42e-3ea1-42c0-b30e-a8f29a585348', 4, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 40000, 40000, '2027-03-01 04:30:00+00'),
	('af61303d-f2ab-4a81-98e8-37538c754d6a', 5, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -5000, 255000, '2027-03-01 04:30:00+00'),
	('af61303d-f2ab-4a81-98e8-37538c754d6a', 6, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, 5000, 5000, '2027-03-01 04:30:00+00'),
	('8a366f84-5f98-4f27-a98f-cc36a5888b6b', 7, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -1000, 254000, '2027-03-01 04:30:00+00'),
	('8a366f84-5f98-4f27-a98f-cc36a5888b6b', 8, '70f3205e-22d7-4dad-aade-1c881898876e', NULL, 1000, 1000, '2027-03-01 04:30:00+00'),
	('7df830b2-301c-4adc-a6e2-d170d3106d8c', 9, '70f3205e-22d7-4dad-aade-1c881898876e', NULL, -1000, 0, '2027-03-01 04:30:00+00'),
	('7df830b2-301c-4adc-a6e2-d170d3106d8c', 10, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, 1000, 255000, '2027-03-01 04:30:00+00'),
	('7b4ad757-e1fe-4acf-9f37-89658f5cf6d4', 11, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -15000, 25000, '2027-03-01 05:30:00+00'),
	('7b4ad757-e1fe-4acf-9f37-89658f5cf6d4', 12, NULL, 'card_settlement', 15000, NULL, '2027-03-01 05:30:00+00'),
	('9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 13, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -18000, 7000, '2027-03-01 05:30:00+00'),
	('9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 14, NULL, 'card_settlement', 18000, NULL, '2027-03-01 05:30:00+00'),
	('7c242a95-1f7c-4ad1-8747-7f47316f4780', 15, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, -100, 4900, '2027-03-01 05:30:00+00'),
	('7c242a95-1f7c-4ad1-8747-7f47316f4780', 16, NULL, 'card_settlement', 100, NULL, '2027-03-01 05:30:00+00'),
	('222f2637-d36b-43fa-a0cb-cf6e844ded17', 17, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -10000, 245000, '2027-03-02 03:30:00+00'),
	('222f2637-d36b-43fa-a0cb-cf6e844ded17', 18, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 10000, 17000, '2027-03-02 03:30:00+00'),
	('e8410898-9f06-4067-b510-144f6508931a', 19, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -2000, 15000, '2027-03-02 03:30:00+00'),
	('e8410898-9f06-4067-b510-144f6508931a', 20, '77a85774-9537-47b1-9fa8-549201020977', NULL, 2000, 2000, '2027-03-02 03:30:00+00'),
	('37c0e449-5e61-4e46-9f2d-9ac7cb88f2a7', 21, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -100000, 145000, '2027-03-02 03:30:00+00'),
	('37c0e449-5e61-4e46-9f2d-9ac7cb88f2a7', 22, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 100000, 115000, '2027-03-02 03:30:00+00'),
	('7c242a95-1f7c-4ad1-8747-7f47316f4780', 23, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, -4900, 0, '2027-03-02 03:30:00+00'),
	('7c242a95-1f7c-4ad1-8747-7f47316f4780', 24, NULL, 'card_losses', -4000, NULL, '2027-03-02 03:30:00+00'),
	('7c242a95-1f7c-4ad1-8747-7f47316f4780', 25, NULL, 'card_settlement', 8900, NULL, '2027-03-02 03:30:00+00'),
	('7b4ad757-e1fe-4acf-9f37-89658f5cf6d4', 26, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 3000, 118000, '2027-03-03 03:30:00+00'),
	('7b4ad757-e1fe-4acf-9f37-89658f5cf6d4', 27, NULL, 'card_settlement', -3000, NULL, '2027-03-03 03:30:00+00'),
	('da87b1f9-90f8-448c-8827-fbe2a0edc4ae', 28, NULL, 'card_settlement', -5000, NULL, '2027-03-03 03:30:00+00'),
	('da87b1f9-90f8-448c-8827-fbe2a0edc4ae', 29, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, 5000, 5000, '2027-03-03 03:30:00+00'),
	('c5bea8e8-e9eb-4715-9efe-bb98601b7bf0', 30, NULL, 'card_settlement', -1000, NULL, '2027-03-03 03:30:00+00'),
	('c5bea8e8-e9eb-4715-9efe-bb98601b7bf0', 31, NULL, 'card_losses', 1000, NULL, '2027-03-03 03:30:00+00'),
	('b0435682-16fd-4ebe-97d7-97399235a0ee', 32, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -19000, 99000, '2027-03-03 03:30:00+00'),
	('b0435682-16fd-4ebe-97d7-97399235a0ee', 33, NULL, 'card_settlement', 19000, NULL, '2027-03-03 03:30:00+00'),
	('86db3e1d-ccff-48c7-bc0d-9e63b408a1a9', 34, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -3000, 96000, '2027-03-03 03:30:00+00'),
	('86db3e1d-ccff-48c7-bc0d-9e63b408a1a9', 35, NULL, 'card_settlement', 3000, NULL, '2027-03-03 03:30:00+00'),
	('86db3e1d-ccff-48c7-bc0d-9e63b408a1a9', 36, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 3000, 99000, '2027-03-03 03:30:00+00'),
	('86db3e1d-ccff-48c7-bc0d-9e63b408a1a9', 37, NULL, 'card_settlement', -3000, NULL, '2027-03-03 03:30:00+00'),
	('8de49ab7-f983-41be-a54e-d4d43f3c962e', 38, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -7210, 137790, '2027-03-04 03:30:00+00'),
	('8de49ab7-f983-41be-a54e-d4d43f3c962e', 39, NULL, 'metal_provider', 7000, NULL, '2027-03-04 03:30:00+00'),
	('8de49ab7-f983-41be-a54e-d4d43f3c962e', 40, NULL, 'gst', 210, NULL, '2027-03-04 03:30:00+00'),
	('b09fc65a-a173-4044-ba29-dd57b69bcf87', 41, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -14420, 84580, '2027-03-04 03:30:00+00'),
	('b09fc65a-a173-4044-ba29-dd57b69bcf87', 42, NULL, 'metal_provider', 14000, NULL, '2027-03-04 03:30:00+00'),
	('b09fc65a-a173-4044-ba29-dd57b69bcf87', 43, NULL, 'gst', 420, NULL, '2027-03-04 03:30:00+00'),
	('6e7350b1-0a28-45d2-b04d-afe470d6afd0', 44, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 3400, 87980, '2027-03-04 03:30:00+00'),
	('6e7350b1-0a28-45d2-b04d-afe470d6afd0', 45, NULL, 'metal_provider', -3400, NULL, '2027-03-04 03:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 46, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -1442, 86538, '2027-03-04 03:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 47, NULL, 'metal_provider', 1400, NULL, '2027-03-04 03:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 48, NULL, 'gst', 42, NULL, '2027-03-04 03:30:00+00'),
	('a87f3a83-5d57-440e-b38d-210e86302cbd', 49, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -600, 137190, '2027-03-04 03:30:00+00'),
	('a87f3a83-5d57-440e-b38d-210e86302cbd', 50, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 600, 87138, '2027-03-04 03:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 51, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 1442, 88580, '2027-03-04 06:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 52, NULL, 'metal_provider', -1400, NULL, '2027-03-04 06:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 53, NULL, 'gst', -42, NULL, '2027-03-04 06:30:00+00'),
	('d25da4d3-b580-4433-9985-04c18cd49159', 54, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -20000, 68580, '2027-03-04 06:30:00+00'),
	('d25da4d3-b580-4433-9985-04c18cd49159', 55, '05e780f5-f7e8-4ac2-944f-b2a10f19d39c', NULL, 20000, 20000, '2027-03-04 06:30:00+00'),
	('197e35ee-ce35-41b2-9124-0aee2039258a', 56, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -10000, 127190, '2027-03-04 06:30:00+00'),
	('197e35ee-ce35-41b2-9124-0aee2039258a', 57, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 10000, 78580, '2027-03-04 06:30:00+00'),
	('ec12a7da-b0fa-4aad-81b5-e74178c4b29d', 58, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -6000, 121190, '2027-03-04 06:30:00+00'),
	('ec12a7da-b0fa-4aad-81b5-e74178c4b29d', 59, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 6000, 84580, '2027-03-04 06:30:00+00'),
	('9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 60, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 18000, 102580, '2027-03-08 06:30:00+00'),
	('9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 61, NULL, 'card_settlement', -18000, NULL, '2027-03-08 06:30:00+00'),
	('0f8ca706-aa63-4952-a267-66ea8795389c', 62, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -10000, 111190, '2027-03-09 03:30:00+00'),
	('0f8ca706-aa63-4952-a267-66ea8795389c', 63, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 10000, 112580, '2027-03-09 03:30:00+00'),
	('46583a36-26ef-4f47-8dfa-f8361f087aef', 64, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -2000, 110580, '2027-03-09 03:30:00+00'),
	('46583a36-26ef-4f47-8dfa-f8361f087aef', 65, '77a85774-9537-47b1-9fa8-549201020977', NULL, 2000, 4000, '2027-03-09 03:30:00+00'),
	('9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 66, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -18000, 92580, '2027-03-09 03:30:00+00'),
	('9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 67, NULL, 'card_settlement', 18000, NULL, '2027-03-09 03:30:00+00'),
	('d1d18067-a0cf-4b67-8b9f-affac67d160e', 68, NULL, 'card_settlement', -19000, NULL, '2027-03-09 03:30:00+00'),
	('d1d18067-a0cf-4b67-8b9f-affac67d160e', 69, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 19000, 111580, '2027-03-09 03:30:00+00'),
	('94c9170b-ae0c-4fa2-a9b6-1850a3924f90', 70, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -2000, 109190, '2027-03-09 03:30:00+00'),
	('94c9170b-ae0c-4fa2-a9b6-1850a3924f90', 71, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 2000, 113580, '2027-03-09 03:30:00+00'),
	('525a81d3-e44c-4dca-a4f2-fe9301f28ae5', 72, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -8000, 105580, '2027-03-10 04:30:00+00'),
	('525a81d3-e44c-4dca-a4f2-fe9301f28ae5', 73, NULL, 'card_settlement', 8000, NULL, '2027-03-10 04:30:00+00'),
	('713bd547-81a4-4e5b-becc-13483802a1c4', 74, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, -2163, 103417, '2027-03-10 04:30:00+00'),
	('713bd547-81a4-4e5b-becc-13483802a1c4', 75, NULL, 'metal_provider', 2100, NULL, '2027-03-10 04:30:00+00'),
	('713bd547-81a4-4e5b-becc-13483802a1c4', 76, NULL, 'gst', 63, NULL, '2027-03-10 04:30:00+00'),
	('5081b653-1732-492b-ae1b-430c039c962d', 77, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -2500, 106690, '2027-03-10 04:30:00+00'),
	('5081b653-1732-492b-ae1b-430c039c962d', 78, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, 2500, 7500, '2027-03-10 04:30:00+00'),
	('aff2685a-233b-4163-8919-2c6db86b5fe5', 79, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, -20000, 86690, '2027-03-10 04:30:00+00'),
	('aff2685a-233b-4163-8919-2c6db86b5fe5', 80, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 20000, 123417, '2027-03-10 04:30:00+00');
INSERT INTO public.ledger_transactions OVERRIDING SYSTEM VALUE VALUES
	('dea3d967-abc1-4a30-954d-a027b93ccdb0', 1, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'topup', 'posted', 300000, NULL, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('27d3b42e-3ea1-42c0-b30e-a8f29a585348', 2, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 40000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 'For the week', NULL, NULL, NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('af61303d-f2ab-4a81-98e8-37538c754d6a', 3, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 5000, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', '6d56f915-a12e-4b32-8250-f89967f76d51', '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('8a366f84-5f98-4f27-a98f-cc36a5888b6b', 4, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 1000, 'fe434698-f48a-4dc6-a890-401251def58b', '6d56f915-a12e-4b32-8250-f89967f76d51', '70f3205e-22d7-4dad-aade-1c881898876e', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('7df830b2-301c-4adc-a6e2-d170d3106d8c', 5, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 1000, 'fe434698-f48a-4dc6-a890-401251def58b', '6d56f915-a12e-4b32-8250-f89967f76d51', '70f3205e-22d7-4dad-aade-1c881898876e', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('222f2637-d36b-43fa-a0cb-cf6e844ded17', 9, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'allowance', 'posted', 10000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('e8410898-9f06-4067-b510-144f6508931a', 10, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'jar_move', 'posted', 2000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', '77a85774-9537-47b1-9fa8-549201020977', 'From pocket money', NULL, NULL, NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('37c0e449-5e61-4e46-9f2d-9ac7cb88f2a7', 11, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 100000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 'Birthday', NULL, NULL, NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('7c242a95-1f7c-4ad1-8747-7f47316f4780', 8, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_spend', 'posted', 100, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, NULL, 'Little Bazaar', 'in_store', 'other', NULL, NULL, '2027-03-01 05:30:00+00'),
	('7b4ad757-e1fe-4acf-9f37-89658f5cf6d4', 6, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_spend', 'posted', 15000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, 'City Metro', 'in_store', 'travel', NULL, NULL, '2027-03-01 05:30:00+00'),
	('da87b1f9-90f8-448c-8827-fbe2a0edc4ae', 14, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_refund', 'posted', 5000, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, NULL, 'Little Bazaar', 'in_store', 'other', NULL, '7c242a95-1f7c-4ad1-8747-7f47316f4780', '2027-03-03 03:30:00+00'),
	('c5bea8e8-e9eb-4715-9efe-bb98601b7bf0', 15, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_refund', 'posted', 1000, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, NULL, 'Little Bazaar', 'in_store', 'other', NULL, '7c242a95-1f7c-4ad1-8747-7f47316f4780', '2027-03-03 03:30:00+00'),
	('b0435682-16fd-4ebe-97d7-97399235a0ee', 16, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_spend', 'posted', 19000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, 'Shoe Palace', 'in_store', 'shopping', NULL, NULL, '2027-03-03 03:30:00+00'),
	('4134b4f0-d737-4a58-b38b-69cc3a43a3d8', 18, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_spend', 'declined', 25000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, 'GameZone Store', 'online', 'other', 'over_per_payment_limit', NULL, '2027-03-03 03:30:00+00'),
	('86db3e1d-ccff-48c7-bc0d-9e63b408a1a9', 19, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_spend', 'reversed', 3000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, 'Sagar Cafe', 'in_store', 'other', NULL, NULL, '2027-03-03 03:30:00+00'),
	('8de49ab7-f983-41be-a54e-d4d43f3c962e', 21, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'metal_buy', 'posted', 7210, NULL, '6d56f915-a12e-4b32-8250-f89967f76d51', NULL, NULL, '0.010 g of gold', NULL, NULL, NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('b09fc65a-a173-4044-ba29-dd57b69bcf87', 23, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'metal_buy', 'posted', 14420, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, '0.020 g of gold', NULL, NULL, NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('6e7350b1-0a28-45d2-b04d-afe470d6afd0', 25, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'metal_sell', 'posted', 3400, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, '0.005 g of gold', NULL, NULL, NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('a87f3a83-5d57-440e-b38d-210e86302cbd', 27, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'reward', 'posted', 600, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 'Quiz: Budgets', NULL, NULL, NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 26, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'metal_buy', 'reversed', 1442, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, '0.002 g of gold', NULL, NULL, NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('d25da4d3-b580-4433-9985-04c18cd49159', 29, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'jar_move', 'posted', 20000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', '05e780f5-f7e8-4ac2-944f-b2a10f19d39c', NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('197e35ee-ce35-41b2-9124-0aee2039258a', 30, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 10000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 'Geometry box', NULL, NULL, NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('ec12a7da-b0fa-4aad-81b5-e74178c4b29d', 31, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'reward', 'posted', 6000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 'Wash the car', NULL, NULL, NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('0f8ca706-aa63-4952-a267-66ea8795389c', 33, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'allowance', 'posted', 10000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('46583a36-26ef-4f47-8dfa-f8361f087aef', 34, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'jar_move', 'posted', 2000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', '77a85774-9537-47b1-9fa8-549201020977', 'From pocket money', NULL, NULL, NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a', 7, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_spend', 'posted', 18000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, 'Gupta Book Depot', 'in_store', 'education', NULL, NULL, '2027-03-01 05:30:00+00'),
	('d1d18067-a0cf-4b67-8b9f-affac67d160e', 36, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_refund', 'posted', 19000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, 'Shoe Palace', 'in_store', 'shopping', NULL, 'b0435682-16fd-4ebe-97d7-97399235a0ee', '2027-03-09 03:30:00+00'),
	('94c9170b-ae0c-4fa2-a9b6-1850a3924f90', 37, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'reward', 'posted', 2000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, 'Walk Bruno', NULL, NULL, NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('525a81d3-e44c-4dca-a4f2-fe9301f28ae5', 38, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'card_spend', 'pending', 8000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, 'Sagar Cafe', 'in_store', 'other', NULL, NULL, '2027-03-10 04:30:00+00'),
	('713bd547-81a4-4e5b-becc-13483802a1c4', 39, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'metal_buy', 'pending', 2163, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, '0.003 g of gold', NULL, NULL, NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('5081b653-1732-492b-ae1b-430c039c962d', 40, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 2500, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', '6d56f915-a12e-4b32-8250-f89967f76d51', '492b23aa-5806-4b37-a8fd-155e4f0a3e2e', NULL, 'Stickers', NULL, NULL, NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('aff2685a-233b-4163-8919-2c6db86b5fe5', 41, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'transfer', 'posted', 20000, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '6d56f915-a12e-4b32-8250-f89967f76d51', '80759108-36ab-4123-a41e-c12d1262e1b5', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-03-10 04:30:00+00');
INSERT INTO public.metal_holdings VALUES
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 'gold', 10),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'gold', 15);
INSERT INTO public.metal_prices OVERRIDING SYSTEM VALUE VALUES
	('a42b1fb5-8a63-4661-af5d-7162073ea2be', 1, 'gold', 700000, 680000, '2027-03-04 03:30:00+00', '2027-03-04 03:35:00+00'),
	('07aa1c17-a16f-4618-ba58-52d51bf533bb', 2, 'gold', 700000, 680000, '2027-03-04 03:30:00+00', '2027-03-04 03:35:00+00'),
	('ee62b705-dd58-4461-a23a-3de17b2806cc', 3, 'gold', 700000, 680000, '2027-03-04 03:30:00+00', '2027-03-04 03:35:00+00'),
	('e1419723-8444-47a1-8a92-0a73b9ceb59b', 4, 'gold', 700000, 680000, '2027-03-04 03:30:00+00', '2027-03-04 03:35:00+00'),
	('89bfd715-dadb-4064-94fe-249c033e36d6', 5, 'gold', 700000, 680000, '2027-03-10 04:30:00+00', '2027-03-10 04:35:00+00'),
	('2d73b9af-d124-40b9-8ca9-1a1eebe37026', 6, 'gold', 700000, 680000, '2027-03-10 04:30:00+00', '2027-03-10 04:35:00+00');
INSERT INTO public.metal_requests VALUES
	('b2d6f368-2e62-45cf-ab53-1c7bfccb4401', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'gold', 'buy', 'paise', 1400, 'open', '2027-03-10 04:30:00+00');
INSERT INTO public.metal_trades OVERRIDING SYSTEM VALUE VALUES
	('8de49ab7-f983-41be-a54e-d4d43f3c962e', 1, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'gold', 'buy', 10, 7000, 210, 'a42b1fb5-8a63-4661-af5d-7162073ea2be', 'done', '2027-03-04 03:30:00+00'),
	('b09fc65a-a173-4044-ba29-dd57b69bcf87', 2, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'gold', 'buy', 20, 14000, 420, '07aa1c17-a16f-4618-ba58-52d51bf533bb', 'done', '2027-03-04 03:30:00+00'),
	('6e7350b1-0a28-45d2-b04d-afe470d6afd0', 3, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'gold', 'sell', 5, 3400, 0, 'ee62b705-dd58-4461-a23a-3de17b2806cc', 'done', '2027-03-04 03:30:00+00'),
	('5a8cd7d0-7d3f-4ee8-a8d0-c2827dd29af1', 4, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'gold', 'buy', 2, 1400, 42, 'e1419723-8444-47a1-8a92-0a73b9ceb59b', 'failed', '2027-03-04 03:30:00+00'),
	('713bd547-81a4-4e5b-becc-13483802a1c4', 5, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'gold', 'buy', 3, 2100, 63, '2d73b9af-d124-40b9-8ca9-1a1eebe37026', 'pending', '2027-03-10 04:30:00+00');
INSERT INTO public.money_requests VALUES
	('8aa29611-c39a-4b94-a924-e4b7824334f5', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 10000, 'Geometry box', 'approved', '2027-03-04 06:30:00+00'),
	('0327ed2a-3ed7-4b25-a321-fa0a6e6003fc', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 10000, 'Movie', 'rejected', '2027-03-04 06:30:00+00'),
	('55e96394-c017-4414-bc84-1827795b5f8a', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 5000, 'Ice cream', 'cancelled', '2027-03-04 06:30:00+00'),
	('921e81a4-d37f-401f-9731-61450e304b3e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 4000, 'Bus pass', 'open', '2027-03-10 04:30:00+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('0c21836a-43db-4fd3-8943-b385568131ad', 1, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "child_joined", "values": {"phone": "+919000000102"}}', NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('9e7ea2df-94b9-4888-8ee0-1c2f0c3d351a', 2, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "child_joined", "values": {"phone": "+919000000103"}}', NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('1ed1bae7-1a0b-4067-9732-78998f8f1fe1', 4, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "transfer_received", "values": {"note": "For the week", "amountPaise": 40000, "transactionId": "27d3b42e-3ea1-42c0-b30e-a8f29a585348"}}', NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('17a28475-c8ee-4715-a0a7-cda3598ecfff', 5, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "transfer_received", "values": {"note": null, "amountPaise": 5000, "transactionId": "af61303d-f2ab-4a81-98e8-37538c754d6a"}}', NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('595612c8-900d-416d-8fee-774b87d475d5', 8, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 15000, "merchantName": "City Metro", "transactionId": "7b4ad757-e1fe-4acf-9f37-89658f5cf6d4"}}', NULL, NULL, NULL, '2027-03-01 05:30:00+00'),
	('e8e08b59-8757-47e1-a4ee-3c72d6e01e9f', 9, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 15000, "merchantName": "City Metro", "transactionId": "7b4ad757-e1fe-4acf-9f37-89658f5cf6d4"}}', NULL, NULL, NULL, '2027-03-01 05:30:00+00'),
	('78cc1961-bf89-4681-9e52-672c681ec9f3', 10, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 18000, "merchantName": "Gupta Book Depot", "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}}', NULL, NULL, NULL, '2027-03-01 05:30:00+00'),
	('e98d6370-049b-4de4-b7d3-6f28934120bb', 11, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 18000, "merchantName": "Gupta Book Depot", "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}}', NULL, NULL, NULL, '2027-03-01 05:30:00+00'),
	('150be982-ecbc-41d5-aafc-7dc19a46c6f7', 12, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "card_approved", "values": {"amountPaise": 100, "merchantName": "Little Bazaar", "transactionId": "7c242a95-1f7c-4ad1-8747-7f47316f4780"}}', NULL, NULL, NULL, '2027-03-01 05:30:00+00'),
	('2b13d004-b21c-4ec5-8608-9e1a2b711c9d', 13, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "card_approved", "values": {"amountPaise": 100, "merchantName": "Little Bazaar", "transactionId": "7c242a95-1f7c-4ad1-8747-7f47316f4780"}}', NULL, NULL, NULL, '2027-03-01 05:30:00+00'),
	('bce72387-4904-4d36-b3b6-6d0b50ff5cb4', 14, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "allowance_paid", "values": {"amountPaise": 10000, "savingsPaise": 2000, "transactionId": "222f2637-d36b-43fa-a0cb-cf6e844ded17"}}', NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('b9ec140a-efe3-44bc-81c8-917fe9484de2', 15, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "allowance_paid", "values": {"amountPaise": 10000, "savingsPaise": 2000, "transactionId": "222f2637-d36b-43fa-a0cb-cf6e844ded17"}}', NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('d0a5699b-766e-4110-bdd7-96feee2d7022', 16, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "transfer_received", "values": {"note": "Birthday", "amountPaise": 100000, "transactionId": "37c0e449-5e61-4e46-9f2d-9ac7cb88f2a7"}}', NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('99e414d3-d7ce-4579-9254-8e438ac1659e', 17, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "card_adjusted", "values": {"amountPaise": 9000, "merchantName": "Little Bazaar", "transactionId": "7c242a95-1f7c-4ad1-8747-7f47316f4780"}}', NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('32ccf150-68bb-4cb1-ae53-006ec051a8c1', 18, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "card_adjusted", "values": {"amountPaise": 9000, "merchantName": "Little Bazaar", "transactionId": "7c242a95-1f7c-4ad1-8747-7f47316f4780"}}', NULL, NULL, NULL, '2027-03-02 03:30:00+00'),
	('b54437cb-dd35-43e5-add8-e2148b883907', 19, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_adjusted", "values": {"amountPaise": 12000, "merchantName": "City Metro", "transactionId": "7b4ad757-e1fe-4acf-9f37-89658f5cf6d4"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('8d1a3624-5808-4d94-8424-4f3a71918e72', 20, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_adjusted", "values": {"amountPaise": 12000, "merchantName": "City Metro", "transactionId": "7b4ad757-e1fe-4acf-9f37-89658f5cf6d4"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('0f6f5d78-58b8-4586-9718-b4c27358ed9e', 21, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "card_refunded", "values": {"amountPaise": 5000, "merchantName": "Little Bazaar", "transactionId": "da87b1f9-90f8-448c-8827-fbe2a0edc4ae"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('9ea091d9-1eb1-4a33-b233-60994cbfdde3', 22, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "card_refunded", "values": {"amountPaise": 5000, "merchantName": "Little Bazaar", "transactionId": "da87b1f9-90f8-448c-8827-fbe2a0edc4ae"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('95015d0d-bdcb-4ba8-a78d-a99cfd5f0ee8', 23, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 19000, "merchantName": "Shoe Palace", "transactionId": "b0435682-16fd-4ebe-97d7-97399235a0ee"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('e9841dcc-d0f8-4a3c-909f-8c9caaab78d0', 24, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 19000, "merchantName": "Shoe Palace", "transactionId": "b0435682-16fd-4ebe-97d7-97399235a0ee"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('979a649e-3e76-425b-ad49-96c1edb843fe', 25, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_declined", "values": {"amountPaise": 25000, "declineCode": "over_per_payment_limit", "merchantName": "GameZone Store", "declineReason": "Over per-payment limit", "transactionId": "4134b4f0-d737-4a58-b38b-69cc3a43a3d8"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('7fa618af-d6d7-4781-9b05-c1fb9b3047b1', 26, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_declined", "values": {"amountPaise": 25000, "declineCode": "over_per_payment_limit", "merchantName": "GameZone Store", "declineReason": "Over per-payment limit", "transactionId": "4134b4f0-d737-4a58-b38b-69cc3a43a3d8"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('0ca8eb97-b846-425e-b805-36fe4759e178', 27, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 3000, "merchantName": "Sagar Cafe", "transactionId": "86db3e1d-ccff-48c7-bc0d-9e63b408a1a9"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('ec6c7e24-1dc8-45b6-aa47-7693c42d6bb6', 28, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 3000, "merchantName": "Sagar Cafe", "transactionId": "86db3e1d-ccff-48c7-bc0d-9e63b408a1a9"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('30ac5f45-1bd7-4008-8d56-3686ae074404', 29, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_reversed", "values": {"amountPaise": 3000, "merchantName": "Sagar Cafe", "transactionId": "86db3e1d-ccff-48c7-bc0d-9e63b408a1a9"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('f42d5533-e9d0-40f4-afed-ede1985452a2', 30, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_reversed", "values": {"amountPaise": 3000, "merchantName": "Sagar Cafe", "transactionId": "86db3e1d-ccff-48c7-bc0d-9e63b408a1a9"}}', NULL, NULL, NULL, '2027-03-03 03:30:00+00'),
	('c939f0fe-5033-4fe9-844d-4a4cc9b2c144', 50, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "task_created", "values": {"title": "Walk Bruno", "amountPaise": 2000}}', NULL, NULL, NULL, '2027-03-08 06:30:00+00'),
	('3e8448e7-20a5-4c88-ba6d-90beb77a6446', 55, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_adjusted", "values": {"amountPaise": 18000, "merchantName": "Gupta Book Depot", "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('c48d9364-0b03-41ea-a06d-f7d8542e4f88', 56, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_adjusted", "values": {"amountPaise": 18000, "merchantName": "Gupta Book Depot", "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('d9ae4bb9-e1fd-493c-a880-38495e107ffa', 31, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "metal_traded", "values": {"side": "buy", "metal": "gold", "milligrams": 20, "amountPaise": 14420}}', NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('650a81fc-8184-4faf-86bc-cd5161ae82c3', 32, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "metal_traded", "values": {"side": "sell", "metal": "gold", "milligrams": 5, "amountPaise": 3400}}', NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('4424739b-d15f-4cdf-bc49-04e3534ab321', 33, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "metal_traded", "values": {"side": "buy", "metal": "gold", "milligrams": 2, "amountPaise": 1442}}', NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('4734478c-9375-433c-ac33-288763e17cb2', 34, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "quiz_reward_paid", "values": {"reason": null, "amountPaise": 600}}', NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('c790c53f-3d27-4841-abb9-6ffb3b82fe05', 35, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'a5552f04-b678-4297-b4a9-01abd1cef126', '{"kind": "quiz_completed", "values": {"score": 3, "amountPaise": 600, "isRewardPending": false}}', NULL, NULL, NULL, '2027-03-04 03:30:00+00'),
	('60044a5b-262c-404b-acd6-27782fa6aebd', 48, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_reversed", "values": {"amountPaise": 18000, "merchantName": "Gupta Book Depot", "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}}', NULL, NULL, NULL, '2027-03-08 06:30:00+00'),
	('38fd79f6-0ac7-4a51-9f0b-d894069db820', 49, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_reversed", "values": {"amountPaise": 18000, "merchantName": "Gupta Book Depot", "transactionId": "9e65f81e-f8ef-4fe9-b1c1-16cc282a3b8a"}}', NULL, NULL, NULL, '2027-03-08 06:30:00+00'),
	('81ad793d-01c4-48c8-89a3-82d4c58ee2ec', 36, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "metal_trade_failed", "values": {"side": "buy", "metal": "gold", "milligrams": 2, "amountPaise": 1442}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('23bcf461-1a1c-4829-b8a5-39fe9bc86942', 37, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "metal_trade_failed", "values": {"side": "buy", "metal": "gold", "milligrams": 2, "amountPaise": 1442}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('36fff619-e28f-45da-9f5d-8f3584c25cb7', 38, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "jar_created", "values": {"goalName": "Bicycle", "savingsJarId": "05e780f5-f7e8-4ac2-944f-b2a10f19d39c"}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('cd0bfe09-1385-4fd4-b9e0-c43b2d2f9525', 39, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "jar_deposited", "values": {"goalName": "Bicycle", "amountPaise": 20000, "savingsJarId": "05e780f5-f7e8-4ac2-944f-b2a10f19d39c"}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('6cb73d00-2da5-4e33-9c38-ff73023e09c3', 41, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "transfer_received", "values": {"note": "Geometry box", "amountPaise": 10000, "transactionId": "197e35ee-ce35-41b2-9124-0aee2039258a"}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('55bce401-0511-4865-8264-40ab7532160d', 43, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "money_request_rejected", "values": {"reason": "After exams", "amountPaise": 10000}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('f779bedd-0266-4dc6-a871-ff8cbde45647', 45, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "task_created", "values": {"title": "Wash the car", "amountPaise": 6000}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('87aefdf0-778c-47ea-8d48-c077ccf44ad5', 46, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'a09cf367-2ba6-4a1b-b7e5-ded42bb1fc2b', '{"kind": "task_submitted", "values": {"title": "Wash the car", "amountPaise": 6000}}', '2027-03-04 06:30:00+00', NULL, NULL, '2027-03-04 06:30:00+00'),
	('963afccc-e5a0-4868-92ab-8a40917ac2c7', 47, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "task_approved", "values": {"title": "Wash the car", "amountPaise": 6000}}', NULL, NULL, NULL, '2027-03-04 06:30:00+00'),
	('bbc17353-8d68-4f1b-9b25-41d2e4e51bae', 40, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '8aa29611-c39a-4b94-a924-e4b7824334f5', '{"kind": "money_requested", "values": {"reason": "Geometry box", "amountPaise": 10000}}', '2027-03-04 06:30:00+00', NULL, NULL, '2027-03-04 06:30:00+00'),
	('3f530fcf-12ae-42e7-9d14-c1e25d2e8c70', 42, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '0327ed2a-3ed7-4b25-a321-fa0a6e6003fc', '{"kind": "money_requested", "values": {"reason": "Movie", "amountPaise": 10000}}', '2027-03-04 06:30:00+00', NULL, NULL, '2027-03-04 06:30:00+00'),
	('db3bce8d-237f-43ce-9e26-6d0028febd1a', 44, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '55e96394-c017-4414-bc84-1827795b5f8a', '{"kind": "money_requested", "values": {"reason": "Ice cream", "amountPaise": 5000}}', '2027-03-04 06:30:00+00', NULL, NULL, '2027-03-04 06:30:00+00'),
	('f629c354-b718-42a5-a184-195ad83bc44b', 51, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "allowance_paid", "values": {"amountPaise": 10000, "savingsPaise": 2000, "transactionId": "0f8ca706-aa63-4952-a267-66ea8795389c"}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('3806883c-9e27-42ce-a47e-55f46891ea0f', 52, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "allowance_paid", "values": {"amountPaise": 10000, "savingsPaise": 2000, "transactionId": "0f8ca706-aa63-4952-a267-66ea8795389c"}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('c4c2ae9e-7ee9-4ec2-8b26-aab6e328d01e', 53, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "task_expired", "values": {"title": "Walk Bruno", "amountPaise": 2000}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('b51927b3-b845-4889-9e64-78c68a112c74', 54, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "task_expired", "values": {"title": "Walk Bruno", "amountPaise": 2000}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('6c391da1-95f4-4869-b51d-1bf9b8d070ff', 62, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "allowance_delayed", "values": {"dueOn": "2027-03-10", "amountPaise": 150000}}', NULL, NULL, NULL, '2027-03-10 04:20:00+00'),
	('263cbe13-8b90-4824-b424-a0405b98453a', 63, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '4afb4f7f-021e-4e0d-b76e-b4f4b6eaa658', '{"kind": "task_submitted", "values": {"title": "Walk Bruno", "amountPaise": 2000}}', NULL, NULL, NULL, '2027-03-10 04:20:00+00'),
	('4bf5e2f6-35b4-4ba4-9b05-55ad92cff196', 64, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "task_created", "values": {"title": "Tidy the shelf", "amountPaise": 3000}}', NULL, NULL, NULL, '2027-03-10 04:20:00+00'),
	('d3f1eb24-8e9d-4576-a901-6d571b51ef68', 65, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'bf2c5f4b-a879-449b-985c-50b83ec7af97', '{"kind": "task_submitted", "values": {"title": "Tidy the shelf", "amountPaise": 3000}}', '2027-03-10 04:20:00+00', NULL, NULL, '2027-03-10 04:20:00+00'),
	('3ab52997-7564-4fd6-85d8-6d16745ee823', 66, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "task_rejected", "values": {"title": "Tidy the shelf", "reason": "The top shelf too"}}', NULL, NULL, NULL, '2027-03-10 04:20:00+00'),
	('6c212d9d-eb40-4f64-8a04-c7c214bc9cf4', 61, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'de1d071c-234e-444c-b7c5-e86b0c9f94cb', '{"kind": "allowance_skipped", "values": {"dueOn": "2027-03-10", "skipReason": "insufficient_balance", "amountPaise": 150000}}', NULL, NULL, '2027-03-10 04:30:00+00', '2027-03-10 04:20:00+00'),
	('21f25b4c-5c96-4c12-bfa1-114d13522e4f', 74, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "transfer_received", "values": {"note": null, "amountPaise": 20000, "transactionId": "aff2685a-233b-4163-8919-2c6db86b5fe5"}}', NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('c8c44341-de46-4e3c-85b6-415ac1117fa4', 57, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_refunded", "values": {"amountPaise": 19000, "merchantName": "Shoe Palace", "transactionId": "d1d18067-a0cf-4b67-8b9f-affac67d160e"}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('229f125f-10c8-4228-85d3-1fc2291e1beb', 58, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_refunded", "values": {"amountPaise": 19000, "merchantName": "Shoe Palace", "transactionId": "d1d18067-a0cf-4b67-8b9f-affac67d160e"}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('210dbf60-0a26-496c-9dbc-336ab1f80474', 59, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '2dea2355-d58f-4577-8f5a-ff18e70f9674', '{"kind": "task_submitted", "values": {"title": "Walk Bruno", "amountPaise": 2000}}', '2027-03-09 03:30:00+00', NULL, NULL, '2027-03-09 03:30:00+00'),
	('1863b71f-73d8-4053-9239-6804f188ccdc', 60, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "task_approved", "values": {"title": "Walk Bruno", "amountPaise": 2000}}', NULL, NULL, NULL, '2027-03-09 03:30:00+00'),
	('040a1e3b-3bfc-4e1b-b4c6-111ae48ed548', 67, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 8000, "merchantName": "Sagar Cafe", "transactionId": "525a81d3-e44c-4dca-a4f2-fe9301f28ae5"}}', NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('fc2ba7ff-acca-465e-ac3f-bdc96e153fcf', 68, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "card_approved", "values": {"amountPaise": 8000, "merchantName": "Sagar Cafe", "transactionId": "525a81d3-e44c-4dca-a4f2-fe9301f28ae5"}}', NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('3a494076-a0a0-424f-ab7b-279b1b388d4c', 69, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '921e81a4-d37f-401f-9731-61450e304b3e', '{"kind": "money_requested", "values": {"reason": "Bus pass", "amountPaise": 4000}}', NULL, '2027-03-10 04:32:00+00', NULL, '2027-03-10 04:30:00+00'),
	('9f6e81f6-262b-4afe-99ae-2ca5292dd3ef', 70, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'b2d6f368-2e62-45cf-ab53-1c7bfccb4401', '{"kind": "metal_requested", "values": {"side": "buy", "size": 1400, "metal": "gold", "reason": null, "sizeUnit": "paise"}}', NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('53d4a6d1-4688-4b7f-90eb-bf5884b3b092', 71, 'd7988480-05a0-4fe1-87b3-cfd78a3d687e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', NULL, '{"kind": "metal_traded", "values": {"side": "buy", "metal": "gold", "milligrams": 3, "amountPaise": 2163}}', NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('295b7bea-7598-47cc-a168-48284683c4c6', 72, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "limits_changed", "values": {}}', NULL, NULL, NULL, '2027-03-10 04:30:00+00'),
	('d1a680b2-8600-432d-b0f2-8c76cad96a07', 73, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', NULL, '{"kind": "transfer_received", "values": {"note": "Stickers", "amountPaise": 2500, "transactionId": "5081b653-1732-492b-ae1b-430c039c962d"}}', NULL, NULL, NULL, '2027-03-10 04:30:00+00');
INSERT INTO public.quiz_attempts OVERRIDING SYSTEM VALUE VALUES
	('a5552f04-b678-4297-b4a9-01abd1cef126', 1, '444644a1-ff73-4808-866d-eeb6fba0c12e', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', '{0,1,2,0,1}', 3, 600, 'paid', '2027-03-04 03:30:00+00');
INSERT INTO public.quizzes VALUES
	('444644a1-ff73-4808-866d-eeb6fba0c12e', '2027-03-01', 'Budgets', '[{"text": "Question 0", "options": ["A", "B", "C", "D"], "explanation": "Explanation 0", "correctIndex": 0}, {"text": "Question 1", "options": ["A", "B", "C", "D"], "explanation": "Explanation 1", "correctIndex": 1}, {"text": "Question 2", "options": ["A", "B", "C", "D"], "explanation": "Explanation 2", "correctIndex": 2}, {"text": "Question 3", "options": ["A", "B", "C", "D"], "explanation": "Explanation 3", "correctIndex": 3}, {"text": "Question 4", "options": ["A", "B", "C", "D"], "explanation": "Explanation 4", "correctIndex": 0}]');
INSERT INTO public.rate_limit_events VALUES
	('otp_request:YYCN6qEMPZlQw/bNavGo/Sbbf/bPvN5BzGb1viSUhR4=', '2027-03-10 04:30:00+00'),
	('otp_request:l5TCnqSef1CBUsPvcD45ReC/n9mRQLAZF5p5S5W9lyI=', '2027-03-10 04:30:00+00'),
	('otp_request:uEoAF1jqbfp1P+yrBFo+lzpCfz1FDTWd8Y4zhNRfMX0=', '2027-03-10 04:30:00+00');
INSERT INTO public.savings_jars OVERRIDING SYSTEM VALUE VALUES
	('77a85774-9537-47b1-9fa8-549201020977', 1, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'My savings', 'piggy-bank', NULL, true, NULL, NULL),
	('4da27765-1edd-43de-a832-670df24e1e64', 2, 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'My savings', 'piggy-bank', NULL, true, NULL, NULL),
	('05e780f5-f7e8-4ac2-944f-b2a10f19d39c', 4, 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'Bicycle', 'bike', 120000, false, NULL, NULL);
INSERT INTO public.session_tokens VALUES
	('75bb2cfa-966c-4f9e-97bf-914baaeaf9d5', 'ca267192-c17e-4643-b359-4b71bbf332b3', NULL, '\x5b2e1307ebd11eb40587cceb0aa89d70156ceaa2aaaa0181775d58d287471efd', '\x9fca2427e895d6d69baee4b1ba88b9eb572eb5fb63fd2d354e853ebac641ab18', '2027-03-01 04:30:00+00'),
	('a190be9e-4f2e-4eb7-8354-d3d2993bd581', '3f11881a-5215-4d74-b99e-f48775bdbae8', NULL, '\x70719187de5f02191d86afd1d52445f25750f119d3050302151754530cd23244', '\xea9f7fa93aa15c901f8e72052003363044881dbc3f142e9006b8d6d31b6ac170', '2027-03-01 04:30:00+00'),
	('96de9854-5ddc-4e6f-b4f9-5026f8dbcfd2', 'fc98af1c-22a0-48be-9dc6-1a166c263185', NULL, '\x8b2c580a5a76618cb232ca2e01c2cea6375121b84c65748628723c3911a96966', '\xb57d037452917403ca9a83ca22baf6d6f32ade63e5278d3f1b63cf0914ecf006', '2027-03-01 04:30:00+00'),
	('0fb63445-c838-4d5a-9da9-b45984c9b066', 'ca267192-c17e-4643-b359-4b71bbf332b3', '75bb2cfa-966c-4f9e-97bf-914baaeaf9d5', '\x3fb3e9fd64646c9d365f9d14f628f23245afa4581379c14de6173904918fbdc4', '\x1f8e011fa983df1f3baa37a24e626ef75c2ede7653a873d1692634d41204c306', '2027-03-02 03:30:00+00'),
	('25de099b-02b4-43c1-93f6-e715e86b4359', 'ca267192-c17e-4643-b359-4b71bbf332b3', '0fb63445-c838-4d5a-9da9-b45984c9b066', '\x74f982a8796798c8ed6689bc1e5f1e21415aca0a6c7cf9bef07236a585529bfe', '\x103ed4a7c81cb0f578eff5b5f06eb0f150a04f42c164a709e7056443124abc93', '2027-03-04 03:30:00+00'),
	('479782f6-6294-4739-9fe4-b12445960ce6', '3f11881a-5215-4d74-b99e-f48775bdbae8', 'a190be9e-4f2e-4eb7-8354-d3d2993bd581', '\xd0edc2b8c51b789b9c06898c44bc6e33c79e0a297a85edc3f4c4410d7b867bd4', '\xfc1dfbdeae62bced9302d0a90d9d422ccfa15d98ef8c744b1fc05fe17ec5494f', '2027-03-04 03:30:00+00'),
	('2136ee4c-2921-4085-8c39-8df31d9f05cc', '3f11881a-5215-4d74-b99e-f48775bdbae8', '479782f6-6294-4739-9fe4-b12445960ce6', '\x6a8428312cd98140465c40e67963aef27f134449802b0badad57add648f28760', '\x502a48150dddebc7530f9e5ef89d61ca6a48e48adcd168a2476d35ec119a0234', '2027-03-04 06:30:00+00'),
	('08e8d919-bd6d-4936-bc4b-f2b1d185e405', 'ca267192-c17e-4643-b359-4b71bbf332b3', '25de099b-02b4-43c1-93f6-e715e86b4359', '\x0bbde57724b0793809c54023dc134cac0bfcdaa185ff76216c2879c57502f269', '\x4fe621a85bd1341dd072bf1776f1da50c515b56accd0c31222d03b1366054052', '2027-03-04 06:30:00+00'),
	('04fae340-5612-464f-95e8-4b7275c387fd', 'ca267192-c17e-4643-b359-4b71bbf332b3', '08e8d919-bd6d-4936-bc4b-f2b1d185e405', '\x067330bc86eec459f332d5f12bd45118ae97325eb96383b2ed0282f8875c0b68', '\x9ea9b025e273a065a48fa7be1bf1221338b40981c45a503c46776e55121981da', '2027-03-08 06:30:00+00'),
	('acf5400a-32b0-4e08-8ec7-17c3d5f1bcc2', '3f11881a-5215-4d74-b99e-f48775bdbae8', '2136ee4c-2921-4085-8c39-8df31d9f05cc', '\x782e5e9e7c568c0cecb7ff916510430a73e2d6f7e0a09957b5a2db4602e84103', '\x4c0d60593c0544635ab609d46c007744f245b88a0f2f49e1faa52ac7cfd525ef', '2027-03-09 03:30:00+00'),
	('fab7b256-0238-40c8-a70d-5a592f9c316b', 'ca267192-c17e-4643-b359-4b71bbf332b3', '04fae340-5612-464f-95e8-4b7275c387fd', '\x5f8512143bba0cb25a560097a17ca7808ac858b73248016a9d173fd3ddd7ecaa', '\x4349d599984b83fb7d7911c3558fb5c9575e754ab86d99b531c834b29c4b89fa', '2027-03-09 03:30:00+00'),
	('dd76f771-f401-4c80-9284-bb5473b4d9df', '3f11881a-5215-4d74-b99e-f48775bdbae8', 'acf5400a-32b0-4e08-8ec7-17c3d5f1bcc2', '\xf9722a03ba527cb4f202da2d4004db3a2625d4802c68742d44e95aca3f5b4b48', '\xb8e41fd61206372cfe97ec6a10f126422922452e4fa7fc591724e930537dcd0f', '2027-03-10 04:20:00+00'),
	('a160ae6e-08e2-4d73-a468-bb10090ac76c', 'ca267192-c17e-4643-b359-4b71bbf332b3', 'fab7b256-0238-40c8-a70d-5a592f9c316b', '\x7c801a13b2a152c32df2aa94e307e9955a299757086fd70800fcaf2391f20962', '\x0403be2744ff69d48be591d5be2640f1b3e1a3fac98d6cd18dc51ef31e699122', '2027-03-10 04:20:00+00'),
	('8a060067-59c4-4be1-8556-93641bf8f66d', 'fc98af1c-22a0-48be-9dc6-1a166c263185', '96de9854-5ddc-4e6f-b4f9-5026f8dbcfd2', '\xe34a80c63272bda0a49ba0b130c6d615f97ffaadc2cf7c349017ed44643f331a', '\xb84819a94635efb08d3b16376005f1c7b85f0b5c8373287e7b7d9f0bc58dfdbb', '2027-03-10 04:20:00+00'),
	('25afb685-ac0f-4992-b148-3e6be87015c7', '8944c011-a05e-4920-98ce-0ae5e63b1985', NULL, '\xda72e4d58144e8fa4faf7dc3b93286f0476688860998f5b9503e354f0929c66d', '\x3f396a3cda0a42b58cad9f1e799ebb853d7cec191babb776d6202913f58f86ec', '2027-03-10 04:30:00+00'),
	('6a6191a3-a043-45fb-b58f-dfca502b02e8', 'ddbb1d15-cdce-42f2-ad19-a6ec7193d759', NULL, '\x04460204830f7d0925adccb1b3e574f9fd6cd1ffb3b8701f0579b1c5c1d66322', '\x45b46d1e0ffff536cbef0de79ed4a51bc2e8dd159f3d035ca9781fc89e8c7b76', '2027-03-10 04:30:00+00'),
	('ee611ac8-91d6-478e-95a3-ec1e2b3351e5', '39c33309-2cce-47fe-8811-540f33ca6469', NULL, '\xcd7d13adebaf4b3102f58455893c113279cd2efb5c414b3087d8abd7b9b061a6', '\x453465411bb82b056558ed17bbc5b886ea63bdf42782175c875131075e96ba07', '2027-03-10 04:30:00+00');
INSERT INTO public.sessions VALUES
	('3f11881a-5215-4d74-b99e-f48775bdbae8', '+919000000102', 'acf5400a-32b0-4e08-8ec7-17c3d5f1bcc2', '2027-03-10 04:20:00+00'),
	('ca267192-c17e-4643-b359-4b71bbf332b3', '+919000000101', 'fab7b256-0238-40c8-a70d-5a592f9c316b', '2027-03-10 04:20:00+00'),
	('fc98af1c-22a0-48be-9dc6-1a166c263185', '+919000000103', '96de9854-5ddc-4e6f-b4f9-5026f8dbcfd2', '2027-03-10 04:20:00+00'),
	('8944c011-a05e-4920-98ce-0ae5e63b1985', '+919000000104', NULL, '2027-03-10 04:30:00+00'),
	('ddbb1d15-cdce-42f2-ad19-a6ec7193d759', '+919000000101', NULL, '2027-03-10 04:30:00+00'),
	('39c33309-2cce-47fe-8811-540f33ca6469', '+919000000102', NULL, '2027-03-10 04:30:00+00');
INSERT INTO public.spending_limits VALUES
	('80759108-36ab-4123-a41e-c12d1262e1b5', 50000, 20000, true, true),
	('70f3205e-22d7-4dad-aade-1c881898876e', 50000, 20000, true, true),
	('492b23aa-5806-4b37-a8fd-155e4f0a3e2e', 0, 20000, true, true);
INSERT INTO public.task_definitions OVERRIDING SYSTEM VALUE VALUES
	('b7ef124d-1153-4b95-9edf-9808198fe445', 2, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'Walk Bruno', 2000, 'daily', '23:59', '2027-03-08', '2027-03-10'),
	('d840a3ff-e60e-4ec1-882c-7713080c82ca', 3, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'Tidy the shelf', 3000, 'once', '23:59', '2027-03-10', '2027-03-10');
INSERT INTO public.tasks OVERRIDING SYSTEM VALUE VALUES
	('a09cf367-2ba6-4a1b-b7e5-ded42bb1fc2b', 1, '40e78d0b-10b7-4ead-bd62-5c50e596f9c4', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'Wash the car', 6000, 'once', '23:59', '2027-03-04', '2027-03-04', 'approved', NULL, NULL, '2027-03-04 06:30:00+00', '2027-03-04 06:30:00+00'),
	('80c84c0d-a30c-4949-9c2c-978c799ef002', 2, 'b7ef124d-1153-4b95-9edf-9808198fe445', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'Walk Bruno', 2000, 'daily', '23:59', '2027-03-08', '2027-03-08', 'expired', NULL, NULL, NULL, NULL),
	('2dea2355-d58f-4577-8f5a-ff18e70f9674', 3, 'b7ef124d-1153-4b95-9edf-9808198fe445', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'Walk Bruno', 2000, 'daily', '23:59', '2027-03-09', '2027-03-08', 'approved', NULL, NULL, '2027-03-09 03:30:00+00', '2027-03-09 03:30:00+00'),
	('4afb4f7f-021e-4e0d-b76e-b4f4b6eaa658', 4, 'b7ef124d-1153-4b95-9edf-9808198fe445', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'e9e6f70d-3023-4c26-973f-8d56f534a7b4', 'Walk Bruno', 2000, 'daily', '23:59', '2027-03-10', '2027-03-08', 'submitted', NULL, NULL, '2027-03-10 04:20:00+00', NULL),
	('bf2c5f4b-a879-449b-985c-50b83ec7af97', 5, 'd840a3ff-e60e-4ec1-882c-7713080c82ca', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 'Tidy the shelf', 3000, 'once', '23:59', '2027-03-10', '2027-03-10', 'rejected', 'The top shelf too', '2027-03-11 18:30:00+00', '2027-03-10 04:20:00+00', NULL);
INSERT INTO public.topups VALUES
	('dea3d967-abc1-4a30-954d-a027b93ccdb0', 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'f65d1ffd-edb2-47b9-b575-4c7abf5cd730', 300000, 'succeeded', NULL, '2027-03-01 04:30:00+00'),
	('d6535672-e80b-4b5a-bb13-a029a48d8695', 'a1d02457-8b6c-492c-a40b-80157efc75b1', '12029515-5609-411b-9afa-fab2ea79ea14', 200000, 'pending', '2027-03-10 04:30:10+00', '2027-03-10 04:30:00+00');
INSERT INTO public.users OVERRIDING SYSTEM VALUE VALUES
	('d7988480-05a0-4fe1-87b3-cfd78a3d687e', 1, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'parent', 'Priya Nair', '1986-11-01', '+919000000101', true, 0, '2027-03-01 04:30:00+00'),
	('f02b39ab-3b2f-491a-92c6-49c8172e5ea3', 3, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'child', 'Tara', '2015-11-01', '+919000000103', true, 0, '2027-03-01 04:30:00+00'),
	('e9e6f70d-3023-4c26-973f-8d56f534a7b4', 2, 'a1d02457-8b6c-492c-a40b-80157efc75b1', 'child', 'Kabir', '2012-11-01', '+919000000102', true, 200, '2027-03-01 04:30:00+00');
SELECT pg_catalog.setval('public.allowance_runs_sequence_seq', 3, true);
SELECT pg_catalog.setval('public.allowances_sequence_seq', 2, true);
SELECT pg_catalog.setval('public.feedback_sequence_seq', 1, false);
SELECT pg_catalog.setval('public.ledger_entries_sequence_seq', 80, true);
SELECT pg_catalog.setval('public.ledger_transactions_sequence_seq', 41, true);
SELECT pg_catalog.setval('public.metal_prices_sequence_seq', 6, true);
SELECT pg_catalog.setval('public.metal_trades_sequence_seq', 5, true);
SELECT pg_catalog.setval('public.notifications_sequence_seq', 74, true);
SELECT pg_catalog.setval('public.quiz_attempts_sequence_seq', 1, true);
SELECT pg_catalog.setval('public.savings_jars_sequence_seq', 4, true);
SELECT pg_catalog.setval('public.task_definitions_sequence_seq', 3, true);
SELECT pg_catalog.setval('public.tasks_sequence_seq', 5, true);
SELECT pg_catalog.setval('public.users_sequence_seq', 4, true);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_user_id_key UNIQUE (user_id);
ALTER TABLE ONLY public.allowance_runs
    ADD CONSTRAINT allowance_runs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_child_user_id_key UNIQUE (child_user_id);
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.budgets
    ADD CONSTRAINT budgets_pkey PRIMARY KEY (child_user_id);
ALTER TABLE ONLY public.card_events
    ADD CONSTRAINT card_events_pkey PRIMARY KEY (event_id);
ALTER TABLE ONLY public.card_payments
    ADD CONSTRAINT card_payments_pkey PRIMARY KEY (authorization_id);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.dev_state
    ADD CONSTRAINT dev_state_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.families
    ADD CONSTRAINT families_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.feedback
    ADD CONSTRAINT feedback_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.feedback
    ADD CONSTRAINT feedback_sequence_key UNIQUE (sequence);
ALTER TABLE ONLY public.idempotency_records
    ADD CONSTRAINT idempotency_records_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_code_key UNIQUE (code);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (transaction_id, sequence);
ALTER TABLE ONLY public.ledger_transactions
    ADD CONSTRAINT ledger_transactions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.metal_holdings
    ADD CONSTRAINT metal_holdings_pkey PRIMARY KEY (user_id, metal);
ALTER TABLE ONLY public.metal_prices
    ADD CONSTRAINT metal_prices_pkey PRIMARY KEY (quote_id);
ALTER TABLE ONLY public.metal_requests
    ADD CONSTRAINT metal_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.metal_trades
    ADD CONSTRAINT metal_trades_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.money_requests
    ADD CONSTRAINT money_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.otp_codes
    ADD CONSTRAINT otp_codes_pkey PRIMARY KEY (phone_hash);
ALTER TABLE ONLY public.quiz_attempts
    ADD CONSTRAINT quiz_attempts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.quiz_attempts
    ADD CONSTRAINT quiz_attempts_quiz_id_user_id_key UNIQUE (quiz_id, user_id);
ALTER TABLE ONLY public.quizzes
    ADD CONSTRAINT quizzes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.quizzes
    ADD CONSTRAINT quizzes_week_start_key UNIQUE (week_start);
ALTER TABLE ONLY public.savings_jars
    ADD CONSTRAINT savings_jars_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_access_token_hash_key UNIQUE (access_token_hash);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_refresh_token_hash_key UNIQUE (refresh_token_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.spending_limits
    ADD CONSTRAINT spending_limits_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.task_definitions
    ADD CONSTRAINT task_definitions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_definition_id_occurrence_date_key UNIQUE (definition_id, occurrence_date);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.topups
    ADD CONSTRAINT topups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE UNIQUE INDEX accounts_family_id_idx ON public.accounts USING btree (family_id) WHERE (type = 'parent_wallet'::text);
CREATE UNIQUE INDEX allowance_runs_one_per_week ON public.allowance_runs USING btree (child_user_id, date_trunc('week'::text, (due_on)::timestamp without time zone));
CREATE INDEX allowances_family_id_idx ON public.allowances USING btree (family_id);
CREATE INDEX allowances_next_run_on_idx ON public.allowances USING btree (next_run_on);
CREATE INDEX allowances_warning_due_at_idx ON public.allowances USING btree (warning_due_at);
CREATE INDEX card_payments_family_id_idx ON public.card_payments USING btree (family_id) WHERE (release_at IS NOT NULL);
CREATE INDEX card_payments_release_at_idx ON public.card_payments USING btree (release_at) WHERE (release_at IS NOT NULL);
CREATE UNIQUE INDEX cards_account_id_idx ON public.cards USING btree (account_id) WHERE (closed_at IS NULL);
CREATE INDEX cards_next_attempt_at_idx ON public.cards USING btree (next_attempt_at) WHERE (next_attempt_at IS NOT NULL);
CREATE INDEX feedback_user_id_idx ON public.feedback USING btree (user_id);
CREATE INDEX invites_child_user_id_idx ON public.invites USING btree (child_user_id);
CREATE INDEX invites_family_id_idx ON public.invites USING btree (family_id);
CREATE INDEX ledger_transactions_child_account_id_created_at_sequence_idx ON public.ledger_transactions USING btree (child_account_id, created_at, sequence) WHERE (child_account_id IS NOT NULL);
CREATE INDEX ledger_transactions_child_account_id_kind_created_at_sequen_idx ON public.ledger_transactions USING btree (child_account_id, kind, created_at, sequence) WHERE (child_account_id IS NOT NULL);
CREATE INDEX ledger_transactions_jar_account_id_created_at_sequence_idx ON public.ledger_transactions USING btree (jar_account_id, created_at, sequence) WHERE (jar_account_id IS NOT NULL);
CREATE INDEX ledger_transactions_refunded_transaction_id_idx ON public.ledger_transactions USING btree (refunded_transaction_id) WHERE (refunded_transaction_id IS NOT NULL);
CREATE INDEX ledger_transactions_wallet_account_id_created_at_sequence_idx ON public.ledger_transactions USING btree (wallet_account_id, created_at, sequence) WHERE (wallet_account_id IS NOT NULL);
CREATE INDEX ledger_transactions_wallet_account_id_kind_created_at_seque_idx ON public.ledger_transactions USING btree (wallet_account_id, kind, created_at, sequence) WHERE (wallet_account_id IS NOT NULL);
CREATE INDEX metal_prices_metal_published_at_sequence_idx ON public.metal_prices USING btree (metal, published_at, sequence);
CREATE INDEX metal_requests_child_user_id_status_idx ON public.metal_requests USING btree (child_user_id, status);
CREATE INDEX metal_trades_status_sequence_idx ON public.metal_trades USING btree (status, sequence);
CREATE INDEX metal_trades_user_id_sequence_idx ON public.metal_trades USING btree (user_id, sequence);
CREATE INDEX money_requests_child_user_id_status_idx ON public.money_requests USING btree (child_user_id, status);
CREATE INDEX notifications_child_user_id_idx ON public.notifications USING btree (child_user_id);
CREATE INDEX notifications_next_attempt_at_idx ON public.notifications USING btree (next_attempt_at) WHERE (next_attempt_at IS NOT NULL);
CREATE INDEX notifications_subject_id_idx ON public.notifications USING btree (subject_id) WHERE (subject_id IS NOT NULL);
CREATE INDEX notifications_user_id_sequence_idx ON public.notifications USING btree (user_id, sequence);
CREATE INDEX notifications_user_id_sequence_idx1 ON public.notifications USING btree (user_id, sequence) WHERE (read_at IS NULL);
CREATE INDEX notifications_user_id_sms_sent_at_idx ON public.notifications USING btree (user_id, sms_sent_at) WHERE (sms_sent_at IS NOT NULL);
CREATE INDEX otp_codes_expires_at_idx ON public.otp_codes USING btree (expires_at);
CREATE INDEX quiz_attempts_user_id_sequence_idx ON public.quiz_attempts USING btree (user_id, sequence);
CREATE INDEX rate_limit_events_created_at_idx ON public.rate_limit_events USING btree (created_at);
CREATE INDEX rate_limit_events_key_created_at_idx ON public.rate_limit_events USING btree (key, created_at);
CREATE INDEX savings_jars_child_user_id_idx ON public.savings_jars USING btree (child_user_id);
CREATE UNIQUE INDEX savings_jars_child_user_id_idx1 ON public.savings_jars USING btree (child_user_id) WHERE is_primary;
CREATE INDEX session_tokens_created_at_idx ON public.session_tokens USING btree (created_at);
CREATE INDEX session_tokens_session_id_idx ON public.session_tokens USING btree (session_id);
CREATE INDEX sessions_phone_idx ON public.sessions USING btree (phone);
CREATE INDEX sessions_refreshed_at_idx ON public.sessions USING btree (refreshed_at);
CREATE INDEX task_definitions_child_user_id_idx ON public.task_definitions USING btree (child_user_id);
CREATE INDEX task_definitions_family_id_idx ON public.task_definitions USING btree (family_id);
CREATE INDEX task_definitions_repeat_last_occurrence_on_idx ON public.task_definitions USING btree (repeat, last_occurrence_on);
CREATE INDEX tasks_child_user_id_approved_at_idx ON public.tasks USING btree (child_user_id, approved_at) WHERE (approved_at IS NOT NULL);
CREATE INDEX tasks_child_user_id_sequence_idx ON public.tasks USING btree (child_user_id, sequence);
CREATE INDEX tasks_child_user_id_status_idx ON public.tasks USING btree (child_user_id, status);
CREATE INDEX tasks_definition_id_occurrence_date_idx ON public.tasks USING btree (definition_id, occurrence_date) WHERE (status = ANY (ARRAY['rejected'::text, 'expired'::text]));
CREATE INDEX tasks_expires_at_idx ON public.tasks USING btree (expires_at) WHERE (expires_at IS NOT NULL);
CREATE INDEX tasks_family_id_idx ON public.tasks USING btree (family_id) WHERE (expires_at IS NOT NULL);
CREATE INDEX topups_family_id_status_idx ON public.topups USING btree (family_id, status);
CREATE INDEX topups_next_attempt_at_idx ON public.topups USING btree (next_attempt_at) WHERE (next_attempt_at IS NOT NULL);
CREATE INDEX users_family_id_idx ON public.users USING btree (family_id);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.reject_ledger_change();
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.allowance_runs
    ADD CONSTRAINT allowance_runs_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.budgets
    ADD CONSTRAINT budgets_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.card_payments
    ADD CONSTRAINT card_payments_card_id_fkey FOREIGN KEY (card_id) REFERENCES public.cards(id);
ALTER TABLE ONLY public.card_payments
    ADD CONSTRAINT card_payments_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.card_payments
    ADD CONSTRAINT card_payments_transaction_id_fkey FOREIGN KEY (transaction_id) REFERENCES public.ledger_transactions(id);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.cards
    ADD CONSTRAINT cards_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.feedback
    ADD CONSTRAINT feedback_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_transaction_id_fkey FOREIGN KEY (transaction_id) REFERENCES public.ledger_transactions(id);
ALTER TABLE ONLY public.ledger_transactions
    ADD CONSTRAINT ledger_transactions_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.metal_holdings
    ADD CONSTRAINT metal_holdings_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.metal_requests
    ADD CONSTRAINT metal_requests_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.metal_trades
    ADD CONSTRAINT metal_trades_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.money_requests
    ADD CONSTRAINT money_requests_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.quiz_attempts
    ADD CONSTRAINT quiz_attempts_quiz_id_fkey FOREIGN KEY (quiz_id) REFERENCES public.quizzes(id);
ALTER TABLE ONLY public.quiz_attempts
    ADD CONSTRAINT quiz_attempts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.savings_jars
    ADD CONSTRAINT savings_jars_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.savings_jars
    ADD CONSTRAINT savings_jars_id_fkey FOREIGN KEY (id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.spending_limits
    ADD CONSTRAINT spending_limits_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.task_definitions
    ADD CONSTRAINT task_definitions_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.task_definitions
    ADD CONSTRAINT task_definitions_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_child_user_id_fkey FOREIGN KEY (child_user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.topups
    ADD CONSTRAINT topups_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id);
