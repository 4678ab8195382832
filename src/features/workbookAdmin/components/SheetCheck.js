import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { AppText, Button, Icon, IconTile, ListRow, useOpenUrl } from "../../../components";
import { selectEmployee, selectSnapshot, SyncedList } from "../../sync";

// With these the app can still use the value. With any other, a row or a value is left out.
const WARNING_CODES = [
  "allowance_out_of_range",
  "circular_approver",
  "date_as_text",
  "days_exceed_range",
  "duplicate_request",
  "inactive_approver",
  "number_as_text",
  "overlapping_requests",
  "unknown_approver",
];
const WARNING_TILE = { icon: "warning-outline", tone: "warning" };
const ERROR_TILE = { icon: "alert-circle-outline", tone: "danger" };

const DiagnosticRow = ({ diagnostic: { code, tab, cell, cellUrl, value, employeeId } }) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const name = useSelector((state) => selectEmployee(state, employeeId)?.fullName);

  return (
    <ListRow
      role="link"
      leading={<IconTile {...(WARNING_CODES.includes(code) ? WARNING_TILE : ERROR_TILE)} />}
      title={t("sheetCheck.cell", { tab, cell })}
      subtitle={t(`diagnostics.${code}`, { value, name })}
      trailing={<Icon name="open-outline" />}
      onPress={() => openUrl(cellUrl)}
    />
  );
};

const renderRow = (diagnostic) => <DiagnosticRow diagnostic={diagnostic} />;

/** Lists the cells that the user may see and that need fixing, below an optional `header`. */
const SheetCheck = ({ heading, header }) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { diagnostics, diagnosticCount, workbook } = useSelector(selectSnapshot);
  const hiddenCount = diagnosticCount - diagnostics.length;
  const sections = useMemo(
    () => [
      {
        heading,
        detail: diagnosticCount > 0 && t("sheetCheck.toFix", { diagnosticCount }),
        rows: diagnostics,
        emptyText: t("sheetCheck.clean"),
      },
    ],
    [diagnosticCount, diagnostics, heading, t],
  );

  return (
    <SyncedList
      sections={sections}
      renderRow={renderRow}
      header={header}
      footer={
        <>
          {hiddenCount > 0 && (
            <AppText variant="caption" isCentered>
              {t("sheetCheck.more", { hiddenCount })}
            </AppText>
          )}
          <Button
            tone="brand"
            icon="open-outline"
            label={t("common.openSpreadsheet")}
            onPress={() => openUrl(workbook.url)}
          />
        </>
      }
    />
  );
};

export default SheetCheck;
