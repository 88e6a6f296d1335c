import { randomUUID } from 'node:crypto';
import type { Phone } from '../support/Phone';
import { callApi, type Group } from '../support/api';

export async function addMemberWithoutLogin(group: Group, name: string, contactPhone?: string) {
  const id = randomUUID();
  await callApi(group.admin, 'POST', `/orgs/${group.id}/members`, { id, name, contactPhone });
  return { id, name };
}

export async function openMember(phone: Phone, name: string, tabName = 'Members'): Promise<void> {
  await phone.openTab(tabName);
  await phone.page.getByRole('button').filter({ hasText: name }).first().click();
}

/** Chooses an action from the open member's menu, and confirms it. */
export async function confirmMenuAction(phone: Phone, action: string): Promise<void> {
  await phone.tap('More actions');
  await phone.tap(action);
  await phone.page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name: action, exact: true }).click();
}
