from django.contrib.auth.hashers import Argon2PasswordHasher


class SingleThreadArgon2Hasher(Argon2PasswordHasher):
    """Argon2id with 19 MiB and one thread. Django's 100 MiB and eight threads would stall order requests."""

    memory_cost = 19 * 1024
    parallelism = 1
    time_cost = 2
