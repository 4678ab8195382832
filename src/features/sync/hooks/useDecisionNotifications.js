import { useEffect } from "react";
import { useStore } from "react-redux";
import { getRequestReference } from "../../../domain/requests";
import { getLocalization } from "../../../i18n/useLocalization";
import { useServices } from "../../../services/ServicesContext";
import { selectWorkbookIds } from "../../workbooks";
import findNewDecisions from "../lib/findNewDecisions";
import { selectCacheEntry } from "../store/cacheSlice";
import { selectMergedRequests, selectToday } from "../store/selectors";

const listDecisions = (previousState, state, workbookId) => {
  const previousEntry = selectCacheEntry(previousState, workbookId);
  // A first sync brings history, not news.
  if (!previousEntry || previousEntry === selectCacheEntry(state, workbookId)) return [];
  return findNewDecisions(
    selectMergedRequests(previousState, workbookId),
    selectMergedRequests(state, workbookId),
    selectToday(state),
  );
};

const buildNotification = (workbookId, request) => {
  const { t, formatRange } = getLocalization();
  return {
    title: t(`notifications.${request.status}`),
    body: `${formatRange(request)} · ${t("common.days", { count: request.days })}`,
    data: { workbookId, request: getRequestReference(request) },
    channelName: t("notifications.channel"),
  };
};

/** Raises one notification for each of the user's requests that becomes Approved or Rejected. */
const useDecisionNotifications = (isEnabled) => {
  const store = useStore();
  const { notifications } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    let state = store.getState();
    return store.subscribe(() => {
      const previousState = state;
      state = store.getState();
      for (const workbookId of selectWorkbookIds(state)) {
        for (const request of listDecisions(previousState, state, workbookId)) {
          notifications.show(buildNotification(workbookId, request));
        }
      }
    });
  }, [isEnabled, notifications, store]);
};

export default useDecisionNotifications;
