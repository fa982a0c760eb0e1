interface ContactRecord {
  givenName?: string;
  familyName?: string;
  company?: string;
}

const records = new Map<string, ContactRecord>();
let contactCount = 0;

export const ContactField = { COMPANY: "company" };

export const requestPermissionsAsync = async () => ({ granted: true });

export class Contact {
  id: string;

  constructor(id: string) {
    this.id = id;
  }

  static async create(record: ContactRecord) {
    contactCount += 1;
    records.set(String(contactCount), record);
    return new Contact(String(contactCount));
  }

  static async getAllDetails() {
    return [...records].map(([id, record]) => ({ id, ...record }));
  }

  async delete() {
    records.delete(this.id);
  }
}
