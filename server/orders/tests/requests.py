from common.time import format_instant


def build_status_body(order, status, **fields):
    return {"status": status, "updatedAt": format_instant(order.updated_at), **fields}


def patch_status(client, order, status, **fields):
    return client.patch(f"/orders/{order.id}/status", build_status_body(order, status, **fields))


def build_delay_body(order, minutes):
    return {"minutes": minutes, "updatedAt": format_instant(order.updated_at)}


def post_delay(client, order, minutes):
    return client.post(f"/orders/{order.id}/delay", build_delay_body(order, minutes))


def verify_pickup(client, order, **body):
    return client.post(f"/orders/{order.id}/verify", body)
