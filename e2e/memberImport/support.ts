import path from 'node:path';

export const SAMPLE_REGISTER = path.join(__dirname, '../../cases/members.csv');
export const IMPORT_URL = /\/member-imports\?/;

export function buildRegister(...lines: string[]) {
  return { name: 'Jyoti register.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}
