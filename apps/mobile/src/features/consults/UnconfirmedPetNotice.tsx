import type { Pet } from "@longlead/shared/schemas/clients";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { ConfirmRelationshipButton } from "@/features/relationships/ConfirmRelationshipButton";
import { t } from "@/i18n";

export function UnconfirmedPetNotice({ pet }: { pet: Pet | undefined }): ReactElement | null {
  if (!pet || pet.vcpr) return null;
  return (
    <Notice icon="shield-alert-outline" text={t("relationship.bookingWarning", { pet: pet.name })}>
      <ConfirmRelationshipButton pet={pet} />
    </Notice>
  );
}
