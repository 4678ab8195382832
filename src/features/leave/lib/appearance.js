export const TYPE_APPEARANCES = {
  Annual: { icon: "sunny-outline", tone: "brand" },
  Unpaid: { icon: "wallet-outline", tone: "teal" },
  Sick: { icon: "medkit-outline", tone: "violet" },
  Other: { icon: "ellipsis-horizontal", tone: "neutral" },
};

export const STATUS_TONES = {
  Pending: "warning",
  Approved: "success",
  Rejected: "danger",
  Cancelled: "neutral",
  Unrecognized: "neutral",
};
