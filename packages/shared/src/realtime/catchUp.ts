import type { ChangeSet, ChangesPage } from "../schemas/changes";

/** Events from two servers can overtake each other, so a gap gets this long to close by itself. */
const REORDER_WINDOW_MS = 300;

interface CatchUpOptions {
  /** The revision up to which the cache is complete, or null for an empty cache. */
  getRevision: () => number | null;
  setRevision: (revision: number) => void;
  fetchChanges: (afterRevision: number) => Promise<ChangesPage>;
  storeChanges: (changes: ChangeSet) => void;
  /** Called when the server is behind the cache, which happens after a database restore. */
  clearCache: () => void;
}

export interface CatchUp {
  /** Reports the version of a record that arrived in a live event. */
  observeEvent(version: number): void;
  /** Reports the server's current revision, and fetches whatever is missing. */
  observeHeartbeat(serverRevision: number): Promise<void>;
}

/** Tracks the contiguous prefix of a practice's revisions, and fills any gap from the server. */
export function createCatchUp(options: CatchUpOptions): CatchUp {
  const outOfOrderRevisions = new Set<number>();
  let gapTimer: ReturnType<typeof setTimeout> | undefined;
  let activeFetch: Promise<void> | undefined;

  function advanceRevision(completeRevision: number): void {
    let revision = completeRevision;
    while (outOfOrderRevisions.has(revision + 1)) revision += 1;
    for (const observed of outOfOrderRevisions) {
      if (observed <= revision) outOfOrderRevisions.delete(observed);
    }
    options.setRevision(revision);

    if (outOfOrderRevisions.size === 0) return;
    gapTimer ??= setTimeout(() => {
      gapTimer = undefined;
      if (outOfOrderRevisions.size > 0) void fetchMissingChanges();
    }, REORDER_WINDOW_MS);
  }

  async function fetchAllPages(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const afterRevision = options.getRevision() ?? 0;
      const page = await options.fetchChanges(afterRevision);
      if (page.revision < afterRevision) options.clearCache();
      options.storeChanges(page.changes);
      advanceRevision(Math.max(page.revision, options.getRevision() ?? 0));
      hasMore = page.hasMore;
    }
  }

  function fetchMissingChanges(): Promise<void> {
    activeFetch ??= fetchAllPages()
      // The revision has not advanced, so the next heartbeat repeats the fetch.
      .catch(() => undefined)
      .finally(() => (activeFetch = undefined));
    return activeFetch;
  }

  return {
    observeEvent(version) {
      const revision = options.getRevision();
      if (revision === null || version <= revision) return;
      outOfOrderRevisions.add(version);
      advanceRevision(revision);
    },
    async observeHeartbeat(serverRevision) {
      const revision = options.getRevision();
      if (revision === null) options.setRevision(serverRevision);
      else if (revision !== serverRevision) await fetchMissingChanges();
    },
  };
}
