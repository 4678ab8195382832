import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button, ConfirmSheet, showToast } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { cancelRequest, selectProblem } from "../../sync";

const CancelRequestButton = ({ request, onConfirm }) => {
  const { t, formatRange } = useLocalization();
  const dispatch = useDispatch();
  const isReadOnly = Boolean(useSelector(selectProblem));
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    onConfirm();
    try {
      await dispatch(cancelRequest(request));
      showToast(t("detail.cancelled"));
    } catch {
      showToast(t("errors.storage.body"), { isError: true });
    }
  };

  return (
    <>
      <Button
        tone="danger"
        label={t("detail.cancel")}
        isDisabled={isReadOnly}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("detail.cancelTitle")}
          body={t(request.isWaiting ? "detail.cancelUnsentBody" : "detail.cancelBody", {
            range: formatRange(request),
          })}
          confirmLabel={t("detail.cancel")}
          keepLabel={t("common.keep")}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default CancelRequestButton;
