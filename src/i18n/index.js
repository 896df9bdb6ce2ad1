// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatNumber, LANGUAGES, sideOf } from '@linteau/core/language.js';
import { TEXTS } from './texts/index.js';

const STORAGE_KEY = 'linteau|language';

const inLanguage = (node, language) =>
  Array.isArray(node)
    ? sideOf(node, language)
    : Object.fromEntries(Object.entries(node).map(([key, child]) => [key, inLanguage(child, language)]));

export const i18n = createInstance().use(initReactI18next);
i18n.init({
  lng: 'fr',
  initAsync: false,
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: inLanguage(TEXTS, language) }])),
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('number', formatNumber);

/** The language chosen in Settings, or else the phone's. */
export async function restoreLanguage({ storage, languages }) {
  const wanted = [await storage.getItem(STORAGE_KEY), ...languages()];
  await i18n.changeLanguage(wanted.find((language) => LANGUAGES.includes(language)) ?? 'en');
}

export async function chooseLanguage({ storage }, language) {
  await i18n.changeLanguage(language);
  await storage.setItem(STORAGE_KEY, language);
}
