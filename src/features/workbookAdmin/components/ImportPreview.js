import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, IconTile, ListRow, SectionedList } from "../../../components";
import { formatColumnHeader } from "../../../domain/text";

// The lists of the server's reply, problems first.
const LIST_NAMES = ["skippedRows", "unresolvedManagers", "addedEmployees", "updatedEmployees"];

const ProblemRow = ({ problem: { rowNumber, code, value }, tone }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="warning-outline" tone={tone} />}
      title={t("import.row", { rowNumber })}
      subtitle={t(`import.problems.${code}`, { value })}
    />
  );
};

const ImportedRow = ({ employee: { fullName, email, changedColumns }, isNew }) => {
  const changes = changedColumns.map(formatColumnHeader).join(", ");
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={isNew ? email : changes}
    />
  );
};

const renderRow = (row, { name }) =>
  row.code ? (
    <ProblemRow problem={row} tone={name === "skippedRows" ? "danger" : "warning"} />
  ) : (
    <ImportedRow employee={row} isNew={name === "addedEmployees"} />
  );

const ImportPreview = ({ preview, header, empty }) => {
  const { t } = useTranslation();
  const sections = useMemo(
    () =>
      LIST_NAMES.filter((name) => preview?.[name].length > 0).map((name) => ({
        name,
        label: `${t(`import.lists.${name}`)} · ${preview[name].length}`,
        rows: preview[name],
      })),
    [preview, t],
  );
  return <SectionedList sections={sections} renderRow={renderRow} header={header} empty={empty} />;
};

export default ImportPreview;
