import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { ConfirmSheet } from "../../../components";
import { signOut } from "../store/sessionThunks";

const SignOutSheet = ({ unsentCount, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      title={t("signOut.title")}
      body={t("signOut.body")}
      unsentCount={unsentCount}
      confirmLabel={t("signOut.button")}
      keepLabel={t("signOut.stay")}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
};

export default SignOutSheet;
