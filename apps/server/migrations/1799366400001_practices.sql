-- Up Migration

CREATE DOMAIN phone_e164 AS text CHECK (VALUE ~ '^\+[1-9][0-9]{4,14}$');

CREATE FUNCTION to_iso(instant timestamptz) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE practices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  timezone text NOT NULL,
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  allowed_countries text[] NOT NULL,
  practice_number_e164 phone_e164,
  caller_validated boolean NOT NULL DEFAULT false,
  texting_number_e164 phone_e164,
  landline_texting boolean NOT NULL DEFAULT false,
  opening_hours jsonb,
  emergency_message text,
  revision bigint NOT NULL DEFAULT 0,
  CHECK (NOT landline_texting OR coalesce(texting_number_e164, practice_number_e164) IS NOT NULL)
);

-- A counter row, unlike a sequence, commits in order, so a reader of revisions misses nothing.
-- Its row lock also serializes the writers of one practice.
CREATE TABLE practice_revisions (
  practice_id uuid PRIMARY KEY REFERENCES practices,
  revision bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 20);

-- Increments the counter once per transaction, and returns that value on every later call.
CREATE FUNCTION claim_revision(target_practice_id uuid) RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
  claim text := current_setting('longlead.claimed_revision', true);
  claimed_revision bigint;
BEGIN
  IF split_part(claim, ' ', 1) = target_practice_id::text THEN
    RETURN split_part(claim, ' ', 2)::bigint;
  END IF;
  UPDATE practice_revisions SET revision = revision + 1
    WHERE practice_id = target_practice_id
    RETURNING revision INTO STRICT claimed_revision;
  claim := set_config('longlead.claimed_revision', target_practice_id || ' ' || claimed_revision, true);
  RETURN claimed_revision;
END $$;

CREATE FUNCTION stamp_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := claim_revision(NEW.practice_id);
  RETURN NEW;
END $$;

CREATE TABLE provider_accounts (
  practice_id uuid PRIMARY KEY REFERENCES practices,
  base_url text NOT NULL,
  account_id text NOT NULL,
  line_e164 phone_e164 NOT NULL,
  encrypted_secret text NOT NULL,
  encrypted_signing_key text NOT NULL,
  supports_mms boolean NOT NULL,
  supports_whisper boolean NOT NULL,
  sweep_watermark timestamptz NOT NULL
);

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  network_member_id text NOT NULL UNIQUE,
  display_name text NOT NULL,
  membership_tier text NOT NULL CHECK (membership_tier IN ('full', 'limited', 'support')),
  role text NOT NULL
    GENERATED ALWAYS AS (CASE membership_tier WHEN 'support' THEN 'support' ELSE 'vet' END) STORED,
  verified_email text,
  mobile_e164 phone_e164,
  mobile_confirmed boolean NOT NULL DEFAULT false,
  encrypted_refresh_token text,
  membership_verified_at timestamptz NOT NULL,
  has_lapsed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  CHECK (NOT mobile_confirmed OR mobile_e164 IS NOT NULL)
);

CREATE TABLE practice_members (
  practice_id uuid NOT NULL REFERENCES practices,
  member_id uuid NOT NULL REFERENCES members,
  active boolean NOT NULL DEFAULT true,
  takes_calls boolean,
  PRIMARY KEY (practice_id, member_id)
);
CREATE INDEX ON practice_members (member_id);

-- A membership granted before the member's first sign-in. It is deleted when it binds.
CREATE TABLE member_invitations (
  practice_id uuid NOT NULL REFERENCES practices,
  network_member_id text,
  email text,
  mobile_e164 phone_e164,
  UNIQUE (network_member_id, practice_id),
  UNIQUE (email, practice_id),
  CHECK (num_nonnulls(network_member_id, email) = 1)
);

CREATE TABLE sign_in_attempts (
  state text PRIMARY KEY,
  attempt_hash text NOT NULL,
  code_verifier text NOT NULL,
  return_to text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE member_tokens (
  token_hash text PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members,
  push_token text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON member_tokens (member_id);

CREATE TABLE mobile_confirmations (
  member_id uuid PRIMARY KEY REFERENCES members,
  mobile_e164 phone_e164 NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
