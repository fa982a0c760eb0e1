import {
  formatPhoneNumber,
  INVALID_PHONE_MESSAGE,
  parsePhoneInput,
} from "@longlead/shared/format/phone";
import { type Client, clientInputSchema } from "@longlead/shared/schemas/clients";
import type * as z from "zod";

export type ClientFormValues = z.input<typeof clientInputSchema>;

export function createClientFormSchema(country: string): typeof clientInputSchema {
  const mobileSchema = clientInputSchema.shape.mobileE164.refine(
    (text) => parsePhoneInput(text, country),
    INVALID_PHONE_MESSAGE,
  );
  return clientInputSchema.extend({ mobileE164: mobileSchema });
}

export function getFormValues(client: Client | undefined, country: string): ClientFormValues {
  return {
    firstName: client && !client.isUnknown ? client.firstName : "",
    lastName: client?.lastName ?? "",
    mobileE164: client ? formatPhoneNumber(client.mobileE164, country) : "",
    email: client?.email ?? "",
    pets:
      client?.pets.map(({ id, name, species, birthDate }) => ({
        id,
        name,
        species,
        birthDate: birthDate ?? "",
      })) ?? [],
  };
}
