from copy import copy
from typing import Any

from common.serializers import Serializer


class FlatSerializer(Serializer):
    """For the busiest routes. DRF constructs every field again for each request; this class copies them.

    The copies are shallow, so a subclass must declare no field that has child fields.
    """

    def get_fields(self) -> dict[str, Any]:
        return {name: copy(field) for name, field in self._declared_fields.items()}
