import { addMonths } from "date-fns/addMonths";

import type { Vcpr } from "../schemas/clients";

const REVIEW_INTERVAL_MONTHS = 12;

export type RelationshipStatus = "confirmed" | "review_due" | "not_confirmed";

/** `review_due` is advisory: age alone never blocks a consult. */
export function getRelationshipStatus(
  vcpr: Pick<Vcpr, "confirmedAt"> | null,
  now: number,
): RelationshipStatus {
  if (!vcpr) return "not_confirmed";
  return addMonths(vcpr.confirmedAt, REVIEW_INTERVAL_MONTHS).getTime() <= now
    ? "review_due"
    : "confirmed";
}
