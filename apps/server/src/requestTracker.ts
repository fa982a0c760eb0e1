/** A handler outlives its connection when the caller disconnects, so shutdown waits on this. */
export interface RequestTracker {
  trackRequest<Result>(handling: Promise<Result>): Promise<Result>;
  waitForRequests(): Promise<unknown>;
}

export function createRequestTracker(): RequestTracker {
  const pendingRequests = new Set<Promise<unknown>>();
  return {
    trackRequest(handling) {
      pendingRequests.add(handling);
      return handling.finally(() => pendingRequests.delete(handling));
    },
    waitForRequests: () => Promise.allSettled(pendingRequests),
  };
}
