import { randomUUID } from 'node:crypto';
import type { TFunction } from 'i18next';
import type { Phone } from '../support/Phone';
import { addMember, callApi, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { LONG_NAME, test } from './support';

const REPORT_NAMES = ['collections', 'arrears', 'receipts-and-payments', 'balance-sheet', 'attendance'];
const MAX_AMOUNT_PAISE = 1_00_00_000_00;

async function openReports(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.Reports'));
}

const openReport = (phone: Phone, t: TFunction, name: string) => phone.tap(new RegExp(t(`reports.${name}.subtitle`)));

async function scrollDown({ page }: Phone): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, page.viewportSize().height * 0.7);
}

test('admin reports', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await openReports(phone, t);
  await capture(phone, 'reports-admin');
  for (const name of REPORT_NAMES) {
    await openReport(phone, t, name);
    await capture(phone, `report-${name}`);
    await scrollDown(phone);
    await capture(phone, `report-${name}-scrolled`);
    await phone.tap(t('common.back'));
  }
  await openReport(phone, t, 'collections');
  await phone.choose(t('common.period.thisMonth'));
  await capture(phone, 'report-collections-month');
  await phone.tap(t('common.back'));
  await openReport(phone, t, 'attendance');
  await phone.choose(t('reports.attendance.view.meetings'));
  await scrollDown(phone);
  await capture(phone, 'report-attendance-meetings');
  await phone.tap(t('common.back'));
  await phone.tap(new RegExp(t('reports.annualStatement.subtitle')));
  await capture(phone, 'reports-annual-statement');
});

test('member reports', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await openReports(phone, t);
  await capture(phone, 'reports-member');
});

test('reports of a new group', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openReports(phone, t);
  for (const name of REPORT_NAMES) {
    await openReport(phone, t, name);
    await capture(phone, `report-${name}-empty`);
    await phone.tap(t('common.back'));
  }
});

test('reports with the largest amount and a long name', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  await createDue(group, member, MAX_AMOUNT_PAISE);
  await verifyPayment(group, await submitPayment(group, member, MAX_AMOUNT_PAISE));
  await createDue(group, member, MAX_AMOUNT_PAISE, { dueDate: '2025-06-10' });
  const phone = await openPhone(group.admin, group.id);
  await openReports(phone, t);
  await capture(phone, 'reports-largest');
  await openReport(phone, t, 'collections');
  await phone.choose(t('common.period.custom'));
  await capture(phone, 'report-collections-largest');
  await phone.tap(t('common.back'));
  await openReport(phone, t, 'arrears');
  await phone.choose(t('reports.cutoff.custom'));
  await capture(phone, 'report-arrears-date');
  await scrollDown(phone);
  await capture(phone, 'report-arrears-largest');
});

test('loans report', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('admin');
  await openReports(phone, t);
  await capture(phone, 'reports-lending');
  await openReport(phone, t, 'loans');
  await capture(phone, 'report-loans');
  await scrollDown(phone);
  await capture(phone, 'report-loans-scrolled');
  await phone.choose(t('reports.cutoff.lastYear'));
  await capture(phone, 'report-loans-empty');
});

test('loans report and passbook with the largest loan and a long name', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  const loan = await callApi(group.admin, 'POST', `/orgs/${group.id}/loans`, {
    id: randomUUID(),
    borrowerUserId: member.id,
    isAcceptedInPerson: true,
    method: 'reducing_balance',
    principalPaise: MAX_AMOUNT_PAISE,
    feePaise: 500_00,
    annualRateBasisPoints: 2400,
    termMonths: 10,
  });
  const payout = { direction: 'from_org', memberUserId: member.id, dueId: loan.disbursement.dueId };
  await verifyPayment(group, await submitPayment(group, group.admin, loan.disbursement.amountPaise, payout));
  await callApi(group.admin, 'POST', `/orgs/${group.id}/loans/${loan.id}/prepayments`, {
    id: randomUUID(),
    amountPaise: 1000_00,
  });
  await createDue(group, member, 200_00);
  await verifyPayment(group, await submitPayment(group, member, 1200_00));
  const adminPhone = await openPhone(group.admin, group.id);
  await openReports(adminPhone, t);
  await openReport(adminPhone, t, 'loans');
  await capture(adminPhone, 'report-loans-largest');
  await scrollDown(adminPhone);
  await capture(adminPhone, 'report-loans-largest-scrolled');
  const memberPhone = await openPhone(member, group.id);
  await openReports(memberPhone, t);
  await memberPhone.tap(new RegExp(t('reports.passbook.subtitle')));
  await capture(memberPhone, 'passbook-loan');
  await scrollDown(memberPhone);
  await capture(memberPhone, 'passbook-loan-scrolled');
});

test('report states', async ({ openSeededPhone, captureStates, t }) => {
  const phone = await openSeededPhone('admin');
  await captureStates(phone, 'reports', /\/reports\//, () => openReports(phone, t));
  for (const name of ['collections', 'arrears']) {
    await captureStates(phone, `report-${name}`, /\/reports\//, async () => {
      await openReports(phone, t);
      await openReport(phone, t, name);
    });
  }
});

test('states of the loans report', async ({ openSeededPhone, captureStates, t }) => {
  const phone = await openSeededPhone('admin');
  const reportPath = /\/reports\/loans/;
  await captureStates(phone, 'report-loans', reportPath, async () => {
    // The row appears only after today's report has loaded, so only another date can have no data.
    await phone.page.route(reportPath, route => route.continue());
    await openReports(phone, t);
    await openReport(phone, t, 'loans');
    await phone.page.unroute(reportPath);
    await phone.choose(t('reports.cutoff.lastYear'));
  });
});
