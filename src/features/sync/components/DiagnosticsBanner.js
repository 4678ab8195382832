import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Banner } from "../../../components";
import { selectSnapshot } from "../store/selectors";

/** Shows when the rows of `employees` have cells to fix. */
const DiagnosticsBanner = ({ employees }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { diagnostics } = useSelector(selectSnapshot);
  const employeeIds = new Set(employees.map(({ employeeId }) => employeeId));
  const count = diagnostics.filter(({ employeeId }) => employeeIds.has(employeeId)).length;

  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      title={t("sheetCheck.bannerTitle", { count })}
      body={t("sheetCheck.bannerBody")}
      onPress={() => navigation.navigate("SheetCheck")}
    />
  );
};

export default DiagnosticsBanner;
