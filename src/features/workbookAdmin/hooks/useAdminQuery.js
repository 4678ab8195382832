import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { useApiClient } from "../../../api";
import { selectActiveWorkbookId } from "../../workbooks";

/** Queries the active workbook with `callApi`, a method of adminApi. */
const useAdminQuery = ({ name, callApi, params, ...queryOptions }) => {
  const client = useApiClient();
  const workbookId = useSelector(selectActiveWorkbookId);
  return useQuery({
    queryKey: [name, workbookId, params],
    queryFn: () => callApi(client, workbookId, params),
    ...queryOptions,
  });
};

export default useAdminQuery;
