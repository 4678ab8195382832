import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, SectionedList, TopBar } from "../components";
import {
  HolidayCheckRow,
  LocationFields,
  OnlineButton,
  QueryFallback,
  useHolidayImport,
} from "../features/workbookAdmin";

const groupByYear = (holidays) =>
  [...new Set(holidays.map(({ date }) => date.slice(0, 4)))].map((year) => ({
    label: year,
    rows: holidays.filter(({ date }) => date.startsWith(year)),
  }));

const AddHolidaysScreen = () => {
  const { t } = useTranslation();
  const { countries, location, preview, checkedHolidays, edit, setLocation, toggleDate } =
    useHolidayImport();
  const sections = useMemo(() => groupByYear(preview.data ?? []), [preview.data]);
  const currentQuery = location.country ? preview : countries;
  const count = checkedHolidays.length;

  const footer = (
    <OnlineButton
      label={count > 0 ? t("holidays.confirm", { count }) : t("holidays.title")}
      error={edit.error}
      isDisabled={count === 0}
      isLoading={edit.isPending}
      onPress={() => edit.mutate(checkedHolidays)}
    />
  );

  return (
    <Screen header={<TopBar title={t("holidays.title")} />} footer={footer}>
      <SectionedList
        sections={sections}
        renderRow={(holiday) => (
          <HolidayCheckRow
            holiday={holiday}
            isChecked={checkedHolidays.includes(holiday)}
            onToggle={toggleDate}
          />
        )}
        header={
          countries.data && (
            <LocationFields countries={countries.data} location={location} onChange={setLocation} />
          )
        }
        empty={
          currentQuery.data ? (
            <EmptyState
              icon="flag-outline"
              tone="teal"
              title={t("holidays.introTitle")}
              body={t("holidays.introBody")}
            />
          ) : (
            <QueryFallback query={currentQuery} />
          )
        }
      />
    </Screen>
  );
};

export default AddHolidaysScreen;
