import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectActiveWorkbookId } from "../../workbooks";
import { syncWorkbook } from "../store/syncWorkbook";

/** A sync that the user asks for. `syncNow` reads afresh, and resolves with whether it worked. */
const useManualSync = (workbookId) => {
  const dispatch = useDispatch();
  const activeId = useSelector(selectActiveWorkbookId);
  const [isSyncing, setIsSyncing] = useState(false);

  const syncNow = async () => {
    setIsSyncing(true);
    const isSynced = await dispatch(syncWorkbook(workbookId ?? activeId, { bypassCache: true }));
    setIsSyncing(false);
    return isSynced;
  };

  return { isSyncing, syncNow };
};

export default useManualSync;
