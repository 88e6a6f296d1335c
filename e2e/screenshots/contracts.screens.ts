import { randomUUID } from 'node:crypto';
import { addMember, callApi, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, LONG_NAME, test } from './support';

const CHIT_NAME = 'Ganesh Chaturthi Lakh Chit';

/** The member has savings to pay, a running loan and a chit ticket. A second member has requested a loan. */
async function createContracts() {
  const group = await createGroup();
  const [member, applicant] = [await addMember(group, LONG_NAME), await addMember(group)];
  const callAsAdmin = (method, path, body) => callApi(group.admin, method, `/orgs/${group.id}/${path}`, body);
  const firstDueDate = new Date().toISOString().slice(0, 10);
  const terms = {
    method: 'reducing_balance',
    principalPaise: 1_00_00_000_00,
    annualRateBasisPoints: 1200,
    termMonths: 20,
  };
  await createDue(group, member, 500_00);
  const loan = await callAsAdmin('POST', 'loans', {
    ...terms,
    id: randomUUID(),
    borrowerUserId: member.id,
    purpose: 'Dairy shed',
    isOpening: true,
    firstDueDate,
  });
  await callApi(applicant, 'POST', `/orgs/${group.id}/loans`, { ...terms, id: randomUUID() });
  const { id: chitId } = await callAsAdmin('POST', 'chits', {
    id: randomUUID(),
    name: CHIT_NAME,
    baseInstallmentPaise: 10_000_00,
    ticketCount: 2,
    commissionBasisPoints: 500,
    firstDueDate,
  });
  const { version, tickets } = await callAsAdmin('PUT', `chits/${chitId}/tickets`, {
    holderUserIds: [member.id, applicant.id],
  });
  await callAsAdmin('POST', `chits/${chitId}/start`, { version });
  const recordAuction = () =>
    callAsAdmin('POST', `chits/${chitId}/auctions`, {
      id: randomUUID(),
      monthNumber: 1,
      ticketId: tickets[0].id,
      discountPaise: 3000_00,
      auctionDate: firstDueDate,
    });
  return { group, member, loanId: loan.id, recordAuction };
}

test("a member's loan and chit ticket", async ({ openPhone, capture, t }) => {
  const { group, member } = await createContracts();
  const phone = await openPhone(member, group.id);
  await phone.getButton(new RegExp(`^${CHIT_NAME}`)).scrollIntoViewIfNeeded();
  await capture(phone, 'contracts-home');
  await phone.waitForCache('contracts');
  await phone.setAirplaneMode(true);
  await phone.tap(t('home.action.upload'));
  await phone.getField(t('common.amount')).fill('150000');
  await phone.page.getByRole('checkbox', { name: t('dues.contract.interestOnly') }).click();
  await expect(phone.page.getByRole('checkbox', { name: /Dairy shed/ })).toBeChecked();
  await phone.getField(t('payments.note')).scrollIntoViewIfNeeded();
  await capture(phone, 'contracts-payment-targets');
});

test('paying a due of a chit ticket', async ({ openPhone, capture, t }) => {
  const { group, member } = await createContracts();
  const phone = await openPhone(member, group.id);
  await phone.openTab(t('common.tabs.Balances'));
  await phone.tap(t('balances.allDues'));
  await capture(phone, 'contracts-dues');
  await phone.tap(new RegExp(`^${t('dues.category.chit_installment')}`));
  await capture(phone, 'contracts-due');
  await phone.tap(t('dues.detail.action.pay', { amount: '₹10,000' }));
  await phone.tap(t('payments.payNow.paid'));
  await expect(phone.page.getByRole('checkbox', { name: CHIT_NAME })).toBeChecked();
});

test("an admin's view of loans and chits", async ({ openPhone, capture, t }) => {
  const { group, member, loanId } = await createContracts();
  await submitPayment(group, member, 7_00_000_00, { allocationTargets: [loanId] });
  const phone = await openPhone(group.admin, group.id);
  await phone.getText(t('home.loanRequestsHint')).scrollIntoViewIfNeeded();
  await capture(phone, 'contracts-admin-home');
  await phone.tap(new RegExp(`^${t('home.action.verify')}`));
  await phone.getText(t('dues.contract.open.loan')).scrollIntoViewIfNeeded();
  await capture(phone, 'contracts-verify');
});

test('collecting, paying a prize and deactivating a borrower', async ({ openPhone, capture, t }) => {
  const { group, member, recordAuction } = await createContracts();
  await recordAuction();
  await verifyPayment(group, await submitPayment(group, member, 100_00, { allocationTargets: ['fee'] }));
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(t('home.action.collect'));
  await capture(phone, 'contracts-collection');
  await phone.tap(t('common.back'));
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Activity'));
  await capture(phone, 'contracts-activity');
  await phone.tap(t('common.back'));
  await phone.tap(t('more.item.Dues'));
  await phone.tap(t('dues.filterByCategory'));
  await phone.tap(t('dues.category.chit_prize'));
  await phone.tap(new RegExp(`${t('dues.category.chit_prize')}.*₹`));
  await phone.tap(t('dues.detail.action.payout', { amount: '₹17,000' }));
  await capture(phone, 'contracts-payout');
  await phone.restart();
  await phone.openTab(t('common.tabs.Members'));
  await phone.tap(new RegExp(LONG_NAME));
  await phone.tap(t('members.moreActions'));
  await phone.tap(t('members.deactivate.action'));
  await capture(phone, 'contracts-deactivate');
});
