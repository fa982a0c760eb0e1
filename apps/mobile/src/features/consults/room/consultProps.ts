import type { Client, Pet } from "@longlead/shared/schemas/clients";
import type { Session } from "@longlead/shared/schemas/sessions";

export interface ConsultProps {
  session: Session;
  client: Client;
  pet: Pet;
}
