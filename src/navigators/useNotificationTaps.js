import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "react-redux";
import { selectIsSignedIn } from "../features/auth";
import { selectWorkbook, workbookChosen } from "../features/workbooks";
import { useServices } from "../services/ServicesContext";

/** Opens the request of a tapped notification, switching to its workbook first. */
const useNotificationTaps = () => {
  const store = useStore();
  const navigation = useNavigation();
  const { notifications } = useServices();
  const [tap, setTap] = useState(null);

  useEffect(
    () =>
      notifications.subscribeToTaps(({ workbookId, request }) => {
        const state = store.getState();
        if (!selectIsSignedIn(state) || !selectWorkbook(state, workbookId)) return;
        store.dispatch(workbookChosen(workbookId));
        setTap({ request });
      }),
    [notifications, store],
  );

  // An effect, so that the navigator has rendered the chosen workbook's screens by then.
  useEffect(() => {
    if (tap) navigation.navigate("RequestDetail", tap.request);
  }, [navigation, tap]);
};

export default useNotificationTaps;
