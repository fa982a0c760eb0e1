import * as Sentry from "@sentry/react-native";

let activeDsn: string | null = null;

/**
 * Rebuilds the event from an allow-list. Error messages, URLs and breadcrumbs are all left out,
 * because any of them can quote a message, a name, a number or a search term.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  return {
    type: undefined,
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    user: { id: event.user?.id },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace }) => ({ type, stacktrace })),
    },
  };
}

export function configureCrashReports(dsn: string | null, memberId: string | null): void {
  if (dsn && dsn !== activeDsn) {
    activeDsn = dsn;
    // Native crashes skip `beforeSend`, so breadcrumbs are switched off at the source.
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeBreadcrumb: () => null,
      beforeSend: scrubEvent,
      enableAutoSessionTracking: false,
      sendClientReports: false,
    });
  }
  Sentry.setUser(memberId ? { id: memberId } : null);
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
