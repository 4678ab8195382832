import { memo } from "react";
import { View } from "react-native";
import { AppText, PersonRow } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import useReportBalance from "../hooks/useReportBalance";

const ReportRow = ({ employee }) => {
  const { t, formatNumber } = useLocalization();
  const balance = useReportBalance(employee);

  const daysLeft = (
    <View>
      <AppText variant="heading" isCentered>
        {formatNumber(balance.remaining)}
      </AppText>
      <AppText variant="caption" isCentered>
        {t("team.left")}
      </AppText>
    </View>
  );

  return (
    <PersonRow employee={employee} subtitle={t("team.balanceSummary", balance)} badge={daysLeft} />
  );
};

export default memo(ReportRow);
