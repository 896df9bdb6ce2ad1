import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';

const fileOf = (name, text) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });

test('a manager moves in with a file of contacts, and takes them out again', async ({ phone, people, page }) => {
  await phone.signIn(await people.newManager());
  await phone.openTab('More');
  await phone.tap('Settings');
  await phone.tap(/^Imports/);
  await phone.tap('New import');
  await phone.pickFiles('Choose a file', fileOf('clients.pdf', '%PDF-1.7'));
  await phone.sees(/^This is a PDF file/);
  await phone.pickFiles('Choose a file', fileOf('clients.csv', 'Nom;Prénom;Joignable\nRoy;Anne;639980001\nRoy;Luc;06'));
  await phone.tap('Joignable, Ignored');
  await phone.tap('Phone');
  await phone.tap('Rejected, 1');
  await phone.sees('Line 3');
  await phone.back();
  await phone.tap('Start the import');
  await phone.sees('Import this file?');
  await phone.tap('Start the import');
  await expect(phone.button('Release')).toBeVisible();

  await phone.back();
  await phone.back();
  await phone.tap(/^Exports/);
  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Contacts')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Anne Roy;Buyer;;06 39 98 00 01');
});
