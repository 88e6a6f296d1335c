import type { TFunction } from 'i18next';
import type { Phone } from '../support/Phone';
import { addMember, callApi, createGroup } from '../support/api';
import { LONG_NAME, test } from './support';

const LARGEST_TERMS = { method: 'emi', principalPaise: 1_000_000_000, annualRateBasisPoints: 1750, termMonths: 36 };

async function openLoans(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Loans'));
}

function scrollToHeading(phone: Phone, name: string): Promise<void> {
  return phone.getHeading(name).evaluate(element => element.scrollIntoView());
}

test('a running loan', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await openLoans(phone, t);
  await capture(phone, 'loans-admin');
  await phone.tap(/Mangal Sonawane/);
  await capture(phone, 'loan-overdue');
  await phone.tap(new RegExp(`${t('loans.schedule.state.late')}$`));
  await capture(phone, 'loan-installment');
  await phone.tap(t('loans.schedule.openPrincipal'));
  await phone.tap(t('common.back'));
  await phone.tap(t('loans.prepay.open'));
  await phone.getField(t('loans.prepay.amount')).fill('5000');
  await capture(phone, 'loan-prepay');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('loans.close.open'));
  await capture(phone, 'loan-close');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('loans.write_off.open'));
  await capture(phone, 'loan-write-off');
  await phone.tap(t('loans.keepLoan'));
  await scrollToHeading(phone, t('loans.detail.terms'));
  await capture(phone, 'loan-terms');
  await phone.tap(t('common.back'));
  await phone.tap(/Farida Shaikh/);
  await capture(phone, 'loan-running');
});

test('a request', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await openLoans(phone, t);
  await phone.tap(/Kalpana Gite/);
  await capture(phone, 'loan-requested');
  await phone.tap(t('loans.approve.open', { amount: '₹10,000' }));
  await capture(phone, 'loan-approve');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('loans.reject.open'));
  await capture(phone, 'loan-reject');
  await phone.tap(t('loans.keepLoan'));
  await phone.tap(t('common.back'));
  await phone.tap(/Geeta More/);
  await capture(phone, 'loan-rejected');
  await phone.tap(t('common.back'));
  await phone.tap(t('loans.list.admin.add'));
  await phone.choose(t('loans.form.opening.label'));
  await phone.tap(t('loans.form.review'));
  await capture(phone, 'loan-form-opening');
});

test('the calculator and the form', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await openLoans(phone, t);
  await capture(phone, 'loans-empty');
  await phone.tap(t('loans.calculator.title'));
  await capture(phone, 'loan-calculator');
  await phone.tap(t('loans.calculator.useTerms'));
  await phone.getHeading(t('loans.list.member.add')).waitFor();
  await phone.getField(t('loans.form.fee')).fill('200');
  await capture(phone, 'loan-form');
  await scrollToHeading(phone, t('loans.cost.title'));
  await capture(phone, 'loan-form-preview');
  await phone.tap(t('loans.form.review'));
  await capture(phone, 'loan-review');
});

test('an offer with a long name and the largest amount', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  const loan = { ...LARGEST_TERMS, id: crypto.randomUUID(), borrowerUserId: member.id, purpose: LONG_NAME };
  await callApi(group.admin, 'POST', `/orgs/${group.id}/loans`, loan);
  const phone = await openPhone(member, group.id);
  await openLoans(phone, t);
  await capture(phone, 'loans-member');
  await phone.tap(new RegExp(LONG_NAME));
  await capture(phone, 'loan-offered');
  await phone.tap(t('loans.accept.open', { amount: '₹1,00,00,000' }));
  await capture(phone, 'loan-accept');
  await phone.tap(t('loans.accept.confirm', { amount: '₹1,00,00,000' }));
  await phone.getText(t('loans.state.approved')).waitFor();
  await scrollToHeading(phone, t('loans.schedule.title'));
  await capture(phone, 'loan-approved');
});

test('a running loan is entered, prepaid and written off', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  await openLoans(phone, t);
  await phone.tap(t('loans.list.admin.add'));
  await phone.tap(new RegExp(`^${t('loans.form.borrower')}:`));
  await phone.tap(/Sunita Devi/);
  await phone.getField(t('loans.form.new.principal')).fill('6000');
  await phone.getField(t('loans.form.rate')).fill('2');
  await phone.getField(t('loans.form.new.term')).fill('6');
  await phone.getHeading(t('loans.schedule.title')).waitFor();
  await scrollToHeading(phone, t('loans.standing.title'));
  await capture(phone, 'loan-form-admin');
  await phone.choose(t('loans.form.opening.label'));
  await phone.pickDate(
    t('loans.form.opening.firstDueDate'),
    new Date(Date.now() + 20 * 86_400_000).toISOString().slice(0, 10),
  );
  await phone.tap(t('loans.form.review'));
  await phone.tap(t('loans.opening.confirm'));
  await phone.tap(/Sunita Devi.*₹6,000/);
  await phone.tap(t('loans.prepay.open'));
  await phone.getField(t('loans.prepay.amount')).fill('7000');
  await phone.getText(t('loans.errors.loan_prepayment_too_large', { maxPaise: '₹6,000' })).waitFor();
  await capture(phone, 'loan-prepay-refused');
  await phone.getField(t('loans.prepay.amount')).fill('2000');
  await phone.tap(t('loans.prepay.confirm', { amount: '₹2,000' }));
  await phone.getHeading(t('payments.recordTitle')).waitFor();
  await capture(phone, 'loan-repayment');
  await phone.tap(t('common.back'));
  await phone.tap(new RegExp(`^${t('loans.schedule.kind.prepayment')}`));
  await phone.tap(t('loans.cancelPrepayment.open'));
  await capture(phone, 'loan-prepay-cancel');
  await phone.tap(t('loans.cancelPrepayment.confirm'));
  await phone.tap(t('loans.write_off.open'));
  await phone.tap(t('loans.write_off.firstReason'));
  await phone.tap(t('loans.write_off.confirm', { amount: '₹6,000' }));
  await phone.getText(t('loans.write_off.done')).waitFor();
  await capture(phone, 'loan-written-off');
});

test('states', async ({ openSeededPhone, captureStates, t }) => {
  const phone = await openSeededPhone('admin');
  await captureStates(phone, 'loans', /\/loans$/, () => openLoans(phone, t));
  await captureStates(phone, 'loan', /\/loans\/.+/, async () => {
    await openLoans(phone, t);
    await phone.tap(/Farida Shaikh/);
  });
});
