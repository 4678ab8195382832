import { useTranslation } from "react-i18next";
import { useServices } from "../services/ServicesContext";
import { showToast } from "./ToastHost";

/** Returns a function that hands a URL to the phone, and says so if no app takes it. */
const useOpenUrl = () => {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => links.openUrl(url).catch(() => showToast(t("common.noApp"), { isError: true }));
};

export default useOpenUrl;
