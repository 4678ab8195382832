import { getCalendars, getLocales } from "expo-localization";

const locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};

export default locale;
