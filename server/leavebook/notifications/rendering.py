from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from babel.dates import format_interval
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from leavebook.notifications.content import MailContent, Person
from leavebook.notifications.models import MailKind

MAIL_LOCALE = "en_GB"
MAX_HEADER_TEXT_LENGTH = 200

templates = Environment(
    loader=PackageLoader("leavebook.notifications"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def has_recipient(kind: MailKind, content: MailContent) -> bool:
    return "To" in _get_addressees(kind, content)


def render_mail(kind: MailKind, content: MailContent, *, sender: str) -> EmailMessage:
    heading = _build_heading(kind, content)
    message = EmailMessage()
    message["From"] = sender
    for header, person in _get_addressees(kind, content).items():
        username, _, domain = person.email.partition("@")
        message[header] = Address(_sanitize_header_text(person.name), username, domain)
    message["Subject"] = _sanitize_header_text(f"{heading}: {_format_dates(content, 'yMMMd')}")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].partition("@")[2])
    message["Auto-Submitted"] = "auto-generated"

    context = {
        "heading": heading,
        "facts": _list_facts(kind, content),
        "is_decision": kind is MailKind.DECISION,
        "content": content,
    }
    message.set_content(templates.get_template("mail.txt").render(context))
    message.add_alternative(templates.get_template("mail.html").render(context), subtype="html")
    return message


def _get_addressees(kind: MailKind, content: MailContent) -> dict[str, Person]:
    if kind is MailKind.DECISION:
        people = {"To": content.employee, "Cc": content.approver, "Reply-To": content.approver}
    else:
        people = {"To": content.approver, "Reply-To": content.employee}
    return {header: person for header, person in people.items() if person and person.email}


def _build_heading(kind: MailKind, content: MailContent) -> str:
    name = content.employee.name
    return {
        MailKind.NOTICE: f"{name} asks for time off",
        MailKind.REMINDER: f"Reminder: {name} is waiting for your decision",
        MailKind.DECISION: f"Time off {content.status.lower()} for {name}",
    }[kind]


def _list_facts(kind: MailKind, content: MailContent) -> dict[str, str]:
    days_left = f"{content.remaining_days:g}"
    if content.remaining_days_after_approval != content.remaining_days:
        days_left += f" now, {content.remaining_days_after_approval:g} after approval"
    facts = {
        "Dates": _format_dates(content, "yMMMEd"),
        "Working days": f"{content.days:g}",
        "Type": content.type,
        "Note": content.note,
        "Approver's note": content.approver_note if kind is MailKind.DECISION else "",
        "Days left": days_left,
    }
    return {label: value for label, value in facts.items() if value}


def _format_dates(content: MailContent, skeleton: str) -> str:
    text = format_interval(content.start_date, content.end_date, skeleton, locale=MAIL_LOCALE)
    return " ".join(text.replace(",", "").split())


def _sanitize_header_text(text: str) -> str:
    """Remove control characters, and break up `=?`, which mail software decodes in headers."""
    printable_text = "".join(character if character.isprintable() else " " for character in text)
    return printable_text.replace("=?", "= ?")[:MAX_HEADER_TEXT_LENGTH]
