import fs from 'node:fs';
import path from 'node:path';
import { translations } from '.';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/src/mandali');
// Shown only by the server's own account deletion page.
const WEB_PAGE_CODES = ['phone_malformed', 'code_malformed'];

function listServerErrorCodes() {
  const fileNames = fs.readdirSync(SERVER_DIRECTORY, { recursive: true }).filter(name => name.endsWith('.py'));
  const source = fileNames.map(name => fs.readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8')).join('\n');
  return [...new Set([...source.matchAll(/Error\(\s*"([a-z_]+)",/g)].map(match => match[1]))];
}

test('every error code of the server has a text', () => {
  const codes = listServerErrorCodes().filter(code => !WEB_PAGE_CODES.includes(code));

  expect(codes).toContain('payment_changed');
  expect(codes.filter(code => !(code in translations.en.errors))).toEqual([]);
});
