import type { Phone } from '../support/Phone';
import { addMember, createGroup } from '../support/api';
import { breakRequests, test } from './support';

interface ListScreen {
  name: string;
  role: 'member' | 'admin';
  tab: string;
  /** The key of the text that opens it from `tab`. */
  button?: string;
}

const SCREENS: ListScreen[] = [
  { name: 'home', role: 'member', tab: 'Home' },
  { name: 'events', role: 'member', tab: 'Events' },
  { name: 'payments', role: 'member', tab: 'Payments' },
  { name: 'balances', role: 'member', tab: 'Balances' },
  { name: 'dues', role: 'member', tab: 'More', button: 'more.item.Dues' },
  { name: 'transactions', role: 'member', tab: 'More', button: 'more.item.Transactions' },
  { name: 'support', role: 'member', tab: 'More', button: 'more.item.Support' },
  { name: 'members', role: 'admin', tab: 'Members' },
  { name: 'admin-balances', role: 'admin', tab: 'More', button: 'more.item.AdminBalances' },
  { name: 'group-settings', role: 'admin', tab: 'More', button: 'more.item.GroupSettings' },
  { name: 'invite', role: 'admin', tab: 'More', button: 'more.item.Invite' },
  { name: 'plans', role: 'admin', tab: 'More', button: 'more.item.Plans' },
  { name: 'activity', role: 'admin', tab: 'More', button: 'more.item.Activity' },
  { name: 'support-inbox', role: 'admin', tab: 'More', button: 'more.item.SupportInbox' },
  { name: 'verify-queue', role: 'admin', tab: 'Home', button: 'home.action.verify' },
  { name: 'event-requests', role: 'admin', tab: 'Home', button: 'home.action.requests' },
  { name: 'collection', role: 'admin', tab: 'Home', button: 'home.action.collect' },
];
// The memberships choose the navigator, and an admin's Home holds the buttons of other screens.
const BROKEN_PATHS = { member: /^\/(orgs|me\/tickets)/, admin: /^\/orgs(?!.*dashboard)/ };
const PREFETCH_DURATION_MS = 8000;

async function captureScreens(phone: Phone, role: string, state: string, { capture, t }): Promise<void> {
  for (const { name, tab, button } of SCREENS.filter(screen => screen.role === role)) {
    await phone.openTab(t(`common.tabs.${tab}`));
    if (button) {
      await phone.tap(new RegExp(`^${t(button)}(, \\d+)?$`));
    }
    await capture(phone, `states/${name}-${state}`, { isLoading: state === 'loading' });
    if (button) {
      await phone.tap(t('common.back'));
    }
  }
}

for (const role of ['member', 'admin'] as const) {
  for (const [state, mode] of [
    ['loading', 'hang'],
    ['error', 'fail'],
  ] as const) {
    test(`${role} screens: ${state}`, async ({ openSeededPhone, capture, t }) => {
      const phone = await openSeededPhone(role);
      await breakRequests(phone, BROKEN_PATHS[role], mode);
      await captureScreens(phone, role, state, { capture, t });
    });
  }

  test(`${role} screens: offline after a cold start`, async ({ openSeededPhone, capture, t }) => {
    const phone = await openSeededPhone(role);
    await phone.waitForCache('payments');
    await phone.page.waitForTimeout(PREFETCH_DURATION_MS);
    await phone.setAirplaneMode(true);
    await phone.restart();
    await captureScreens(phone, role, 'offline', { capture, t });
  });

  test(`${role} screens: empty`, async ({ openPhone, capture, t }) => {
    const group = await createGroup();
    const phone = await openPhone(role === 'admin' ? group.admin : await addMember(group), group.id);
    await captureScreens(phone, role, 'empty', { capture, t });
  });
}
