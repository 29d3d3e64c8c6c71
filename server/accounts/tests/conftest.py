import pytest

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.requests import EMAIL, register, request_reset
from testing.mail import read_latest_code


@pytest.fixture
def new_user():
    register()
    return User.objects.get(email=EMAIL)


@pytest.fixture
def verification_code(new_user):
    return read_latest_code()


@pytest.fixture
def user():
    return UserFactory(email=EMAIL)


@pytest.fixture
def reset_code(user):
    request_reset(user.email)
    return read_latest_code()
