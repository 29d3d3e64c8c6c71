import pytest


@pytest.mark.parametrize(("name", "expected_type"), [("page.css", "text/css"), ("logo.png", "image/png")])
def test_asset_is_served_with_its_type(client, name, expected_type):
    assert client.get(f"/assets/{name}")["Content-Type"] == expected_type


@pytest.mark.parametrize("name", ["missing.css", "..", "..%2Fpages.py"])
def test_other_file_is_not_served(client, name):
    assert client.get(f"/assets/{name}").status_code == 404
