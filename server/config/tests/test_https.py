import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from accounts.tests.factories import PASSWORD
from testing.servers import start_server

PUBLIC_URL = "https://api.example.com"
PROXY_HEADERS = {"Host": "api.example.com", "X-Forwarded-Proto": "https"}


@pytest.fixture(scope="module")
def https_server(django_db_setup):
    with start_server(TAFADDAL_TEST_PUBLIC_URL=PUBLIC_URL, FORWARDED_ALLOW_IPS="127.0.0.1") as server:
        yield server


def test_deployment_check_reports_no_issue():
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "PUBLIC_URL": PUBLIC_URL,
        "SECRET_KEY": secrets.token_urlsafe(50),
    }

    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        check=False,
    )

    assert (result.returncode, result.stdout) == (0, "System check identified no issues (1 silenced).\n"), result.stderr


@pytest.mark.parametrize(("path", "body_format"), [("/auth/login", "json"), ("/delete-account", "multipart")])
def test_password_check_sets_no_cookie(staff, staff_client, path, body_format):
    response = staff_client.post(path, {"email": staff.email, "password": PASSWORD}, format=body_format)

    assert (response.status_code, response.cookies) == (200, {})


def test_plain_http_is_redirected(https_server):
    response = https_server.request("GET", "/me", headers={"Host": "api.example.com"})

    assert (response.status_code, response.headers["Location"]) == (301, f"{PUBLIC_URL}/me")


def test_request_through_tls_proxy_gets_hsts_header(https_server):
    response = https_server.request("GET", "/me", headers=PROXY_HEADERS)

    assert response.headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains; preload"


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_needs_no_tls(https_server, path):
    assert https_server.request("GET", path).status_code == 204
