import type { ApiClient } from "@longlead/shared/api/client";
import type { Drafts } from "@longlead/shared/outbox/drafts";
import type { Outbox } from "@longlead/shared/outbox/outbox";
import type { Connection } from "@longlead/shared/realtime/connection";
import type { StaffProtocol } from "@longlead/shared/realtime/events";
import type { TypingTracker } from "@longlead/shared/realtime/typing";
import type { Membership } from "@longlead/shared/schemas/practices";
import type { QueryClient } from "@tanstack/react-query";

import type { LocalData } from "./localData";
import type { NotesSync } from "./notesSync";
import type { RecordCache } from "./recordCache";

/** Everything that belongs to one member's work in one practice. */
export interface Workspace extends LocalData {
  memberId: string;
  practiceId: string;
  /** What sign-in reported, which stands until the server has answered. */
  initialMembership: Membership;
  api: ApiClient;
  connection: Connection<StaffProtocol>;
  queryClient: QueryClient;
  cache: RecordCache;
  outbox: Outbox;
  drafts: Drafts;
  notes: NotesSync;
  typing: TypingTracker;
  /** Restores the cache and then connects. Resolves once the screens can render. */
  open(): Promise<void>;
  close(): void;
}
