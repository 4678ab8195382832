import { ErrorBanner } from "../../../components";
import { OFFLINE_ERROR } from "../store/selectors";

/** Explains why the online-only actions of a screen are disabled. */
const OfflineNotice = () => (
  <ErrorBanner error={OFFLINE_ERROR} tone="neutral" icon="cloud-offline-outline" />
);

export default OfflineNotice;
