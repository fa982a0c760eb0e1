import { getTimingBlocker } from "@longlead/shared/rules/sessionState";
import type { Client, Pet } from "@longlead/shared/schemas/clients";
import { router } from "expo-router";
import { v4 as createUuid } from "uuid";

import { SPECIES_ICONS } from "@/features/clients/describeClient";
import { t } from "@/i18n";
import { useAction } from "@/services/useAction";
import { useWorkspace } from "@/services/workspace/hooks";
import { askToChoose, askToConfirm } from "@/stores/feedback";

async function choosePet({ id, pets }: Client): Promise<Pet | undefined> {
  if (pets.length > 1) {
    return askToChoose({
      title: t("video.whichPet"),
      choices: pets.map((pet) => ({
        value: pet,
        label: pet.name,
        icon: SPECIES_ICONS[pet.species],
      })),
    });
  }
  if (
    pets.length === 0 &&
    (await askToConfirm({
      title: t("video.start"),
      text: t("video.needsPet"),
      confirmLabel: t("clientForm.addPet"),
    }))
  ) {
    router.push(`/clients/${id}/edit`);
  }
  return pets[0];
}

export function useStartVideo(client: Client): () => void {
  const { cache } = useWorkspace();
  return useAction(async () => {
    const pet = await choosePet(client);
    if (!pet) return;
    // A second session for the same pet would put the two parties in different rooms.
    const joinableSession = Object.values(cache.readRecords("sessions")).find(
      (session) => session.petId === pet.id && !getTimingBlocker(session, Date.now()),
    );
    router.push(
      joinableSession
        ? `/consult/${joinableSession.id}`
        : `/video/start?clientId=${client.id}&petId=${pet.id}&sessionId=${createUuid()}`,
    );
  }).runAction;
}
