from tests.support.api_user import get_error
from tests.support.rows import convert_date

BODY = {"holidays": [{"date": "2027-06-09", "name": "Founders' Day"}]}


def list_holidays(company, **parameters):
    holidays = company.owner.get("/public-holidays", **parameters).json()
    return {holiday["date"]: holiday["name"] for holiday in holidays}


def test_countries_are_named_in_the_language(company):
    response = company.api.get("/holiday-countries?language=es", headers=company.owner.headers)

    [country] = [country for country in response.json() if country["code"] == "GB"]
    assert (country["name"], country["regions"][0]["name"]) == ("Reino Unido", "England")


def test_preview_includes_observed_days(company):
    holidays = list_holidays(company, country="GB", region="ENG")

    assert holidays["2027-12-27"] == "Christmas Day (observed)"


def test_preview_covers_this_leave_year_and_the_next(company):
    company.edit_row("Settings", 2, yearStart=convert_date("2026-04-01"))

    dates = list(list_holidays(company, country="GB", region="ENG"))

    assert (dates[0], dates[-1]) == ("2026-04-03", "2028-01-03")


def test_holidays_are_named_in_the_language(company):
    assert list_holidays(company, country="ES", language="es")["2027-01-01"] == "Año Nuevo"


def test_unknown_region_is_refused(company):
    response = company.owner.get("/public-holidays", country="GB", region="XX")

    assert get_error(response) == (422, "invalid_request")


def test_added_holiday_is_no_working_day(company):
    company.owner.post("/holidays", json=BODY)

    assert company.maya.submit_request().json()["days"] == 4


def test_repeated_add_changes_nothing(company):
    company.owner.post("/holidays", json=BODY)

    company.owner.post("/holidays", json=BODY)

    assert company.list_values("Holidays", "name") == ["Founders' Day"]
