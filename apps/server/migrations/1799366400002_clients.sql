-- Up Migration

CREATE TABLE clients (
  practice_id uuid NOT NULL REFERENCES practices,
  id uuid NOT NULL,
  first_name text NOT NULL CHECK (first_name <> ''),
  last_name text NOT NULL,
  mobile_e164 text NOT NULL,
  email text,
  is_unknown boolean NOT NULL,
  sort_name text COLLATE "C" NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  companion_token_hash text UNIQUE,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  revision bigint NOT NULL,
  PRIMARY KEY (id, practice_id),
  -- Carriers also deliver texts from short codes and alphanumeric senders.
  CHECK (is_unknown OR mobile_e164::phone_e164 IS NOT NULL),
  CHECK (deleted_at IS NULL OR companion_token_hash IS NULL)
);
CREATE UNIQUE INDEX ON clients (mobile_e164, practice_id) WHERE deleted_at IS NULL;
CREATE INDEX ON clients (practice_id, sort_name, id) WHERE deleted_at IS NULL;
CREATE INDEX ON clients (revision, practice_id);
CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON clients
  FOR EACH ROW EXECUTE FUNCTION stamp_revision();

CREATE TABLE link_codes (
  code_hash text PRIMARY KEY,
  practice_id uuid NOT NULL,
  client_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (client_id, practice_id) REFERENCES clients
);
CREATE INDEX ON link_codes (client_id);

CREATE TABLE pets (
  practice_id uuid NOT NULL,
  id uuid NOT NULL,
  client_id uuid NOT NULL,
  list_index integer NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  species text NOT NULL
    CHECK (species IN ('dog', 'cat', 'bird', 'rabbit', 'reptile', 'horse', 'other')),
  birth_date date,
  removed_at timestamptz,
  PRIMARY KEY (id, practice_id),
  FOREIGN KEY (client_id, practice_id) REFERENCES clients
);
CREATE INDEX ON pets (client_id);

CREATE TABLE vcprs (
  practice_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  pet_id uuid NOT NULL,
  confirmed_by uuid NOT NULL,
  confirmed_at timestamptz(3) NOT NULL,
  note text NOT NULL,
  withdrawn_by uuid,
  withdrawn_at timestamptz(3),
  withdrawal_reason text,
  PRIMARY KEY (id, practice_id),
  FOREIGN KEY (pet_id, practice_id) REFERENCES pets,
  FOREIGN KEY (practice_id, confirmed_by) REFERENCES practice_members,
  FOREIGN KEY (practice_id, withdrawn_by) REFERENCES practice_members,
  CHECK (num_nonnulls(withdrawn_by, withdrawn_at, withdrawal_reason) IN (0, 3))
);
CREATE INDEX ON vcprs (pet_id, confirmed_at);

-- Keyed by number, so that an opt-out outlives the client record. A null keyword means opted in.
CREATE TABLE text_consents (
  practice_id uuid NOT NULL REFERENCES practices,
  sender text NOT NULL,
  opt_out_keyword text,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (sender, practice_id)
);
