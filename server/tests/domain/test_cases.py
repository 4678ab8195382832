from datetime import date

import pytest

from leavebook.domain.balance import calculate_balance
from leavebook.domain.leave_year import get_leave_year
from leavebook.domain.work_calendar import WorkCalendar
from leavebook.domain.work_week import parse_work_week
from tests.support.cases import build_case_tabs, list_cases
from tests.support.rows import parse_tabs


@pytest.mark.parametrize("case", list_cases("workingDays"))
def test_working_days_match_case_file(case):
    calendar = WorkCalendar(
        parse_work_week(case["workWeek"]), map(date.fromisoformat, case["holidays"])
    )

    day_count = calendar.count_working_days(
        date.fromisoformat(case["startDate"]), date.fromisoformat(case["endDate"])
    )

    assert day_count == case["expectedDays"]


@pytest.mark.parametrize("case", list_cases("balances"))
def test_balance_matches_case_file(case):
    organization = parse_tabs(build_case_tabs(case)).organization
    account = organization.get_account(organization.get_employee("maya"))
    today = date.fromisoformat(case["today"])

    balance = calculate_balance(account, get_leave_year(account.year_start, today), today)

    assert case["expected"] == {
        "carryOver": balance.carry_over,
        "taken": balance.taken,
        "scheduled": balance.scheduled,
        "pending": balance.pending,
        "remaining": balance.remaining,
    }


@pytest.mark.parametrize("case", list_cases("validations"))
def test_api_validation_matches_case_file(company, case):
    company.replace_tabs(build_case_tabs(case))

    response = company.maya.submit_request(**case["draft"])

    assert response.json().get("code") == case["expectedCode"]
