"""The background process: `celery --app leavebook.worker worker`, and `beat` for its schedule."""

from leavebook.config import Settings
from leavebook.notifications import delivery
from leavebook.polling import poll, schedule
from leavebook.resources import Resources
from leavebook.workbook_admin import invitations

SCHEDULE_INTERVAL_SECONDS = 1
MAIL_INTERVAL_SECONDS = 5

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


@app.task(name=invitations.TASK_NAME)
def share_workbook(workbook_id: str, user_id: int, emails: list[str]) -> None:
    invitations.share_workbook(resources, workbook_id=workbook_id, user_id=user_id, emails=emails)


app.conf.beat_schedule = {
    "schedule_polls": {"task": "schedule_polls", "schedule": SCHEDULE_INTERVAL_SECONDS},
    "send_due_mails": {"task": "send_due_mails", "schedule": MAIL_INTERVAL_SECONDS},
}
