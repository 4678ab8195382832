import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { Button, ErrorBanner, Sheet } from "../../../components";
import useConnectWorkbook from "../hooks/useConnectWorkbook";
import { invitationDismissed } from "../store/invitationSlice";

const JoinSheet = ({ workbookId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { mutate: connectWorkbook, isPending, error } = useConnectWorkbook();
  const handleClose = () => dispatch(invitationDismissed());

  return (
    <Sheet title={t("workbooks.join.title")} body={t("workbooks.join.body")} onClose={handleClose}>
      <ErrorBanner error={error} />
      <Button
        icon="link"
        label={t("workbooks.connect.submit")}
        isLoading={isPending}
        onPress={() => connectWorkbook(workbookId)}
      />
      <Button tone="brand" label={t("common.notNow")} onPress={handleClose} />
    </Sheet>
  );
};

export default JoinSheet;
