import { randomUUID } from "node:crypto";

import { createError, createFieldError } from "@longlead/shared/api/errors";
import { formatClientName } from "@longlead/shared/format/names";
import { INVALID_PHONE_MESSAGE, parsePhoneInput } from "@longlead/shared/format/phone";
import { hasPhoneNumber } from "@longlead/shared/rules/identity";
import type {
  Client,
  ClientInput,
  ClientUpdate,
  Pet,
  PetInput,
} from "@longlead/shared/schemas/clients";

import { writePractice } from "../changes/service";
import { replaceCompanionAccess } from "../companion/access";
import type { MemberCaller, PracticeScope, Transaction } from "../context";
import { archiveConversation, moveConversation } from "../conversations/queries";
import { findOldestQueuedText } from "../messages/outgoing/queries";
import { scheduleDispatch } from "../messages/outgoing/status";
import { getPractice } from "../practices/queries";
import { closeSessions } from "../sessions/lifecycle";
import {
  getClient,
  getConversationClient,
  listClientsByMobile,
  markClientDeleted,
  type PetValues,
  saveClients,
} from "./queries";

async function parseUniqueMobile(
  transaction: Transaction,
  typedNumber: string,
  clientId: string,
): Promise<string> {
  const mobileE164 = parsePhoneInput(typedNumber, (await getPractice(transaction)).country);
  if (!mobileE164) throw createFieldError("mobileE164", INVALID_PHONE_MESSAGE);

  const [holder] = await listClientsByMobile(transaction, [mobileE164]);
  if (!holder || holder.id === clientId) return mobileE164;
  throw createFieldError(
    "mobileE164",
    holder.isUnknown
      ? "This number is already in the Inbox as Unknown. Open it there to add the details."
      : `${formatClientName(holder)} already has this mobile number.`,
  );
}

/** A pet without an id keeps its record, and so its relationship, when name and species match. */
function resolvePets(inputs: PetInput[], currentPets: Pet[]): PetValues[] {
  const unmatchedPets = new Set(currentPets);
  return inputs.map((input, index) => {
    const match = [...unmatchedPets].find((pet) =>
      input.id
        ? pet.id === input.id
        : pet.name === input.name &&
          pet.species === input.species &&
          !inputs.some(({ id }) => id === pet.id),
    );
    if (input.id && !match)
      throw createFieldError(`pets.${index}.name`, "This pet is no longer on the client's record.");
    if (match) unmatchedPets.delete(match);
    const birthDate = input.birthDate === undefined ? match?.birthDate : input.birthDate;
    return {
      id: match?.id ?? randomUUID(),
      name: input.name,
      species: input.species,
      birthDate: birthDate ?? null,
    };
  });
}

export function createClient(scope: PracticeScope, input: ClientInput): Promise<Client> {
  return writePractice(scope, async (transaction) => {
    const id = randomUUID();
    const mobileE164 = await parseUniqueMobile(transaction, input.mobileE164, id);
    await saveClients(transaction, [
      {
        ...input,
        id,
        mobileE164,
        email: input.email ?? null,
        isUnknown: false,
        pets: resolvePets(input.pets, []),
      },
    ]);
    return getClient(transaction, id);
  });
}

function applyPetChanges(client: Client, { pets, knownPetIds }: ClientUpdate): PetValues[] {
  if (!pets) return client.pets;
  // A form that names the pets it knows also identifies them, so an entry without an id is new.
  const matchablePets = knownPetIds
    ? client.pets.filter((pet) => pets.some(({ id }) => id === pet.id))
    : client.pets;
  const unseenPets = client.pets.filter(
    (pet) => knownPetIds && !knownPetIds.includes(pet.id) && !matchablePets.includes(pet),
  );
  return [...resolvePets(pets, matchablePets), ...unseenPets];
}

/** Editing a confirmed pet into another animal would carry its relationship past the gate. */
function assertConfirmedPetsUnchanged(pets: PetValues[], currentPets: Pet[]): void {
  const changedIndex = pets.findIndex(({ id, name, species }) =>
    currentPets.some(
      (pet) => pet.id === id && pet.vcpr && (pet.name !== name || pet.species !== species),
    ),
  );
  if (changedIndex >= 0)
    throw createFieldError(
      `pets.${changedIndex}.name`,
      "Only a vet can change the name or species of a pet with a confirmed relationship.",
    );
}

export function updateClient(
  scope: PracticeScope,
  editor: MemberCaller,
  clientId: string,
  update: ClientUpdate,
): Promise<Client> {
  return writePractice(scope, async (transaction) => {
    const client = await getClient(transaction, clientId);
    const typedNumber = update.mobileE164 ?? client.mobileE164;
    const isSameNumber = typedNumber === client.mobileE164 && hasPhoneNumber(client);
    const mobileE164 = isSameNumber
      ? typedNumber
      : await parseUniqueMobile(transaction, typedNumber, clientId);
    const pets = applyPetChanges(client, update);
    if (editor.member.role !== "vet") assertConfirmedPetsUnchanged(pets, client.pets);

    await saveClients(transaction, [
      {
        id: clientId,
        firstName: update.firstName ?? client.firstName,
        lastName: update.lastName ?? client.lastName,
        email: update.email === undefined ? client.email : update.email,
        isUnknown: client.isUnknown && update.firstName === undefined,
        mobileE164,
        pets,
      },
    ]);
    if (mobileE164 !== client.mobileE164) await replaceCompanionAccess(transaction, clientId, null);
    await closeSessions(
      transaction,
      clientId,
      (session) => !pets.some((pet) => pet.id === session.petId),
    );
    return getClient(transaction, clientId);
  });
}

async function removeClient(transaction: Transaction, client: Client): Promise<void> {
  await closeSessions(transaction, client.id, () => true);
  await replaceCompanionAccess(transaction, client.id, null);
  await markClientDeleted(transaction, client.id);
  await archiveConversation(transaction, client.conversationId);
}

export function deleteClient(scope: PracticeScope, clientId: string): Promise<Client> {
  return writePractice(scope, async (transaction) => {
    const client = await getClient(transaction, clientId);
    await removeClient(transaction, client);
    return getConversationClient(transaction, client.conversationId);
  });
}

export function mergeUnknownClient(
  scope: PracticeScope,
  unknownClientId: string,
  targetClientId: string,
): Promise<Client> {
  return writePractice(scope, async (transaction) => {
    const source = await getClient(transaction, unknownClientId);
    const target = await getClient(transaction, targetClientId);
    if (
      !source.isUnknown ||
      !hasPhoneNumber(source) ||
      source.pets.length > 0 ||
      target.isUnknown
    ) {
      throw createError("wrong_state", {
        message: "Only an unknown number can be merged, into a named client.",
      });
    }
    await moveConversation(transaction, source.conversationId, target.conversationId);
    if (await findOldestQueuedText(transaction, target.conversationId))
      await scheduleDispatch(transaction, target.conversationId);
    await removeClient(transaction, source);
    await saveClients(transaction, [{ ...target, mobileE164: source.mobileE164 }]);
    await replaceCompanionAccess(transaction, target.id, null);
    return getClient(transaction, target.id);
  });
}

export function unlinkCompanion(scope: PracticeScope, clientId: string): Promise<Client> {
  return writePractice(scope, async (transaction) => {
    await replaceCompanionAccess(transaction, clientId, null);
    return getClient(transaction, clientId);
  });
}
