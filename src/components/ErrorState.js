import describeError from "../i18n/describeError";
import useLocalization from "../i18n/useLocalization";
import Button from "./Button";
import EmptyState from "./EmptyState";

const ICONS_BY_CODE = {
  employee_not_found: "person-remove-outline",
  layout: "grid-outline",
  offline: "cloud-offline-outline",
  row_limit_exceeded: "layers-outline",
  unreachable: "cloud-offline-outline",
  workbook_unavailable: "lock-closed-outline",
};

const ErrorState = ({ error, isRetrying, onRetry, children }) => {
  const localization = useLocalization();
  return (
    <EmptyState
      icon={ICONS_BY_CODE[error.code] ?? "alert-circle-outline"}
      {...describeError(error, localization)}
    >
      <Button label={localization.t("common.tryAgain")} isLoading={isRetrying} onPress={onRetry} />
      {children}
    </EmptyState>
  );
};

export default ErrorState;
