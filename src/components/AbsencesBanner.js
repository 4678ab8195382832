import useLocalization from "../i18n/useLocalization";
import Banner from "./Banner";

const MAX_NAME_COUNT = 5;
const NO_BREAK_SPACE = "\u00a0";

/** Names the people in `absences`. `messageKey` completes the sentence, in singular and plural. */
const AbsencesBanner = ({ absences, messageKey }) => {
  const { t, formatList, formatRange } = useLocalization();
  if (absences.length === 0) return null;

  const employees = [...new Set(absences.map(({ employee }) => employee))];
  const names = employees.slice(0, MAX_NAME_COUNT).map(({ fullName }) => fullName);
  if (employees.length > MAX_NAME_COUNT) {
    names.push(t("common.others", { count: employees.length - MAX_NAME_COUNT }));
  }
  const ranges =
    employees.length === 1
      ? absences.map((absence) => formatRange(absence).replaceAll(" ", NO_BREAK_SPACE))
      : [];

  return (
    <Banner
      tone="warning"
      icon="people-outline"
      title={formatList(names)}
      body={t(messageKey, { count: employees.length, range: formatList(ranges) })}
      isInline
    />
  );
};

export default AbsencesBanner;
