import ExportsScreen from './ExportsScreen.js';
import ImportScreen from './ImportScreen.js';
import ImportsScreen from './ImportsScreen.js';
import { EXPORT_LOOK, IMPORT_LOOK } from './looks.js';
import NewImportScreen from './NewImportScreen.js';
import RowsScreen from './RowsScreen.js';
import UnreleasedNotice from './UnreleasedNotice.js';

const IN_SETTINGS = { group: 'data', managersOnly: true };

export default {
  screens: {
    Imports: ImportsScreen,
    NewImport: NewImportScreen,
    Import: ImportScreen,
    ImportRows: RowsScreen,
    Exports: ExportsScreen,
  },
  settingsRows: [
    { order: 1, ...IN_SETTINGS, ...IMPORT_LOOK, title: 'imports.title', hint: 'imports.hint', opens: ['Imports'] },
    { order: 2, ...IN_SETTINGS, ...EXPORT_LOOK, title: 'exports.title', hint: 'exports.hint', opens: ['Exports'] },
  ],
  todaySections: [{ order: 2, managersOnly: true, Section: UnreleasedNotice }],
  historyKinds: [
    { kind: 'contact.imported', ...IMPORT_LOOK, title: 'imports.fromFile' },
    {
      kind: 'property.imported',
      ...IMPORT_LOOK,
      title: 'imports.fromFile',
      detail: (data, { t }) => data.formerReference && t('imports.formerReference', data),
    },
  ],
};
