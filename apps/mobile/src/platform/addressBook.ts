import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";

import type { AddressBook } from "./types";

/** Marks the entries that Longlead created. Changing it would orphan the existing ones. */
const OWNER_MARK = "Longlead client";

export const addressBook: AddressBook | null = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,

  async addContact({ firstName, lastName, mobileE164 }) {
    const contact = await Contact.create({
      givenName: firstName,
      // The distinct name keeps Android from joining this entry with one of the member's own.
      familyName: `${lastName} (${OWNER_MARK})`,
      company: OWNER_MARK,
      phones: [{ label: "mobile", number: mobileE164 }],
    });
    return contact.id;
  },

  async removeContacts(contactIds) {
    // Ids can be reused after an account sync, so the mark is checked as well.
    for (const { id, company } of await Contact.getAllDetails([ContactField.COMPANY])) {
      if (contactIds.includes(id) && company === OWNER_MARK) await new Contact(id).delete();
    }
  },
};
