import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectIsSignedIn } from "../../auth";
import { selectActiveWorkbookId, selectWorkbookIds } from "../../workbooks";
import fetchSnapshot from "../store/fetchSnapshot";
import { selectProblem } from "../store/selectors";
import subscribeToEvents from "../store/subscribeToEvents";
import { retryStarted, selectIsConnected, selectRetries } from "../store/syncSlice";
import { syncWorkbook } from "../store/syncWorkbook";
import useIsForeground from "./useIsForeground";

const SYNC_INTERVAL_MS = 5 * 60_000;

const syncAllWorkbooks = () => (dispatch, getState) => {
  for (const workbookId of selectWorkbookIds(getState())) {
    dispatch(syncWorkbook(workbookId, { bypassCache: true }));
  }
};

const runRetry = (retry) => (dispatch) => {
  dispatch(retryStarted(retry));
  dispatch(
    retry.operation === "send" ? syncWorkbook(retry.workbookId) : fetchSnapshot(retry.workbookId),
  );
};

/** Runs every sync that the user does not start: periodic ones, retries and live updates. */
const useAutoSync = () => {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isConnected = useSelector(selectIsConnected);
  const isActive = useIsForeground() && isConnected && isSignedIn;
  const retries = useSelector(selectRetries);
  const liveWorkbookId = useSelector((state) =>
    selectProblem(state) ? null : selectActiveWorkbookId(state),
  );

  // Becoming active covers the start, sign-in, a reconnection and the return to the foreground.
  useEffect(() => {
    if (!isActive) return undefined;
    dispatch(syncAllWorkbooks());
    const timer = setInterval(() => dispatch(syncAllWorkbooks()), SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isActive]);

  useEffect(() => {
    if (!isActive) return undefined;
    const timers = retries
      .filter((retry) => retry.retryAt !== null)
      .map((retry) => setTimeout(() => dispatch(runRetry(retry)), retry.retryAt - Date.now()));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [dispatch, isActive, retries]);

  useEffect(() => {
    if (!isActive || !liveWorkbookId) return undefined;
    return dispatch(subscribeToEvents(liveWorkbookId));
  }, [dispatch, isActive, liveWorkbookId]);
};

export default useAutoSync;
