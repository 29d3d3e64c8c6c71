import json
from typing import Any, NamedTuple


class Event(NamedTuple):
    name: str
    data: Any


def parse_event(name_line, data_line):
    return Event(name_line.removeprefix("event: "), json.loads(data_line.removeprefix("data: ")))


def build_change_event(resource, workspace_id, product_id=None):
    data = {"resource": resource, "workspaceId": str(workspace_id), "productId": product_id and str(product_id)}
    return Event("resource.changed", data)


class EventLog:
    def __init__(self):
        self.events = []

    def record(self, group, message):
        if message["type"] == "stream.event":
            self.events.append(parse_event(*message["frame"].decode().split("\n")[:2]))
