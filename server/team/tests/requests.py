def list_ids(*objects):
    return [str(instance.id) for instance in objects]


def post_invite(client, *branches, email="new@example.com", role="staff"):
    body = {"email": email, "role": role, "branchIds": list_ids(*branches)}
    return client.post(f"/workspaces/{branches[0].workspace_id}/invites", body)


def post_transfer(client, workspace, member):
    return client.post(f"/workspaces/{workspace.id}/transfer", {"membershipId": str(member.id)})
