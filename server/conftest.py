import shutil
from uuid import uuid4

import pytest
from django.conf import settings as django_settings
from django.utils import timezone

from common import events
from testing.clients import create_marketplace_client, create_user_client
from testing.event_log import EventLog
from testing.servers import start_server
from workspaces.tests.factories import BranchFactory, MembershipFactory


@pytest.fixture(autouse=True)
def _enable_database(db):
    """Nearly every test goes through HTTP to PostgreSQL."""


@pytest.fixture(autouse=True)
def _isolate_rate_limits(settings):
    settings.RATE_LIMIT_KEY_PREFIX += f":{uuid4().hex}"


@pytest.fixture(scope="session", autouse=True)
def _remove_media_root():
    yield
    shutil.rmtree(django_settings.MEDIA_ROOT, ignore_errors=True)


@pytest.fixture
def clock(time_machine):
    """The running clock, ready for `shift`."""
    time_machine.move_to(timezone.now())
    return time_machine


@pytest.fixture
def frozen_clock(time_machine):
    """A stopped clock on a whole second, for assertions on exact instants."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def branch():
    return BranchFactory()


@pytest.fixture
def staff(branch):
    return MembershipFactory(workspace=branch.workspace, branch_ids=[branch.id]).user


@pytest.fixture
def staff_client(staff):
    return create_user_client(staff)


@pytest.fixture
def owner_client(branch):
    return create_user_client(branch.workspace.owner)


@pytest.fixture
def marketplace_client():
    return create_marketplace_client()


@pytest.fixture
def event_log(transactional_db, monkeypatch):
    """Record what is published after each commit, in place of sending it to Redis."""
    log = EventLog()
    monkeypatch.setattr(events, "send_group_message", log.record)
    return log


@pytest.fixture(scope="session")
def _server_processes(django_db_setup):
    with start_server() as first, start_server() as second:
        yield first, second


@pytest.fixture
def servers(transactional_db, _server_processes):
    """Two uvicorn processes that share the test database and Redis."""
    return _server_processes
