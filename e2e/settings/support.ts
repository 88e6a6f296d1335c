import type { Phone } from '../support/Phone';
import { createGroup, type Group } from '../support/api';
import { test as base, expect } from '../support/test';

interface Fixtures {
  group: Group;
  /** The admin's phone, on the More tab. */
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  group: async ({ baseURL: _baseURL }, provide) => provide(await createGroup()),
  phone: async ({ openPhone, group }, provide) => {
    const phone = await openPhone(group.admin, group.id);
    await phone.openTab('More');
    await provide(phone);
  },
});

export { expect };
