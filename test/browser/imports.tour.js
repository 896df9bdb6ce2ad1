import { test } from './support/fixtures.js';

const STOCK = `Réf;Type;Prix FAI;Surface habitable;Pièces;Adresse;Ville;Clés
V204;Appartement;215 000 €;52,5;2;12 rue Racine;Nantes;Agence
V205;Maison;Nous consulter;110;5;3 rue du Port;Rezé;`;

test('imports and exports', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn({ email: 'claire@erdre.example' });
  await phone.button(t('imports.seeResult')).scrollIntoViewIfNeeded();
  await phone.picture('import-reminder');
  await phone.tap(t('imports.seeResult'));
  await phone.picture('import-result');
  await phone.tap(`${t('imports.outcomes.rejected', { count: 1 })}, 1`);
  await phone.picture('import-rows');
  await phone.back();
  await phone.back();
  await phone.openTab(t('more.title'));
  await phone.tap(t('settings.title'));
  await phone.tap(/^Exports/);
  await phone.picture('import-exports');
  await phone.back();
  await phone.tap(/^Imports/);
  await phone.picture('import-list');
  await phone.tap(t('imports.new'));
  await phone.tap(phone.label('recordList', 'properties'), 'radio');
  await phone.picture('import-new');
  await phone.pickFiles(t('imports.pick'), { name: 'biens.csv', mimeType: 'text/csv', buffer: Buffer.from(STOCK) });
  await phone.sees(t('imports.previewHint'));
  await phone.picture('import-columns');
  await phone.text(t('imports.promise')).scrollIntoViewIfNeeded();
  await phone.picture('import-preview');
  await phone.tap(`Clés, ${t('imports.ignored')}`);
  await phone.picture('import-field');
  await phone.tap(t('common.close'));
  await phone.tap(t('imports.commit.action'));
  await phone.picture('import-commit');
});
