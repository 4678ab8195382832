import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useApiClient } from "../../../api";
import { showToast } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import workbookApi from "../api/workbookApi";
import { workbookAdded } from "../store/workbooksSlice";

const useCreateWorkbook = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const client = useApiClient();
  const { locale } = useServices();

  return useMutation({
    mutationFn: (title) =>
      workbookApi.createWorkbook(client, {
        title,
        timeZone: locale.getTimeZone(),
        locale: locale.getLanguageTags()[0],
      }),
    onSuccess: (workbook) => {
      dispatch(workbookAdded(workbook));
      showToast(t("workbooks.created", { title: workbook.title }));
    },
  });
};

export default useCreateWorkbook;
