import { formatClientName, formatPetNames } from "@longlead/shared/format/names";
import { formatPhoneNumber } from "@longlead/shared/format/phone";
import { formatAge } from "@longlead/shared/format/time";
import type { Client, Pet, Species } from "@longlead/shared/schemas/clients";

import type { IconName } from "@/components/ui/Icon";
import { t } from "@/i18n";
import type { Tone } from "@/theme/theme";

export const SPECIES_ICONS: Record<Species, IconName> = {
  dog: "dog",
  cat: "cat",
  bird: "bird",
  rabbit: "rabbit-variant-outline",
  reptile: "tortoise",
  horse: "horse-variant",
  other: "paw-outline",
};

export function describeClient(
  client: Client,
  country: string,
): { icon: IconName; tone: Tone; title: string; detail: string } {
  const [firstPet] = client.pets;
  return {
    icon: firstPet ? SPECIES_ICONS[firstPet.species] : "account-outline",
    tone: client.isUnknown ? "caution" : "accent",
    title: formatClientName(client),
    detail: formatPetNames(client) || formatPhoneNumber(client.mobileE164, country),
  };
}

export function describePet({ species, birthDate }: Pet, now: number): string {
  return [t(`species.${species}`), birthDate && formatAge(birthDate, now)]
    .filter(Boolean)
    .join(", ");
}

/** How a sentence refers to the client. */
export function getShortName(client: Client | undefined, country: string): string {
  if (!client) return t("clients.fallbackName");
  return client.isUnknown ? formatPhoneNumber(client.mobileE164, country) : client.firstName;
}
