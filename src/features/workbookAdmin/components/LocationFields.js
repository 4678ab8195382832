import { useMemo } from "react";
import { SelectField } from "../../../components";
import { sortByText } from "../../../domain/text";
import useLocalization from "../../../i18n/useLocalization";

const listOptions = (entries, language) =>
  sortByText(entries, ({ name }) => name, language).map(({ code, name }) => ({
    value: code,
    label: name,
  }));

/** Chooses `location`: a country code, and a region code or "" for the whole country. */
const LocationFields = ({ countries, location, onChange }) => {
  const { t, language } = useLocalization();
  const countryOptions = useMemo(() => listOptions(countries, language), [countries, language]);
  const regionOptions = useMemo(() => {
    const regions = countries.find(({ code }) => code === location.country)?.regions ?? [];
    return [{ value: "", label: t("holidays.nationalOnly") }, ...listOptions(regions, language)];
  }, [countries, language, location.country, t]);

  return (
    <>
      <SelectField
        isSearchable
        label={t("holidays.country")}
        placeholder={t("holidays.chooseCountry")}
        options={countryOptions}
        value={location.country}
        onChange={(country) => onChange({ country, region: "" })}
      />
      {regionOptions.length > 1 && (
        <SelectField
          label={t("holidays.region")}
          hint={t("holidays.regionHint")}
          options={regionOptions}
          value={location.region}
          onChange={(region) => onChange({ ...location, region })}
        />
      )}
    </>
  );
};

export default LocationFields;
