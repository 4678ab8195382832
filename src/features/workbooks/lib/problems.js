// Error codes that describe the workbook itself. A retry helps only after someone has fixed it.
const ACCESS_PROBLEM_CODES = ["workbook_unavailable", "employee_not_found"];
const SHEET_PROBLEM_CODES = ["layout", "row_limit_exceeded"];

export const isAccessProblem = (error) => ACCESS_PROBLEM_CODES.includes(error?.code);

export const isSheetProblem = (error) => SHEET_PROBLEM_CODES.includes(error.code);

export const isWorkbookProblem = (error) => isAccessProblem(error) || isSheetProblem(error);
