"""Loads the case file that the app's tests use too."""

import json
from pathlib import Path

import pytest

from tests.support.rows import build_request, build_staff, build_tabs, convert_date

CASES = json.loads((Path(__file__).parents[3] / "cases" / "leave-rules.json").read_text())


def list_cases(section):
    return [
        pytest.param(CASES["defaults"] | case, id=case.get("name") or case["startDate"])
        for case in CASES[section]
    ]


def build_case_tabs(case):
    """Return a workbook in which Maya has the allowance and requests of `case`."""
    maya = build_staff(
        "maya",
        annualAllowance=case["allowance"],
        carryOver=case["carryOver"],
        workWeek=case["ownWorkWeek"] or "",
    )
    return build_tabs(
        staff=[maya],
        requests=[build_request(**request) for request in case["requests"]],
        holidays=[{"date": convert_date(day)} for day in case["holidays"]],
        workWeek=case["workWeek"],
        yearStart=convert_date(case["yearStart"]),
    )
