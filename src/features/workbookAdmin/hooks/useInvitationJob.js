import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { useApiClient } from "../../../api";
import { selectActiveWorkbookId } from "../../workbooks";
import adminApi from "../api/adminApi";
import useAdminQuery from "./useAdminQuery";

const PROGRESS_INTERVAL_MS = 2_000;

/** Starts the server's sharing job and follows its `progress`. */
const useInvitationJob = () => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const workbookId = useSelector(selectActiveWorkbookId);
  const { data: progress, refetch } = useAdminQuery({
    name: "invitationProgress",
    callApi: adminApi.getInvitationProgress,
    refetchInterval: ({ state }) => (state.data?.isRunning ? PROGRESS_INTERVAL_MS : false),
  });
  const start = useMutation({
    mutationFn: () => adminApi.startInvitations(client, workbookId),
    onSuccess: () => refetch(),
  });

  useEffect(() => {
    const hasFinished = progress?.totalCount > 0 && !progress.isRunning;
    if (hasFinished) queryClient.invalidateQueries({ queryKey: ["invitationPreview"] });
  }, [progress, queryClient]);

  return {
    progress,
    startJob: start.mutate,
    startError: start.error,
    isBusy: start.isPending || Boolean(progress?.isRunning),
  };
};

export default useInvitationJob;
