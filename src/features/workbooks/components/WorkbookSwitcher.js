import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { IconTile, ListRow, Select } from "../../../components";
import { selectActiveWorkbook, selectWorkbooks, workbookChosen } from "../store/workbooksSlice";

const WorkbookSwitcher = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const workbooks = useSelector(selectWorkbooks);
  const { id: activeId, title } = useSelector(selectActiveWorkbook);
  const options = useMemo(
    () => workbooks.map((workbook) => ({ value: workbook.id, label: workbook.title })),
    [workbooks],
  );

  return (
    <Select
      label={t("workbooks.switch")}
      options={options}
      value={activeId}
      trigger={
        <ListRow
          leading={<IconTile icon="grid-outline" tone="success" />}
          title={title}
          subtitle={t("workbooks.switch")}
        />
      }
      onChange={(workbookId) => dispatch(workbookChosen(workbookId))}
    />
  );
};

export default WorkbookSwitcher;
