"""Create the initial tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

IDENTIFIER = sa.String(255, collation="utf8mb4_bin")


def upgrade() -> None:
    op.create_table(
        "mails",
        sa.Column("workbook_id", IDENTIFIER, nullable=False),
        sa.Column("request_key", IDENTIFIER, nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "NOTICE", "REMINDER", "DECISION", name="mailkind", native_enum=False, length=16
            ),
            nullable=False,
        ),
        sa.Column("employee_key", IDENTIFIER, nullable=False),
        sa.Column("content", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=True),
        sa.Column("locked_until", sa.DateTime(), nullable=True),
        sa.Column("sent_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("workbook_id", "request_key", "kind", name=op.f("pk_mails")),
        mysql_charset="utf8mb4",
    )
    op.create_index(op.f("ix_mails_employee_key"), "mails", ["employee_key"], unique=False)
    op.create_index(op.f("ix_mails_next_attempt_at"), "mails", ["next_attempt_at"], unique=False)
    op.create_table(
        "tracked_requests",
        sa.Column("workbook_id", IDENTIFIER, nullable=False),
        sa.Column("request_key", IDENTIFIER, nullable=False),
        sa.Column("employee_key", IDENTIFIER, nullable=False),
        sa.Column("fingerprint", IDENTIFIER, nullable=False),
        sa.Column("first_seen_on", sa.Date(), nullable=False),
        sa.Column("needs_notice", sa.Boolean(), nullable=False),
        sa.Column("needs_reminder", sa.Boolean(), nullable=False),
        sa.Column("decided_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("workbook_id", "request_key", name=op.f("pk_tracked_requests")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_tracked_requests_employee_key"), "tracked_requests", ["employee_key"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("google_subject", IDENTIFIER, nullable=False),
        sa.Column("email", sa.String(length=320), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("encrypted_google_token", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_users_google_subject")),
        mysql_charset="utf8mb4",
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", IDENTIFIER, nullable=False),
        sa.Column("user_id", sa.Integer(), nullable=False),
        sa.Column("refresh_token_hash", IDENTIFIER, nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_user_sessions_refresh_token_hash")),
        mysql_charset="utf8mb4",
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "workbooks",
        sa.Column("id", IDENTIFIER, nullable=False),
        sa.Column("creator_id", sa.Integer(), nullable=True),
        sa.Column("polled_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_workbooks_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workbooks")),
        mysql_charset="utf8mb4",
    )
    op.create_index(op.f("ix_workbooks_creator_id"), "workbooks", ["creator_id"], unique=False)
    op.create_index(op.f("ix_workbooks_polled_at"), "workbooks", ["polled_at"], unique=False)
    op.create_table(
        "append_attempts",
        sa.Column("workbook_id", IDENTIFIER, nullable=False),
        sa.Column("request_id", IDENTIFIER, nullable=False),
        sa.Column("user_id", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_append_attempts_user_id")),
        sa.ForeignKeyConstraint(
            ["workbook_id"], ["workbooks.id"], name=op.f("fk_append_attempts_workbook_id")
        ),
        sa.PrimaryKeyConstraint("workbook_id", "request_id", name=op.f("pk_append_attempts")),
        mysql_charset="utf8mb4",
    )
    op.create_index(
        op.f("ix_append_attempts_user_id"), "append_attempts", ["user_id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("workbook_id", IDENTIFIER, nullable=False),
        sa.Column("user_id", sa.Integer(), nullable=False),
        sa.Column("can_edit_staff", sa.Boolean(), nullable=False),
        sa.Column("last_used_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.ForeignKeyConstraint(
            ["workbook_id"], ["workbooks.id"], name=op.f("fk_memberships_workbook_id")
        ),
        sa.PrimaryKeyConstraint("workbook_id", "user_id", name=op.f("pk_memberships")),
        mysql_charset="utf8mb4",
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_append_attempts_user_id"), table_name="append_attempts")
    op.drop_table("append_attempts")
    op.drop_index(op.f("ix_workbooks_polled_at"), table_name="workbooks")
    op.drop_index(op.f("ix_workbooks_creator_id"), table_name="workbooks")
    op.drop_table("workbooks")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_tracked_requests_employee_key"), table_name="tracked_requests")
    op.drop_table("tracked_requests")
    op.drop_index(op.f("ix_mails_next_attempt_at"), table_name="mails")
    op.drop_index(op.f("ix_mails_employee_key"), table_name="mails")
    op.drop_table("mails")
