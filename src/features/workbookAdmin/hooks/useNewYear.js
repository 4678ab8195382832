import { keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import adminApi from "../api/adminApi";
import useAdminQuery from "./useAdminQuery";
import useDayCountInput from "./useDayCountInput";
import useSheetEdit from "./useSheetEdit";

const useNewYear = ({ keepCarryOver }) => {
  const { t } = useTranslation();
  const cap = useDayCountInput();
  const params = { carryOverCap: cap.value, keepCarryOver };
  const edit = useSheetEdit(adminApi.startNewYear, t("newYear.done"));
  const preview = useAdminQuery({
    name: "newYear",
    callApi: adminApi.previewNewYear,
    params,
    placeholderData: keepPreviousData,
  });

  return {
    cap,
    edit,
    preview,
    canConfirm: (keepCarryOver || cap.isValid) && !preview.isPlaceholderData,
    confirmNewYear: () => edit.mutate(params),
  };
};

export default useNewYear;
