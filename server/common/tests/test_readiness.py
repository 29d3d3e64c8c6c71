from django.db import OperationalError, connection

from testing.clients import get_outcome


def refuse_query(*args):
    raise OperationalError


def test_ready_is_unavailable_when_query_fails(client):
    with connection.execute_wrapper(refuse_query):
        assert get_outcome(client.get("/ready")) == (503, "service_unavailable")


def test_health_does_not_depend_on_database(client):
    with connection.execute_wrapper(refuse_query):
        assert client.get("/health").status_code == 204
