// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./locales/en.json";
import es from "./locales/es.json";
import vi from "./locales/vi.json";

const DEFAULT_LANGUAGE = "en";

export const LANGUAGE_NAMES = { en: "English", es: "Español", vi: "Tiếng Việt" };

/** Returns the first supported language among the device's `languageTags`. */
export const matchLanguage = (languageTags) =>
  languageTags.map((tag) => tag.split("-")[0]).find((code) => code in LANGUAGE_NAMES) ??
  DEFAULT_LANGUAGE;

const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, vi: { translation: vi } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;
