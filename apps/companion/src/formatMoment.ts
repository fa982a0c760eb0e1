const momentFormat = new Intl.DateTimeFormat(undefined, {
  weekday: "short",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
});

/** In the client's own time zone. */
export function formatMoment(instant: string): string {
  return momentFormat.format(new Date(instant));
}
