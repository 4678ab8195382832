import pytest


def test_colleague_sees_only_the_dates_of_an_approved_absence(company):
    company.add_request(status="Approved", type="Sick", note="Surgery")

    snapshot = company.ben.get_snapshot()

    assert snapshot["requests"] == []
    assert snapshot["absences"] == [
        {"employeeId": "maya", "startDate": "2027-06-07", "endDate": "2027-06-11"}
    ]


def test_pending_request_is_no_absence(company):
    company.add_request()

    assert company.ben.get_snapshot()["absences"] == []


@pytest.mark.parametrize(
    ("time_zone", "expected_count"),
    [("UTC", 0), ("Pacific/Pago_Pago", 1), ("GMT-11:00", 1), ("Etc/Unknown", 0)],
)
def test_absence_ends_in_the_time_zone_of_the_spreadsheet(company, time_zone, expected_count):
    company.spreadsheet.properties["timeZone"] = time_zone
    company.add_request(status="Approved", startDate="2027-03-08", endDate="2027-03-08")

    assert len(company.ben.get_snapshot()["absences"]) == expected_count


def test_approver_sees_the_request_of_a_direct_report(company):
    company.add_request(note="Wedding")

    assert [request["note"] for request in company.priya.list_requests()] == ["Wedding"]


def test_owner_sees_no_request_of_an_indirect_report(company):
    company.add_request()

    assert company.owner.list_requests() == []


def test_allowance_is_visible_for_oneself_and_direct_reports(company):
    staff = company.priya.get_snapshot()["staff"]

    allowances = {person["employeeId"]: person["annualAllowance"] for person in staff}

    assert allowances == {"olivia": None, "priya": 20, "maya": 20, "ben": 20}


def test_inactive_person_appears_in_no_list(company):
    company.add_staff("zed", active=False, approverId="priya")
    company.add_request(employeeId="zed", status="Approved")

    assert '"zed"' not in company.priya.refresh_snapshot().text


@pytest.mark.parametrize(
    ("name", "expected_count"), [("olivia", 1), ("priya", 1), ("maya", 1), ("ben", 0)]
)
def test_diagnostic_is_visible_to_owner_approver_and_employee(company, name, expected_count):
    company.add_request(status="Aproved")

    assert len(company.sign_in(name).list_diagnostics()) == expected_count
