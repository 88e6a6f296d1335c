import { createEvent } from '../events/support';
import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

/** The tab, the button on it that opens the screen, and a text that only loaded data shows. */
type ScreenCheck = [tab: string, button: RegExp | null, expectedText: RegExp];

const COMMON_CHECKS: ScreenCheck[] = [
  ['Home', null, /₹200/],
  ['Events', null, /Picnic/],
  ['Payments', null, /₹300/],
  ['More', /^Transactions/, /₹200/],
  ['More', /^Dues/, /₹1,300/],
];
const COMMON_QUERY_NAMES = ['dashboard', 'directory', 'upcoming', 'requests', 'payments', 'transactions', 'dues'];
const ROLES: Record<string, { queryNames: string[]; checks: ScreenCheck[] }> = {
  member: { queryNames: ['balances'], checks: [['Balances', null, /₹1,300/]] },
  admin: {
    queryNames: ['members', 'debtors', 'collectionSheet', 'activity', 'oldest'],
    checks: [
      ['Members', null, /Sunita Devi/],
      ['Home', /^Verify, 1/, /₹300/],
      ['Home', /^Requests, 1/, /Workshop/],
      ['Home', /^Collect$/, /Owes ₹1,000/],
      ['More', /^Balances/, /₹1,300/],
      ['More', /^Activity/, /created the group/],
    ],
  },
};

for (const [role, { queryNames, checks }] of Object.entries(ROLES)) {
  test(`after a cold start in airplane mode, every tab and main list of the ${role} has data`, async ({
    openPhone,
  }) => {
    const group = await createGroup();
    const member = await addMember(group);
    await createDue(group, member, 1500_00);
    await verifyPayment(group, await submitPayment(group, member, 200_00));
    await submitPayment(group, member, 300_00);
    await createEvent(group, group.admin, 'Picnic');
    await createEvent(group, member, 'Workshop');
    const phone = await openPhone(role === 'admin' ? group.admin : member, group.id);
    for (const name of [...COMMON_QUERY_NAMES, ...queryNames]) {
      await phone.waitForCache(name);
    }

    await phone.setAirplaneMode(true);
    await phone.restart();

    for (const [tab, button, expectedText] of [...COMMON_CHECKS, ...checks]) {
      await phone.openTab(tab);
      if (button) {
        await phone.tap(button);
      }
      await expect(phone.getText(expectedText).first(), `${tab} ${button ?? ''}`).toBeVisible();
      if (button) {
        await phone.tap('Back');
      }
    }
  });
}
