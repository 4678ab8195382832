import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useDispatch, useSelector } from "react-redux";
import { useApiClient } from "../../../api";
import { showToast } from "../../../components";
import { fetchSnapshot } from "../../sync";
import { selectActiveWorkbookId } from "../../workbooks";

/** Writes to the active workbook with `callApi`; then syncs, confirms and closes the screen. */
const useSheetEdit = (callApi, successMessage) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const client = useApiClient();
  const workbookId = useSelector(selectActiveWorkbookId);

  return useMutation({
    mutationFn: (input) => callApi(client, workbookId, input),
    onSuccess: () => {
      dispatch(fetchSnapshot(workbookId));
      showToast(successMessage);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
};

export default useSheetEdit;
