import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { API_URL } from './config';

export const PASSWORD = 'correct horse';

export interface User {
  id: string;
  name: string;
  phone: string;
  token: string;
}

export interface Group {
  id: string;
  name: string;
  joinCode: string;
  admin: User;
}

export async function callApi(user: User | null, method: string, path: string, body?: unknown): Promise<any> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(user && { Authorization: `Bearer ${user.token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : null;
}

export function generatePhone(): string {
  return `+9198${randomInt(10_000_000, 100_000_000)}`;
}

/** Runs `sendCode`, and resolves with the code that the worker then delivers to `phone`. */
export async function receiveCode(phone: string, sendCode: () => Promise<unknown>): Promise<string> {
  const readInbox = async () => (await callApi(null, 'GET', `/dev/sms?phone=${encodeURIComponent(phone)}`)).items;
  const previousCount = (await readInbox()).length;
  await sendCode();
  await expect.poll(async () => (await readInbox()).length, { intervals: [25] }).toBeGreaterThan(previousCount);
  return (await readInbox())[0].code;
}

export async function authenticate(purpose: string, phone: string, password: string, name?: string): Promise<User> {
  const code = await receiveCode(phone, () => callApi(null, 'POST', '/auth/code', { phone, purpose, password }));
  const body = { phone, purpose, code, name, password, deviceId: 'e2e', appVersion: '0' };
  const { token, user } = await callApi(null, 'POST', '/auth/verify', body);
  return { id: user.id, name: user.name, phone, token };
}

export function createUser(name: string): Promise<User> {
  return authenticate('register', generatePhone(), PASSWORD, name);
}

export async function createGroup(name = 'Jyoti Self-Help Group', adminName = 'Asha Jadhav'): Promise<Group> {
  const admin = await createUser(adminName);
  const { id, joinCode } = await callApi(admin, 'POST', '/orgs', { name, branch: 'Nashik' });
  return { id, name, joinCode, admin };
}

export async function applyToGroup(group: Group, user: User): Promise<User> {
  await callApi(user, 'POST', '/memberships', { joinCode: group.joinCode });
  return user;
}

export async function addMember(group: Group, user: User | string = 'Sunita Devi'): Promise<User> {
  const member = await applyToGroup(group, typeof user === 'string' ? await createUser(user) : user);
  await callApi(group.admin, 'POST', `/orgs/${group.id}/members/${member.id}/approve`);
  return member;
}

export function createDue(group: Group, debtor: Pick<User, 'id'>, amountPaise: number, fields = {}) {
  const body = { id: randomUUID(), debtorUserId: debtor.id, amountPaise, category: 'savings', ...fields };
  return callApi(group.admin, 'POST', `/orgs/${group.id}/dues`, body);
}

export function submitPayment(group: Group, member: User, amountPaise: number, fields = {}) {
  const body = { id: randomUUID(), direction: 'to_org', method: 'cash', paidAt: new Date().toISOString(), amountPaise };
  return callApi(member, 'POST', `/orgs/${group.id}/payments`, { ...body, ...fields });
}

export function verifyPayment(group: Group, { id, version }: { id: string; version: number }) {
  return callApi(group.admin, 'POST', `/orgs/${group.id}/payments/${id}/verify`, { version });
}

export async function listPayments(group: Group) {
  return (await callApi(group.admin, 'GET', `/orgs/${group.id}/payments?limit=200`)).items;
}
