import { useTranslation } from "react-i18next";
import { showToast } from "../../../components";
import { useServices } from "../../../services/ServicesContext";

const useCopyText = () => {
  const { t } = useTranslation();
  const { copyText } = useServices();
  return async (text) => {
    await copyText(text);
    showToast(t("contact.copied"));
  };
};

export default useCopyText;
