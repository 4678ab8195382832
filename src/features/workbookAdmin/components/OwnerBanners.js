import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Banner } from "../../../components";
import { selectSnapshot } from "../../sync";
import NewYearBanner from "./NewYearBanner";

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
