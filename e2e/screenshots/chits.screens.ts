import type { TFunction } from 'i18next';
import { CHIT_NAME, createRunningChit } from '../chits/steps';
import type { Phone } from '../support/Phone';
import { addMember, callApi, createGroup, submitPayment, verifyPayment } from '../support/api';
import { LONG_NAME, test } from './support';

const CHIT_PATTERN = new RegExp(`^${CHIT_NAME}`);

async function openChits(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Chits'));
}

test('a draft of the largest amount', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await Promise.all([addMember(group), addMember(group, LONG_NAME)]);
  const phone = await openPhone(group.admin, group.id);
  await openChits(phone, t);
  await capture(phone, 'chits-empty');
  await phone.tap(t('chits.create.header'));
  await phone.getField(t('chits.form.name')).fill(LONG_NAME);
  await phone.getField(t('chits.form.baseInstallmentPaise')).fill('2500000');
  await phone.getField(t('chits.form.ticketCount')).fill('0');
  await capture(phone, 'chit-form-refused');
  await phone.getField(t('chits.form.ticketCount')).fill('4');
  await phone.getText(t('chits.terms.lastDueDate')).waitFor();
  await phone.getText(t('chits.form.disclaimer')).scrollIntoViewIfNeeded();
  await capture(phone, 'chit-form-preview');
  await phone.tap(t('chits.create.submit'));
  await phone.tap(t('chits.detail.menu'));
  await capture(phone, 'chit-draft-menu');
  await phone.tap(t('chits.assign.open'));
  await phone.tap(t('chits.assign.oneEach'));
  await capture(phone, 'chit-assign');
  await phone.tap(t('chits.assign.add', { name: LONG_NAME }));
  await phone.tap(t('chits.assign.submit'));
  await capture(phone, 'chit-draft');
  await phone.tap(t('chits.start.open'));
  await capture(phone, 'chit-start');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('chits.detail.menu'));
  await phone.tap(t('chits.edit.header'));
  await phone.getField(t('chits.form.commissionBasisPoints')).fill('2.5');
  await capture(phone, 'chit-edit');
  await phone.tap(t('chits.edit.submit'));
  await phone.getText('2.5%').waitFor();
  await phone.tap(t('chits.detail.menu'));
  await phone.tap(t('chits.discard.confirm'));
  await capture(phone, 'chit-discard');
  await phone.tap(t('chits.discard.confirm'));
  await phone.getText(t('chits.emptyTitle')).waitFor();
});

test("an admin's running chit", async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const [member, longNameMember] = await Promise.all([addMember(group), addMember(group, LONG_NAME)]);
  const chit = await createRunningChit(group, [longNameMember.id, member.id, member.id, group.admin.id], 25_00_000_00);
  await verifyPayment(
    group,
    await submitPayment(group, member, 10_00_000_00, { allocationTargets: [chit.tickets[1].id] }),
  );
  const phone = await openPhone(group.admin, group.id);
  await openChits(phone, t);
  await capture(phone, 'chits-admin');
  await phone.tap(CHIT_PATTERN);
  await capture(phone, 'chit-running');
  await phone.getText(t('chits.terms.title')).scrollIntoViewIfNeeded();
  await capture(phone, 'chit-collection');
  await phone.tap(t('chits.record.open', { month: 2 }));
  await phone.tap(new RegExp(`^${t('chits.record.winner')}:`));
  await capture(phone, 'chit-auction-tickets');
  await phone.tap(/Sunita Devi/);
  await phone.getField(t('chits.auction.discount')).fill('1500000.03');
  await capture(phone, 'chit-auction-form');
  await phone.tap(t('chits.record.submit'));
  await capture(phone, 'chit-auction-confirm');
  await phone.tap(t('chits.record.confirm'));
  await phone.choose(t('chits.tab.auctions'));
  await capture(phone, 'chit-auctions');
  await phone.tap(/Sunita Devi/);
  await capture(phone, 'chit-auction');
  await phone.tap(t('chits.correct.open'));
  await phone.getField(t('chits.auction.discount')).fill('1400000');
  await phone.getField(t('common.reason')).fill(t('dues.reason.mistake'));
  await capture(phone, 'chit-auction-correct');
  await phone.tap(t('chits.correct.submit'));
  await phone.tap(t('chits.correct.confirm'));
  await phone.choose(t('chits.tab.tickets'));
  await capture(phone, 'chit-tickets');
  await phone.tap(new RegExp(LONG_NAME));
  await capture(phone, 'chit-ticket-admin');
  await phone.tap(t('chits.transfer.open'));
  await phone.tap(new RegExp(`^${t('chits.transfer.holder')}:`));
  await phone.tap(/Sunita Devi/);
  await phone.getField(t('common.reason')).fill(t('dues.reason.agreed'));
  await capture(phone, 'chit-transfer');
  await phone.tap(t('chits.transfer.open'));
  await capture(phone, 'chit-transfer-confirm');
  await phone.tap(t('chits.transfer.confirm'));
  await phone.getText(t('chits.ticket.installments')).waitFor();
  await capture(phone, 'chit-ticket-transferred');
});

