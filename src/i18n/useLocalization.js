import { useTranslation } from "react-i18next";
import { createFormatters } from "./formatters";
import i18n from ".";

const localizationsByLanguage = {};

/** Returns `{ t, language }` and the formatters of the current language, outside React. */
export const getLocalization = () => {
  const { language } = i18n;
  const t = i18n.getFixedT(language);
  localizationsByLanguage[language] ??= { t, language, ...createFormatters(language, t) };
  return localizationsByLanguage[language];
};

const useLocalization = () => {
  // Subscribes the component to changes of language.
  useTranslation();
  return getLocalization();
};

export default useLocalization;
