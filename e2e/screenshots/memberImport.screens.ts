import { buildRegister, IMPORT_URL, SAMPLE_REGISTER } from '../memberImport/support';
import { addMemberWithoutLogin } from '../members/support';
import type { Phone } from '../support/Phone';
import { createGroup } from '../support/api';
import { LONG_NAME, test } from './support';

const HEADER = 'Member No,Name,Phone,Savings,Arrears,Village';

function scrollTo(phone: Phone, heading: string): Promise<void> {
  return phone.getHeading(heading).evaluate(element => element.scrollIntoView());
}

test('importing a register', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Members'));
  await capture(phone, 'import-entry');
  await phone.tap(t('memberImport.title'));
  await capture(phone, 'import-start');
  await phone.pickFile(t('memberImport.chooseFile'), SAMPLE_REGISTER);
  await capture(phone, 'import-review');
  await scrollTo(phone, t('memberImport.warningTitle'));
  await capture(phone, 'import-rows');
  await phone.tap(/Rekha Vitkar/);
  await capture(phone, 'import-match');
  await phone.tap(t('memberImport.question.addAsNew'));
  await phone.tap(t('memberImport.action', { count: 6 }));
  await capture(phone, 'import-confirm');

  let resumeImport: () => void;
  const resumption = new Promise<void>(resolve => (resumeImport = resolve));
  await phone.page.route(IMPORT_URL, route => resumption.then(() => route.continue()));
  await phone.page.route('**/member-imports/progress', route =>
    route.fulfill({ json: { savedCount: 1500, rowCount: 2000 }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.tap(t('memberImport.confirm'));
  await capture(phone, 'import-progress', { isLoading: true });
  resumeImport();
  await capture(phone, 'import-done');
  await phone.tap(t('common.done'));
  await phone.tap(t('members.add.action'));
  await phone.tap(t('memberImport.entry'));
  await phone.pickFile(t('memberImport.chooseFile'), SAMPLE_REGISTER);
  await capture(phone, 'import-unchanged');
});

test('files that need attention', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await addMemberWithoutLogin(group, LONG_NAME);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.More'));
  await phone.tap(t('more.item.MemberImport'));
  await phone.pickFile(t('memberImport.chooseFile'), buildRegister('Date,Credit', '01/01/2026,500'));
  await capture(phone, 'import-refused');
  const invalidRows = ['3,Tara Bai,9.88E+09,500,0,Ozar', '4,,,500,0,Ozar', '5,Rekha Kale,98765,five,0,Ozar'];
  await phone.pickFile(t('memberImport.chooseAgain'), buildRegister(HEADER, ...invalidRows));
  await capture(phone, 'import-errors');

  await phone.setAirplaneMode(true);
  const newRows = Array.from({ length: 30 }, (_, index) => `${index + 10},Member ${index},,500,0,Ozar`);
  const knownRows = [`7,${LONG_NAME},9000041711,10000000,10000000,Ozar`, '8,Asha Jadhav,,900,0,Ozar'];
  await phone.pickFile(t('memberImport.chooseAgain'), buildRegister(HEADER, ...knownRows, ...newRows));
  await capture(phone, 'import-offline');
  await phone.setAirplaneMode(false);
  await phone.tap(t('common.retry'));
  await phone.tap(t('memberImport.question.sameNames', { count: 2 }));
  await capture(phone, 'import-questions');
  await phone.tap(t('common.continue'));
  await capture(phone, 'import-over-limit');
  await scrollTo(phone, t('memberImport.rowsTitle'));
  await capture(phone, 'import-matched-rows');
});
