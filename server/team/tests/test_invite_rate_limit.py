from datetime import timedelta

from testing.clients import create_user_client


def test_invite_over_the_senders_limit_is_refused(branch, settings):
    settings.RATE_LIMITS = {"invite_mail": (1, timedelta(hours=1))}
    client = create_user_client(branch.workspace.owner)
    path = f"/workspaces/{branch.workspace_id}/invites"
    assignment = {"role": "staff", "branchIds": [branch.id]}
    client.post(path, {"email": "first@example.com", **assignment})

    response = client.post(path, {"email": "second@example.com", **assignment})

    assert (response.status_code, response.json()["code"]) == (429, "too_many_requests")
