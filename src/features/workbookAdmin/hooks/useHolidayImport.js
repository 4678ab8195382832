import { useState } from "react";
import useLocalization from "../../../i18n/useLocalization";
import adminApi from "../api/adminApi";
import useAdminQuery from "./useAdminQuery";
import useCountries from "./useCountries";
import useSheetEdit from "./useSheetEdit";

const useHolidayImport = () => {
  const { t, language } = useLocalization();
  const countries = useCountries(language);
  const [location, setLocation] = useState({ country: null, region: "" });
  const [uncheckedDates, setUncheckedDates] = useState([]);
  const edit = useSheetEdit(adminApi.addHolidays, t("holidays.done"));
  const preview = useAdminQuery({
    name: "publicHolidays",
    callApi: adminApi.listPublicHolidays,
    params: { country: location.country, region: location.region || undefined, language },
    enabled: location.country !== null,
  });
  const checkedHolidays = (preview.data ?? []).filter(
    ({ date, isInSheet }) => !isInSheet && !uncheckedDates.includes(date),
  );

  return {
    countries,
    location,
    preview,
    checkedHolidays,
    edit,
    setLocation,
    toggleDate: (date) =>
      setUncheckedDates((dates) =>
        dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
      ),
  };
};

export default useHolidayImport;
