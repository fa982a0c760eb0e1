-- Up Migration

CREATE TABLE call_logs (
  practice_id uuid NOT NULL REFERENCES practices,
  id uuid NOT NULL,
  conversation_id uuid,
  member_id uuid,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  route text NOT NULL CHECK (route IN ('provider', 'device')),
  remote_e164 phone_e164,
  caller_id_shown shown_identity NOT NULL,
  caller_id_e164 phone_e164,
  outcome text CHECK (outcome IN (
    'completed', 'no_answer', 'busy', 'member_no_answer', 'cancelled', 'unverified',
    'caller_id_refused', 'failed'
  )),
  -- False while a later provider callback may still correct `outcome` and `duration_sec`.
  is_final boolean NOT NULL DEFAULT false,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN outcome IS NULL AND connected_at IS NULL THEN 'ringing'
      WHEN outcome IS NULL OR outcome = 'completed' THEN 'answered'
      WHEN outcome IN ('caller_id_refused', 'failed') THEN 'failed'
      ELSE 'missed'
    END
  ) STORED,
  duration_sec integer NOT NULL DEFAULT 0 CHECK (duration_sec >= 0),
  provider_call_id text,
  note text NOT NULL DEFAULT '',
  voicemail_media_id uuid,
  voicemail_download download_state,
  created_at timestamptz(3) NOT NULL,
  dialed_at timestamptz(3),
  connected_at timestamptz(3),
  created_revision bigint NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (id, practice_id),
  FOREIGN KEY (conversation_id, practice_id) REFERENCES conversations,
  FOREIGN KEY (voicemail_media_id, practice_id) REFERENCES media,
  FOREIGN KEY (practice_id, member_id) REFERENCES practice_members,
  CHECK (direction = 'in' OR (member_id IS NOT NULL AND remote_e164 IS NOT NULL))
);
CREATE UNIQUE INDEX ON call_logs (provider_call_id, practice_id) WHERE direction = 'in';
CREATE INDEX ON call_logs (practice_id, created_at, id);
CREATE INDEX ON call_logs (conversation_id, created_at);
CREATE INDEX ON call_logs (revision, practice_id);
CREATE INDEX ON call_logs (voicemail_media_id) WHERE voicemail_media_id IS NOT NULL;
CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON call_logs
  FOR EACH ROW EXECUTE FUNCTION stamp_revision();

-- The mobiles that picked up an incoming call. A pick-up may be a personal voicemail.
CREATE TABLE call_pickups (
  practice_id uuid NOT NULL,
  call_id uuid NOT NULL,
  member_id uuid NOT NULL,
  dial_round integer NOT NULL,
  PRIMARY KEY (call_id, member_id, practice_id),
  FOREIGN KEY (call_id, practice_id) REFERENCES call_logs,
  FOREIGN KEY (practice_id, member_id) REFERENCES practice_members
);
