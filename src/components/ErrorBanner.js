import describeError from "../i18n/describeError";
import useLocalization from "../i18n/useLocalization";
import Banner from "./Banner";

/** Renders nothing without an `error`. */
const ErrorBanner = ({ error, ...bannerProps }) => {
  const localization = useLocalization();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      {...describeError(error, localization)}
      {...bannerProps}
    />
  );
};

export default ErrorBanner;
