import pytest

from dev.processes import run_module, wait_until


@pytest.fixture
def company(real_time_company):
    real_time_company.remove_access("maya")
    real_time_company.remove_access("ben")
    return real_time_company


@pytest.fixture
def run_job(company, environment):
    """Start the job, run it on a real Celery worker, and return its final progress."""

    def get_final_progress():
        progress = company.owner.get("/invitations/progress").json()
        return None if progress["isRunning"] else progress

    def run_job():
        company.owner.post("/invitations")
        return wait_until(get_final_progress, timeout_seconds=60)

    with run_module(
        "celery --app leavebook.worker worker --pool solo --without-mingle", environment
    ):
        yield run_job


def test_preview_lists_active_staff_without_access(company):
    company.edit_row("Staff", 5, active=False)

    preview = company.owner.get("/invitations").json()

    assert (preview["uninvitedEmails"], preview["invitedCount"]) == (["maya@acme.example"], 1)


def test_job_shares_with_everyone(company, run_job):
    run_job()

    assert company.maya.submit_request().status_code == 201


def test_job_reports_a_failed_address_and_continues(company, run_job):
    company.add_fault("share", "error")

    progress = run_job()

    assert (progress["failedEmails"], progress["sharedCount"]) == (["maya@acme.example"], 1)


def test_second_start_queues_no_second_job(company, resources):
    company.owner.post("/invitations")

    company.owner.post("/invitations")

    assert resources.redis.llen("celery") == 1


def test_nobody_is_invited_twice(company):
    del company.get_rows("Staff")[3:]

    assert company.owner.post("/invitations").json()["totalCount"] == 0


def test_sharing_is_manual_without_the_drive_scope(company):
    owner = company.sign_in("olivia", decision="no_drive_scope")

    assert owner.get("/invitations").json()["canShare"] is False


def test_sharing_is_manual_when_drive_does_not_know_the_file(company):
    company.spreadsheet.owner_email = "founder@acme.example"

    assert company.owner.get("/invitations").json()["canShare"] is False


def test_join_link_leads_to_the_app(company):
    join_url = company.owner.get("/invitations").json()["joinUrl"]

    assert f'href="leavebook://join/{company.id}"' in company.api.get(join_url).text
