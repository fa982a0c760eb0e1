import type { Pet } from "@longlead/shared/schemas/clients";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Summary } from "@/components/ui/Summary";
import { useNow } from "@/components/ui/useNow";
import { ConfirmRelationshipButton } from "@/features/relationships/ConfirmRelationshipButton";
import { HistoryDialog } from "@/features/relationships/HistoryDialog";
import { RelationshipTag } from "@/features/relationships/RelationshipTag";
import { t } from "@/i18n";

import { describePet, SPECIES_ICONS } from "./describeClient";

export function PetCard({ pet }: { pet: Pet }): ReactElement {
  const now = useNow();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  return (
    <Card className="flex-row flex-wrap items-center">
      <View className="shrink grow basis-60 flex-row items-center gap-1">
        <Summary
          icon={SPECIES_ICONS[pet.species]}
          title={pet.name}
          detail={describePet(pet, now)}
          badge={<RelationshipTag pet={pet} />}
        />
        <IconButton
          icon="history"
          variant="plain"
          label={t("relationship.historyFor", { pet: pet.name })}
          onPress={() => setIsHistoryOpen(true)}
        />
      </View>
      {!pet.vcpr && <ConfirmRelationshipButton pet={pet} />}
      {isHistoryOpen && <HistoryDialog pet={pet} onClose={() => setIsHistoryOpen(false)} />}
    </Card>
  );
}
