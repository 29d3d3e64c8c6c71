"""The marketplace's side of the webhooks: verifies each event and keeps the latest version of its order."""

from datetime import datetime, timedelta
from uuid import UUID

import orjson
from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_POST, require_safe
from redis import Redis
from standardwebhooks import Webhook, WebhookVerificationError

RETENTION = timedelta(days=1)

# Redis outlives the reloads of the development server.
_redis = Redis.from_url(settings.REDIS_URL)


def is_webhook_target() -> bool:
    return settings.MARKETPLACE_WEBHOOK_URL.endswith("/simulator/webhooks")


@require_POST
def receive_webhook(request: HttpRequest) -> HttpResponse:
    if not is_webhook_target():
        return HttpResponse(status=404)
    try:
        order = Webhook(settings.MARKETPLACE_WEBHOOK_SECRET).verify(request.body, dict(request.headers))["data"]
    except WebhookVerificationError:
        return HttpResponse(status=401)
    key = _get_order_key(order["id"])
    # A set sorted by `updatedAt` absorbs duplicate and out-of-order events.
    _redis.zadd(key, {orjson.dumps(order): datetime.fromisoformat(order["updatedAt"]).timestamp()})
    _redis.expire(key, RETENTION)
    return HttpResponse(status=204)


@require_safe
def get_latest_order(request: HttpRequest, id: UUID) -> HttpResponse:
    """Respond with the order of the latest event, or JSON null before the first."""
    latest_versions = _redis.zrange(_get_order_key(id), -1, -1)
    return HttpResponse(latest_versions or b"null", content_type="application/json")


def _get_order_key(order_id: UUID | str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:simulator:orders:{order_id}"
