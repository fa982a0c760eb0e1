import type { Pet } from "@longlead/shared/schemas/clients";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";
import { useMembership } from "@/services/workspace/hooks";

import { ConfirmRelationshipButton } from "./ConfirmRelationshipButton";

export function RelationshipGate({ pet }: { pet: Pet }): ReactElement {
  const { role } = useMembership().member;
  return (
    <EmptyState
      icon="shield-alert-outline"
      tone="caution"
      title={t("relationship.gateTitle")}
      text={t(`relationship.gateText.${role}`, { pet: pet.name })}
    >
      <ConfirmRelationshipButton pet={pet} />
    </EmptyState>
  );
}
