import { useSelector } from "react-redux";
import { calculateBalance } from "../../../domain/balance";
import { isInRange } from "../../../domain/dates";
import { getLeaveYear } from "../../../domain/leaveYear";
import { selectToday } from "../../sync";
import { selectReportAccount } from "../store/selectors";

/** Returns a direct report's balance in the leave year of `date`, by default the current one. */
const useReportBalance = (employee, date) => {
  const account = useSelector((state) => selectReportAccount(state, employee));
  const today = useSelector(selectToday);
  const leaveYear = getLeaveYear(account.yearStart, date ?? today);
  return {
    ...calculateBalance(account, leaveYear, today),
    leaveYear,
    isCurrentYear: isInRange(today, leaveYear),
  };
};

export default useReportBalance;
