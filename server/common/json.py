from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from common.errors import MalformedRequestError


def encode_json(data: Any) -> bytes:
    return orjson.dumps(data)


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self, data: Any, accepted_media_type: str | None = None, renderer_context: Mapping[str, Any] | None = None
    ) -> bytes:
        return b"" if data is None else encode_json(data)


class JsonParser(BaseParser):
    """Refuses invalid UTF-8, lone surrogates, non-finite numbers and deep nesting before a serializer sees them."""

    media_type = "application/json"

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        try:
            data = orjson.loads(stream.read())
            # The decoder allows 1,024 levels, enough to overflow Python's stack. The encoder stops at 255.
            orjson.dumps(data)
        except (orjson.JSONDecodeError, orjson.JSONEncodeError) as error:
            raise MalformedRequestError from error
        return data
