from functools import cache

import factory
from django.contrib.auth.hashers import make_password

from accounts.models import User

PASSWORD = "correct horse"


@cache
def get_password_hash():
    return make_password(PASSWORD)


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    email_verified = True
    display_name = "Noora"
    password = factory.LazyFunction(get_password_hash)
