import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Banner } from "../../../components";
import { isNewYearDue } from "../../../domain/leaveYear";
import { selectSnapshot, selectToday } from "../../sync";

export const NewYearBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useSelector(selectSnapshot);
  const today = useSelector(selectToday);

  if (!isNewYearDue(settings.yearStart, today)) return null;
  return (
    <Banner
      tone="warning"
      icon="sparkles-outline"
      title={t("newYear.title")}
      body={t("newYear.banner")}
      onPress={() => navigation.navigate("NewYear")}
    />
  );
};

/** Points an owner, from the Leave tab, to what their workbook needs. */
const OwnerBanners = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workbook, staff } = useSelector(selectSnapshot);

  if (workbook.role !== "owner") return null;
  return (
    <>
      {staff.length === 1 && (
        <Banner
          tone="brand"
          icon="rocket-outline"
          title={t("manage.checklist")}
          body={t("manage.checklistBanner")}
          onPress={() => navigation.navigate("ManageWorkbook")}
        />
      )}
      <NewYearBanner />
    </>
  );
};

export default OwnerBanners;
