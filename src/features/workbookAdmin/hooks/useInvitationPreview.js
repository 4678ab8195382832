import { keepPreviousData } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { selectSnapshot } from "../../sync";
import adminApi from "../api/adminApi";
import useAdminQuery from "./useAdminQuery";

const useInvitationPreview = () => {
  // Part of the query's key, so that an import of staff refreshes the preview.
  const staffCount = useSelector((state) => selectSnapshot(state)?.staff.length);
  return useAdminQuery({
    name: "invitationPreview",
    callApi: adminApi.previewInvitations,
    params: { staffCount },
    placeholderData: keepPreviousData,
  });
};

export default useInvitationPreview;
