import type { Client } from "../schemas/clients";

export function formatClientName(client: Pick<Client, "firstName" | "lastName">): string {
  return `${client.firstName} ${client.lastName}`.trim();
}

export function formatPetNames(client: Pick<Client, "pets">): string {
  return client.pets.map((pet) => pet.name).join(", ");
}

/** Titles such as "Dr." are skipped. */
export function formatInitials(displayName: string): string {
  const words = displayName.split(/\s+/).filter((word) => !word.endsWith("."));
  const initials = words.map((word) => Array.from(word)[0] ?? "");
  return initials.slice(0, 2).join("").toUpperCase();
}