test('the last auction and finishing', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const chit = await createRunningChit(group, [member.id, group.admin.id], 5000_00);
  const phone = await openPhone(group.admin, group.id);
  await openChits(phone, t);
  await phone.tap(CHIT_PATTERN);
  await phone.tap(t('chits.record.open', { month: 2 }));
  await capture(phone, 'chit-auction-last');
  await phone.tap(t('chits.record.submit'));
  await phone.tap(t('chits.record.confirm'));
  await phone.getText(t('chits.finish.blocked')).waitFor();
  await capture(phone, 'chit-finish-blocked');
  const { tickets, auctions } = await callApi(group.admin, 'GET', `/orgs/${group.id}/chits/${chit.id}`);
  for (const { id, openPaise, holderUserId } of tickets) {
    await verifyPayment(
      group,
      await submitPayment(group, group.admin, openPaise, { memberUserId: holderUserId, allocationTargets: [id] }),
    );
  }
  for (const { prize, winnerUserId } of auctions) {
    const payout = { direction: 'from_org', memberUserId: winnerUserId, dueId: prize.dueId };
    await verifyPayment(group, await submitPayment(group, group.admin, prize.openPaise, payout));
  }
  await phone.tap(t('chits.finish.open'));
  await capture(phone, 'chit-finish');
  await phone.tap(t('chits.finish.confirm'));
  await capture(phone, 'chit-finished');
});

test("a subscriber's view", async ({ openPhone, capture, captureStates, t }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const chit = await createRunningChit(group, [member.id, member.id, ...Array(8).fill(group.admin.id)], 10_000_00);
  await verifyPayment(
    group,
    await submitPayment(group, member, 18_500_00, { allocationTargets: [chit.tickets[0].id] }),
  );
  const phone = await openPhone(member, group.id);
  const ticketPattern = new RegExp(`^${t('chits.ticketNumber', { number: 2 })}.*${t('chits.payment.overdue')}`);
  const openChit = () => openChits(phone, t).then(() => phone.tap(CHIT_PATTERN));
  await openChit();
  await capture(phone, 'chit-member');
  await phone.tap(ticketPattern);
  await capture(phone, 'chit-ticket-member');
  await phone.tap(t('dues.detail.action.pay', { amount: '₹18,500' }));
  await phone.tap(t('payments.payNow.paid'));
  await capture(phone, 'chit-pay');
  await captureStates(phone, 'chits', /\/chits$/, () => openChits(phone, t));
  await captureStates(phone, 'chit', /\/chits\/.+/, openChit);
  await captureStates(phone, 'chit-ticket', /\/chit-tickets\/.+/, () =>
    openChit().then(() => phone.tap(ticketPattern)),
  );
});
