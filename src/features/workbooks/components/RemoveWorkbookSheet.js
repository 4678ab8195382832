import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { ConfirmSheet, showToast } from "../../../components";
import { workbookRemoved } from "../store/workbooksSlice";

const RemoveWorkbookSheet = ({ workbook: { id, title }, unsentCount, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const handleConfirm = () => {
    dispatch(workbookRemoved(id));
    showToast(t("workbooks.removed", { title }));
  };

  return (
    <ConfirmSheet
      title={t("workbooks.removeTitle", { title })}
      body={t("workbooks.removeBody")}
      unsentCount={unsentCount}
      confirmLabel={t("workbooks.remove")}
      keepLabel={t("common.keep")}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default RemoveWorkbookSheet;
