import { formatDate } from "@longlead/shared/format/time";
import { getRelationshipStatus } from "@longlead/shared/rules/relationship";
import type { Pet } from "@longlead/shared/schemas/clients";
import type { ReactElement } from "react";

import { Tag } from "@/components/ui/Tag";
import { useTimeFormat } from "@/features/frame/useTimeFormat";
import { t } from "@/i18n";

/** A long name is shortened, so that the status after it stays visible. */
const LONG_NAME_PATTERN = /^(.{12}).{2,}$/u;

/** `isNamed` shows the pet's name in place of the confirmation's date. */
export function RelationshipTag({ pet, isNamed }: { pet: Pet; isNamed?: boolean }): ReactElement {
  const { now, timezone } = useTimeFormat();
  const status = getRelationshipStatus(pet.vcpr, now);
  const date = pet.vcpr ? formatDate(pet.vcpr.confirmedAt, timezone) : "";
  const label = isNamed
    ? t(`relationship.named.${status}`, { pet: pet.name.replace(LONG_NAME_PATTERN, "$1…") })
    : t(`relationship.dated.${status}`, { date });
  return status === "confirmed" ? (
    <Tag label={label} tone="good" icon="shield-check-outline" />
  ) : (
    <Tag label={label} tone="caution" icon="shield-alert-outline" />
  );
}
