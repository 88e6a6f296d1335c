import type { TFunction } from 'i18next';
import type { Phone } from '../support/Phone';
import { addMember, createGroup, verifyPayment } from '../support/api';
import { buildStatementFile, submitBankPayment } from '../support/bankStatement';
import { LONG_NAME, test } from './support';

const STATEMENT = buildStatementFile([
  [2, 'UPI/CR/433682165901/SUNITA DEVI/SBIN/savings', 500],
  [3, 'UPI/CR/433865582635/MEENA PATIL/HDFC', 1500],
  [4, 'UPI/CR/433930116016/LAKSHMINARAYANA', 10000000],
  [6, 'UPI/CR/434143642822/MEENA PATIL/HDFC', 50],
  [9, 'BY CLEARING CHQ 004512', 2000],
  [11, 'UPI/CR/434677120945/SUNITA DEVI/SBIN', 300],
  [14, 'UPI/CR/434955501234/SUNITA DEVI/SBIN', 1000],
  [25, 'CREDIT INTEREST', 312],
]);

async function openMatching(phone: Phone, t: TFunction) {
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(new RegExp(`^${t('bankMatching.title')}`));
}

test('bank matching report', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const [sunita, meena] = [await addMember(group), await addMember(group, 'Meena Patil')];
  const longNamed = await addMember(group, LONG_NAME);
  await submitBankPayment(group, sunita, 2, 500, { referenceId: '433682165901' });
  await submitBankPayment(group, meena, 3, 1500, { referenceId: '433865582635', ocrRaw: { outcome: 'pending' } });
  await submitBankPayment(group, longNamed, 4, 10000000, { referenceId: '433930116016' });
  await submitBankPayment(group, meena, 6, 500, { referenceId: '434143642822' });
  await submitBankPayment(group, longNamed, 7, 2000, { method: 'cheque', referenceId: '004512' });
  await submitBankPayment(group, sunita, 11, 300, { referenceId: '434677120946' });
  await submitBankPayment(group, meena, 30, 500, { referenceId: '436500001111' });
  await verifyPayment(group, await submitBankPayment(group, sunita, 14, 1000, { referenceId: '434955501234' }));
  await verifyPayment(group, await submitBankPayment(group, meena, 16, 2500, { referenceId: '435100000007' }));
  const phone = await openPhone(group.admin, group.id);
  async function captureList(list: string, name: string) {
    await phone.choose(new RegExp(`^${t(`bankMatching.list.${list}`)}:`));
    await phone.getText(t(`bankMatching.hint.${list}`)).evaluate(element => element.scrollIntoView());
    await capture(phone, `bank-matching-${name}`);
  }

  await openMatching(phone, t);
  await capture(phone, 'bank-matching');
  await phone.pickFile(t('bankMatching.choose'), STATEMENT);
  await phone.getText(t('bankMatching.hint.matches')).waitFor();
  await capture(phone, 'bank-matching-report');
  await captureList('matches', 'matches');
  await phone.tap(t('verification.batch.verify', { count: 2, amount: '₹1,00,00,500' }));
  await capture(phone, 'bank-matching-confirm');
  await phone.tap(t('common.cancel'));
  await captureList('amountMismatches', 'different');
  await captureList('proofsWithoutCredit', 'no-credit');
  await captureList('creditsWithoutProof', 'no-proof');
  await phone.tap(/BY CLEARING/);
  await capture(phone, 'bank-matching-credit');
  await phone.tap(t('bankMatching.samePaymentVerify', { amount: '₹2,000' }));
  await phone.tap(/4346 7712 0945/);
  await phone.tap(t('bankMatching.recordForMember'));
  await capture(phone, 'bank-matching-record');
  await phone.tap(new RegExp(`^${t('bankMatching.member').replace('?', '')}`));
  await phone.tap(/Sunita Devi/);
  await phone.tap(t('bankMatching.record', { amount: '₹300' }));
  await phone.getButton(t('bankMatching.recordSeparate', { amount: '₹300' })).scrollIntoViewIfNeeded();
  await capture(phone, 'bank-matching-similar');
});

test('bank matching refusal and agreement', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await submitBankPayment(group, await addMember(group), 2, 500, { referenceId: '433682165901' });
  const phone = await openPhone(group.admin, group.id);
  await openMatching(phone, t);
  await phone.setAirplaneMode(true);
  await capture(phone, 'bank-matching-offline');
  await phone.setAirplaneMode(false);
  await phone.pickFile(t('bankMatching.choose'), { ...STATEMENT, buffer: Buffer.from('Name,Phone\nMeena,1') });
  await phone.page.getByRole('alert').waitFor();
  await capture(phone, 'bank-matching-refused');
  await phone.pickFile(t('bankMatching.choose'), buildStatementFile([[2, 'UPI/CR/433682165901/SUNITA', 500]]));
  await phone.tap(t('verification.batch.verify', { count: 1, amount: '₹500' }));
  await phone.tap(t('verification.verifyAmount', { amount: '₹500' }));
  await phone.getHeading(t('bankMatching.doneTitle')).scrollIntoViewIfNeeded();
  await capture(phone, 'bank-matching-done');
});

test('bank matching states', async ({ openSeededPhone, captureStates, t }) => {
  const phone = await openSeededPhone('admin');
  await captureStates(phone, 'bank-matching', /\/bank-statement\/match$/, async () => {
    await openMatching(phone, t);
    await phone.pickFile(t('bankMatching.choose'), STATEMENT);
    await phone.getButton(t('bankMatching.another')).waitFor();
  });
});
