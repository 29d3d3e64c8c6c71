"""Delete the Redis keys of one run: those under REDIS_KEY_PREFIX."""

import os

import redis

client = redis.Redis.from_url(os.environ["REDIS_URL"])
for key in client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*"):
    client.delete(key)
