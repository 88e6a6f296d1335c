import type { Phone } from '../support/Phone';
import { callApi, createGroup, type Group } from '../support/api';
import { expect, test } from '../support/test';
import { buildRegister, IMPORT_URL, SAMPLE_REGISTER } from './support';

async function openImport(phone: Phone): Promise<void> {
  await phone.openTab('Members');
  await phone.tap('Import members');
}

async function confirmImport(phone: Phone, label: string): Promise<void> {
  await phone.tap(label);
  await phone.tap('Import');
}

async function listMembers(group: Group) {
  return (await callApi(group.admin, 'GET', `/orgs/${group.id}/directory`)).items;
}

test('a register is imported once, although the first response is lost', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openImport(phone);
  await phone.pickFile('Choose file', SAMPLE_REGISTER);
  await expect(phone.getText('₹72,250.50')).toBeVisible();

  await phone.page.route(IMPORT_URL, route => route.fetch().then(() => route.abort()), { times: 1 });
  await confirmImport(phone, 'Import 6 members');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await confirmImport(phone, 'Import 6 members');
  await expect(phone.getHeading('Your register is imported')).toBeVisible();
  await phone.tap('Done');

  await expect(phone.getText('Meenal Dhavale')).toBeVisible();
  expect(await listMembers(group)).toHaveLength(7);
});

test('the admin corrects a rounded phone and identifies her own row', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openImport(phone);
  await phone.pickFile('Choose file', buildRegister('Name,Mobile,Savings', 'Asha,9.88E+09,900'));
  await expect(phone.getText('Row 2, column “Mobile”')).toBeVisible();

  await phone.pickFile('Choose file again', buildRegister('Name,Mobile,Savings', 'Asha,,900'));
  await phone.choose('Yes, this is Asha Jadhav');
  await phone.tap('Continue');
  await confirmImport(phone, 'Import 1 member');

  await expect(phone.getHeading('Your register is imported')).toBeVisible();
  const admin = await callApi(group.admin, 'GET', `/orgs/${group.id}/members/${group.admin.id}`);
  expect(admin.totals.savingsPaise).toBe(900_00);
});
