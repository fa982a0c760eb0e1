-- Up Migration

CREATE TABLE video_sessions (
  practice_id uuid NOT NULL,
  id uuid NOT NULL,
  client_id uuid NOT NULL,
  pet_id uuid NOT NULL,
  host_id uuid NOT NULL,
  booked_by uuid NOT NULL,
  scheduled_at timestamptz(3) NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min IN (15, 30, 45, 60)),
  room_name text NOT NULL DEFAULT gen_random_uuid(),
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'live', 'ended', 'cancelled', 'missed')),
  vcpr_id uuid,
  started_at timestamptz(3),
  met_at timestamptz(3),
  ended_at timestamptz(3),
  notes text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (id, practice_id),
  FOREIGN KEY (client_id, practice_id) REFERENCES clients,
  FOREIGN KEY (pet_id, practice_id) REFERENCES pets,
  FOREIGN KEY (vcpr_id, practice_id) REFERENCES vcprs,
  FOREIGN KEY (practice_id, host_id) REFERENCES practice_members,
  FOREIGN KEY (practice_id, booked_by) REFERENCES practice_members,
  CHECK ((started_at IS NOT NULL) = (status IN ('live', 'ended'))),
  CHECK ((ended_at IS NOT NULL) = (status = 'ended')),
  CONSTRAINT started_session_has_vcpr CHECK (started_at IS NULL OR vcpr_id IS NOT NULL)
);
CREATE INDEX ON video_sessions (practice_id, scheduled_at, id);
CREATE INDEX ON video_sessions (practice_id, scheduled_at, id) WHERE status IN ('scheduled', 'live');
CREATE INDEX ON video_sessions (client_id, created_at);
CREATE INDEX ON video_sessions (revision, practice_id);
CREATE TRIGGER stamp_revision BEFORE INSERT OR UPDATE ON video_sessions
  FOR EACH ROW EXECUTE FUNCTION stamp_revision();

-- Presence is a heartbeat in this table, because a killed server reports no disconnects.
CREATE TABLE session_participants (
  practice_id uuid NOT NULL,
  session_id uuid NOT NULL,
  participant_id uuid NOT NULL,
  participant_type sender_type NOT NULL,
  name text NOT NULL,
  state text NOT NULL CHECK (state IN ('waiting', 'admitted', 'present', 'left')),
  connection_id uuid,
  audio_enabled boolean NOT NULL,
  video_enabled boolean NOT NULL,
  entered_at timestamptz(3),
  last_seen_at timestamptz(3) NOT NULL,
  PRIMARY KEY (session_id, participant_id, practice_id),
  FOREIGN KEY (session_id, practice_id) REFERENCES video_sessions
);
