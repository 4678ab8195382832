import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useApiClient } from "../../../api";
import { showToast } from "../../../components";
import workbookApi from "../api/workbookApi";
import { workbookAdded } from "../store/workbooksSlice";

const useConnectWorkbook = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const client = useApiClient();

  return useMutation({
    mutationFn: (urlOrId) => workbookApi.connectWorkbook(client, urlOrId),
    onSuccess: (workbook) => {
      dispatch(workbookAdded(workbook));
      showToast(t("workbooks.connected", { title: workbook.title }));
    },
  });
};

export default useConnectWorkbook;
