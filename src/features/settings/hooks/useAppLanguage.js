import { useLayoutEffect } from "react";
import { useSelector } from "react-redux";
import i18n, { matchLanguage } from "../../../i18n";
import { useServices } from "../../../services/ServicesContext";
import { selectChosenLanguage } from "../store/settingsSlice";

/** Keeps i18next on the chosen language, or on the device's. */
const useAppLanguage = () => {
  const { locale } = useServices();
  const language = useSelector(selectChosenLanguage) ?? matchLanguage(locale.getLanguageTags());

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
};

export default useAppLanguage;
