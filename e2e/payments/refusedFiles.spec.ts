import fs from 'node:fs';
import { RECEIPT_1500 } from '../support/Phone';
import { addMember, createGroup } from '../support/api';
import { expect, test } from '../support/test';

const REFUSED_FILES = [
  { description: 'a PDF named as a PNG', buffer: Buffer.from('%PDF-1.7'), message: /not a JPEG or PNG/ },
  {
    description: 'a PNG over 8 MB',
    buffer: Buffer.concat([fs.readFileSync(RECEIPT_1500), Buffer.alloc(8 * 1024 * 1024)]),
    message: /larger than 8 MB/,
  },
];

for (const { description, buffer, message } of REFUSED_FILES) {
  test(`${description} gets a message, and the form keeps its values`, async ({ openPhone }) => {
    const group = await createGroup();
    const phone = await openPhone(await addMember(group), group.id);
    await phone.tap('Upload');
    await phone.getField('Amount').fill('750');

    await phone.pickFile('Choose screenshot', { name: 'proof.png', mimeType: 'image/png', buffer });

    await expect(phone.page.getByRole('alert')).toContainText(message);
    await expect(phone.getField('Amount')).toHaveValue('750');
  });
}

test('with photo access denied, the form explains why and opens Settings', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  await phone.setDevice({ isPhotoAccessAllowed: false });
  await phone.tap('Upload');

  await phone.tap('Choose screenshot');
  await phone.tap('Open Settings');

  await expect.poll(() => phone.getOutputs('settings')).toHaveLength(1);
});
