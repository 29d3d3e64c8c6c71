import re
from datetime import timedelta

import pytest

from config import celery_app
from orders.tasks import escalate_unanswered_orders
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status
from testing.mail import deliver_mail
from testing.races import run_concurrently
from workspaces.tests.factories import BranchFactory, MembershipFactory


@pytest.fixture
def order(frozen_clock, branch):
    return OrderFactory(branch=branch)


@pytest.fixture
def escalate_after(frozen_clock):
    """Advance the clock, run the periodic task, and return every mail sent so far."""

    def escalate(**duration):
        frozen_clock.shift(timedelta(**duration))
        escalate_unanswered_orders()
        return deliver_mail()

    return escalate


def list_codes(message):
    return re.findall(r"[A-Z]-\d{4}", message.body)


def test_task_is_scheduled():
    assert escalate_unanswered_orders.name in [entry["task"] for entry in celery_app.conf.beat_schedule.values()]


@pytest.mark.parametrize(("age_seconds", "expected_count"), [(179, 0), (180, 1)])
def test_order_is_escalated_after_3_minutes(order, escalate_after, age_seconds, expected_count):
    assert len(escalate_after(seconds=age_seconds)) == expected_count


def test_answered_order_is_not_escalated(order, staff_client, escalate_after):
    patch_status(staff_client, order, "accepted")

    assert escalate_after(minutes=3) == []


def test_only_owner_and_branch_managers_get_mail(order, branch, staff, escalate_after):
    workspace = branch.workspace
    manager = MembershipFactory(workspace=workspace, role="manager", branch_ids=[branch.id]).user
    MembershipFactory(workspace=workspace, role="manager", branch_ids=[BranchFactory(workspace=workspace).id])
    MembershipFactory(workspace=workspace, role="manager", branch_ids=[branch.id], status="removed")

    recipients = [address for message in escalate_after(minutes=3) for address in message.to]

    assert sorted(recipients) == sorted([workspace.owner.email, manager.email])


def test_each_recipient_gets_own_language(order, branch, escalate_after):
    MembershipFactory(workspace=branch.workspace, role="manager", branch_ids=[branch.id], user__locale="ar")

    subjects = {message.subject for message in escalate_after(minutes=3)}

    assert subjects == {"An order is waiting at Al Sadd", "طلب بانتظار الرد في Al Sadd"}


def test_one_mail_lists_ten_orders_and_counts_the_rest(order, branch, escalate_after):
    OrderFactory.create_batch(11, branch=branch)

    [message] = escalate_after(minutes=3)

    assert len(list_codes(message)) == 10
    assert "And 2 more." in message.body


def test_order_is_escalated_once(order, escalate_after):
    escalate_after(minutes=3)

    assert len(escalate_after(hours=1)) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_codes"), [(14, [["A-1001"]]), (15, [["A-1001"], ["A-1002"]])])
def test_next_order_waits_for_15_minute_cooldown(order, branch, escalate_after, elapsed_minutes, expected_codes):
    escalate_after(minutes=3)
    OrderFactory(branch=branch)

    assert list(map(list_codes, escalate_after(minutes=elapsed_minutes))) == expected_codes


def test_cooldown_is_per_branch(order, branch, escalate_after):
    escalate_after(minutes=3)
    OrderFactory(branch=BranchFactory(workspace=branch.workspace))

    assert list(map(list_codes, escalate_after(minutes=3))) == [["A-1001"], ["B-1001"]]


def test_escalation_keeps_order_version(order, staff_client, escalate_after):
    escalate_after(minutes=3)

    assert patch_status(staff_client, order, "accepted").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_parallel_workers_send_one_mail(order, frozen_clock):
    frozen_clock.shift(timedelta(minutes=3))

    run_concurrently(*[escalate_unanswered_orders.run] * 4)

    assert len(deliver_mail()) == 1


def test_idle_run_takes_one_query(order, django_assert_num_queries):
    with django_assert_num_queries(1):
        escalate_unanswered_orders()
