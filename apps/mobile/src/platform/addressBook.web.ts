import type { AddressBook } from "./types";

/** A page cannot write to the phone's contacts, and Settings says so. */
export const addressBook: AddressBook | null = null;
