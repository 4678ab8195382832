import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ApiError, useApiClient } from "../../../api";
import { showToast } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { selectActiveWorkbookId } from "../../workbooks";
import adminApi from "../api/adminApi";
import useDayCountInput from "./useDayCountInput";
import useSheetEdit from "./useSheetEdit";

const MAX_FILE_BYTES = 5 * 1024 * 1024;

const useStaffImport = () => {
  const { t } = useTranslation();
  const client = useApiClient();
  const { pickFile } = useServices();
  const workbookId = useSelector(selectActiveWorkbookId);
  const allowance = useDayCountInput({ initialText: "20", isRequired: true });
  const edit = useSheetEdit(adminApi.importStaff, t("import.done"));
  const preview = useMutation({
    mutationFn: (file) => {
      // The server refuses it too, but only after a slow upload.
      if (file.size > MAX_FILE_BYTES) throw new ApiError("file_too_large");
      return adminApi.importStaff(client, workbookId, { file, dryRun: true });
    },
  });

  const chooseFile = async () => {
    const file = await pickFile().catch(() =>
      showToast(t("errors.invalid_file.title"), { isError: true }),
    );
    if (file) preview.mutate(file);
  };

  return {
    file: preview.variables,
    changeCount: preview.data
      ? preview.data.addedEmployees.length + preview.data.updatedEmployees.length
      : 0,
    allowance,
    preview,
    edit,
    chooseFile,
    importFile: () => edit.mutate({ file: preview.variables, defaultAllowance: allowance.value }),
  };
};

export default useStaffImport;
