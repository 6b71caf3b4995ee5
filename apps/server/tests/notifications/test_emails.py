import pytest

from harness.inbox import get_text_body
from parakh.notifications.backlog import MAX_LISTED_COUNT
from parakh.notifications.models import NotificationKind
from tests.notifications.sweep import run_sweep


def list_subjects(inbox, member):
    return [message["Subject"] for message in inbox.find_messages(member.email)]


def test_first_report_is_emailed_at_once(inbox, admin, send_notifications):
    send_notifications()

    assert list_subjects(inbox, admin) == ["Counterfeit reported in Pune · Kesari Herbals"]


@pytest.mark.parametrize(
    ("kind", "screen_path"),
    [(NotificationKind.ALERT, "alerts/a1"), (NotificationKind.HOTSPOT, "hotspots/a1")],
)
def test_button_opens_the_notified_record(inbox, admin, send_notifications, kind, screen_path):
    send_notifications(kind=kind, target_id="a1")

    assert f'/auth/magic/open#screen={screen_path}"' in get_text_body(inbox.messages[0], "html")


def test_button_of_a_summary_opens_alerts(inbox, admin, send_notifications):
    send_notifications(2)

    assert '/auth/magic/open#screen=alerts"' in get_text_body(inbox.messages[0], "html")


def test_member_with_a_token_is_emailed_without_a_gateway(
    inbox, admin, register_phone, send_notifications
):
    register_phone(admin)

    send_notifications()

    assert len(list_subjects(inbox, admin)) == 1


def test_each_member_gets_an_email_of_their_own(inbox, admin, analyst, send_notifications):
    send_notifications()

    assert sorted(message["To"] for message in inbox.messages) == [admin.email, analyst.email]


def test_no_second_email_within_15_minutes(inbox, admin, send_notifications):
    send_notifications()

    send_notifications()
    run_sweep(minutes=14)

    assert len(list_subjects(inbox, admin)) == 1


def test_later_notifications_share_one_summary_after_15_minutes(inbox, admin, send_notifications):
    send_notifications()
    send_notifications(2)
    send_notifications(kind=NotificationKind.HOTSPOT)

    run_sweep(minutes=15)
    run_sweep(minutes=31)

    assert list_subjects(inbox, admin)[1:] == [
        "2 new counterfeit reports and 1 rising hotspot · Kesari Herbals"
    ]


def test_summary_counts_what_it_does_not_list(inbox, admin, send_notifications):
    send_notifications(MAX_LISTED_COUNT + 3)

    assert "And 3 more in the app." in get_text_body(inbox.messages[0])


def test_toggle_discards_a_waiting_summary(inbox, admin, admin_client, send_notifications):
    send_notifications()
    send_notifications()

    admin_client.patch("/members/me", json={"notificationsEnabled": False})
    run_sweep(minutes=15)

    assert len(list_subjects(inbox, admin)) == 1


def test_consumer_text_is_escaped_in_html(inbox, admin, send_notifications):
    send_notifications(body="<b>Fake</b>")

    assert "&lt;b&gt;Fake&lt;/b&gt;" in get_text_body(inbox.messages[0], "html")


def test_refused_address_does_not_block_other_members(inbox, admin, analyst, send_notifications):
    inbox.refused_recipients.add(admin.email)

    send_notifications()

    assert len(list_subjects(inbox, analyst)) == 1


def test_refused_email_is_retried_after_15_minutes(inbox, admin, send_notifications):
    inbox.refused_recipients.add(admin.email)
    send_notifications()
    inbox.refused_recipients.clear()

    run_sweep(minutes=15)

    assert len(list_subjects(inbox, admin)) == 1


def test_email_refused_for_three_days_is_discarded(inbox, admin, send_notifications):
    inbox.refused_recipients.add(admin.email)
    send_notifications()
    run_sweep(days=3, minutes=1)
    inbox.refused_recipients.clear()

    run_sweep(days=4)

    assert inbox.messages == []
