import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export const contacts = {
  /** Returns `{ id, name, firm, role, email }` for each contact, or null if access is denied. */
  async listContacts() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return null;
    const { FULL_NAME, COMPANY, JOB_TITLE, EMAILS } = ContactField;
    const details = await Contact.getAllDetails([FULL_NAME, COMPANY, JOB_TITLE, EMAILS]);
    return details
      .filter((contact) => contact.fullName)
      .map((contact) => ({
        id: contact.id,
        name: contact.fullName,
        firm: contact.company || null,
        role: contact.jobTitle || null,
        email: contact.emails?.[0]?.address ?? null,
      }));
  },
};
