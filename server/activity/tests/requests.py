def get_activity(client, branch, **query):
    return client.get(f"/workspaces/{branch.workspace_id}/activity", query)


def list_values(client, branch, *fields):
    """Return `fields` of each entry, newest first."""
    return [tuple(entry[field] for field in fields) for entry in get_activity(client, branch).json()["results"]]


def list_kinds(client, branch):
    return [kind for (kind,) in list_values(client, branch, "kind")]


def list_branch_names(client, branch):
    """Return the kind and the English branch names of each entry."""
    rows = list_values(client, branch, "kind", "branches")
    return [(kind, [names["nameEn"] for names in branches]) for kind, branches in rows]
