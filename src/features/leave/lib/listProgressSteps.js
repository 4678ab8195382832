import { isDecidedRequest } from "../../../domain/requests";

const DONE = { icon: "checkmark", tone: "success" };
const WAITING = { icon: "cloud-upload-outline", tone: "info" };
const OUTCOME_APPEARANCES = {
  Pending: { icon: "hourglass-outline", tone: "warning" },
  Approved: { icon: "checkmark-done", tone: "success" },
  Rejected: { icon: "close", tone: "danger" },
  Cancelled: { icon: "ban-outline", tone: "neutral" },
  Unrecognized: { icon: "help", tone: "neutral" },
};

/** Returns what has happened to `request` so far, as { icon, tone, title, subtitle }. */
const listProgressSteps = (request, approver, { t, formatDate }) => {
  const { createdAt, approverNotifiedAt, decidedAt, source, status } = request;
  const describeEvent = (time, text) => (time ? `${formatDate(time, "dateTime")} · ${text}` : text);
  const steps = [
    {
      ...DONE,
      title: t("progress.requested"),
      subtitle: describeEvent(createdAt, t(`progress.sources.${source}`)),
    },
  ];

  if (approverNotifiedAt) {
    steps.push({
      ...DONE,
      title: approver
        ? t("progress.notified", { name: approver.fullName })
        : t("progress.approverNotified"),
      subtitle: describeEvent(approverNotifiedAt, t("progress.byEmail")),
    });
  } else if (request.hasNoticeFailed && status === "Pending") {
    steps.push({
      icon: "mail-unread-outline",
      tone: "warning",
      title: t("progress.notNotified"),
      subtitle: t(approver?.email ? "progress.noticeRetry" : "progress.noApprover"),
    });
  }

  if (request.isWaiting) {
    return [
      ...steps,
      { ...WAITING, title: t("statuses.waiting"), subtitle: t(`progress.waiting.${status}`) },
    ];
  }
  const hasDecisionDate = decidedAt && isDecidedRequest(request);
  const outcome = {
    ...OUTCOME_APPEARANCES[status],
    title: t(status === "Pending" ? "progress.undecided" : `statuses.${status}`),
    subtitle: hasDecisionDate
      ? formatDate(decidedAt, "weekdayDayMonthYear")
      : t(`progress.outcomes.${status}`),
  };
  return [...steps, outcome];
};

export default listProgressSteps;
