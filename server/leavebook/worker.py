"""The background process: `celery --app leavebook.worker worker`, and `beat` for its schedule."""

from leavebook.auth import sessions
from leavebook.config import Settings
from leavebook.notifications import delivery
from leavebook.polling import poll, schedule
from leavebook.resources import Resources
from leavebook.workbook_admin import invitations

INTERVAL_SECONDS_BY_TASK = {"schedule_polls": 1, "send_due_mails": 5, "end_expired_sessions": 3600}

resources = Resources(Settings())
app = resources.task_queue


@app.task(name="schedule_polls", expires=10)
def schedule_polls() -> None:
    for workbook_id in schedule.claim_due_workbooks(resources):
        poll_workbook.delay(workbook_id)


@app.task(name="poll_workbook", expires=60)
def poll_workbook(workbook_id: str) -> None:
    poll.poll_workbook(resources, workbook_id)


@app.task(name="send_due_mails", expires=10)
def send_due_mails() -> None:
    delivery.send_due_mails(resources)


@app.task(name="end_expired_sessions")
def end_expired_sessions() -> None:
    sessions.end_expired_sessions(resources)


@app.task(name=invitations.TASK_NAME)
def share_workbook(workbook_id: str, user_id: int, emails: list[str]) -> None:
    invitations.share_workbook(resources, workbook_id=workbook_id, user_id=user_id, emails=emails)


app.conf.beat_schedule = {
    name: {"task": name, "schedule": interval_seconds}
    for name, interval_seconds in INTERVAL_SECONDS_BY_TASK.items()
}
