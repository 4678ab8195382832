import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Banner } from "../../../components";
import { isNewYearDue } from "../../../domain/leaveYear";
import { selectSnapshot, selectToday } from "../../sync";

const NewYearBanner = () => {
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

export default NewYearBanner;
