import { useSelector } from "react-redux";
import { Button, ErrorBanner } from "../../../components";
import { OfflineNotice, selectIsOffline } from "../../sync";

/** A button that needs the server. It says so when offline, and shows its last `error`. */
const OnlineButton = ({ error, isDisabled, ...buttonProps }) => {
  const isOffline = useSelector(selectIsOffline);
  return (
    <>
      {isOffline ? <OfflineNotice /> : <ErrorBanner error={error} />}
      <Button isDisabled={isDisabled || isOffline} {...buttonProps} />
    </>
  );
};

export default OnlineButton;
