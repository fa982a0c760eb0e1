-- Up Migration

CREATE TYPE sender_type AS ENUM ('member', 'client');
CREATE TYPE message_channel AS ENUM ('app', 'sms', 'mms');
CREATE TYPE message_status AS ENUM ('queued', 'sent', 'delivered', 'failed', 'received');
CREATE TYPE shown_identity AS ENUM ('practice', 'mobile');
CREATE TYPE download_state AS ENUM ('pending', 'failed');
CREATE TYPE nudge_state AS ENUM ('texted', 'prompted');

CREATE TABLE conversations (
  practice_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL UNIQUE,
  last_message_at timestamptz(3),
  preview jsonb,
  unread_count integer NOT NULL DEFAULT 0,
  first_unread_at timestamptz(3),
  needs_reply boolean NOT NULL DEFAULT false,
  has_failed_message boolean NOT NULL DEFAULT false,
  after_hours_replied_at timestamptz,
  archived boolean NOT NULL DEFAULT false,
  revision bigint NOT NULL,
  PRIMARY KEY (id, practice_id),
  FOREIGN KEY (client_id, practice_id) REFERENCES clients
);
CREATE INDEX ON conversations (practice_id, archived, last_message_at, id)
  WHERE last_message_at IS NOT NULL;
CREATE INDEX ON conversations (practice_id, last_message_at, id) WHERE unread_count > 0;
CREATE INDEX ON conversations (practice_id, last_message_at, id) WHERE needs_reply;
CREATE INDEX ON conversations (revision, practice_id);
-- Updates set the revision themselves: an update trigger would lock the row twice for each message.
CREATE TRIGGER stamp_revision BEFORE INSERT ON conversations
  FOR EACH ROW EXECUTE FUNCTION stamp_revision();

CREATE TABLE media (
  practice_id uuid NOT NULL REFERENCES practices,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- A member or client id; null for media downloaded from the provider.
  uploader_id uuid,
  media_type text NOT NULL CHECK (media_type IN ('image', 'audio', 'video', 'file')),
  content_type text NOT NULL,
  extension text NOT NULL,
  bytes bytea NOT NULL,
  -- Present only when `bytes` exceeds the MMS limit and a smaller version could be made.
  mms_bytes bytea,
  duration_sec integer,
  aspect_ratio real,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, practice_id)
);
-- Media formats are already compressed.
ALTER TABLE media ALTER bytes SET STORAGE EXTERNAL, ALTER mms_bytes SET STORAGE EXTERNAL;

CREATE TABLE messages (
  practice_id uuid NOT NULL,
  id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  sender_type sender_type NOT NULL,
  -- A member or client id; null for an automatic message.
  sender_id uuid,
  channel message_channel NOT NULL,
  body text,
  -- The text of an invite with its link code; `body` holds the masked form.
  encrypted_body text,
  media_id uuid,
  media_download download_state,
  status message_status NOT NULL,
  sent_as shown_identity,
  from_e164 text,
  provider_id text,
  provider_sent_at timestamptz(3),
  current_attempt_id uuid,
  failure_reason text,
  failure_dismissed boolean NOT NULL DEFAULT false,
  retry_count integer NOT NULL DEFAULT 0,
  claimed_by_device_id uuid,
  nudge nudge_state,
  created_at timestamptz(3) NOT NULL,
  created_revision bigint NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (id, practice_id),
  FOREIGN KEY (conversation_id, practice_id) REFERENCES conversations,
  FOREIGN KEY (media_id, practice_id) REFERENCES media,
  CHECK ((sender_type = 'client') = (status = 'received')),
  CHECK ((sent_as IS NOT NULL) = (sender_type = 'member' AND channel <> 'app')),
  CHECK ((failure_reason IS NOT NULL) = (status = 'failed'))
);
CREATE INDEX ON messages (conversation_id, created_at, id);
CREATE INDEX ON messages (revision, practice_id);
CREATE INDEX ON messages (provider_id) WHERE provider_id IS NOT NULL;
CREATE INDEX ON messages (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX ON messages (conversation_id, created_at) WHERE status IN ('queued', 'failed');
CREATE INDEX ON messages (created_at) WHERE channel = 'app' AND status = 'sent' AND nudge IS NULL;
-- A new message takes its revision from the conversation that the same statement updates.
CREATE TRIGGER stamp_revision BEFORE UPDATE ON messages
  FOR EACH ROW EXECUTE FUNCTION stamp_revision();

-- Committed before each request to the provider, whose API has no idempotency key.
CREATE TABLE message_attempts (
  practice_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL,
  from_e164 phone_e164 NOT NULL,
  to_e164 phone_e164 NOT NULL,
  provider_id text,
  -- True once the provider is known not to have this attempt.
  is_unsent boolean NOT NULL DEFAULT false,
  -- The start of the first attempt since the message was last queued.
  first_started_at timestamptz NOT NULL,
  started_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL,
  PRIMARY KEY (id, practice_id),
  FOREIGN KEY (message_id, practice_id) REFERENCES messages
);
CREATE INDEX ON message_attempts (provider_id);
