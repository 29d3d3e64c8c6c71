import csv
from io import StringIO

PERIOD = {"from": "2027-01-14", "to": "2027-01-15"}


def request_report(client, branch, **query):
    return client.get(f"/workspaces/{branch.workspace_id}/reports/sales", PERIOD | query)


def get_report(client, branch, **query):
    return request_report(client, branch, **query).json()


def request_export(client, branch, *, headers=None, **query):
    return client.get(f"/workspaces/{branch.workspace_id}/orders/export", PERIOD | query, headers=headers)


def get_export_rows(client, branch, **options):
    text = request_export(client, branch, **options).getvalue().decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))
