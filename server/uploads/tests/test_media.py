import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from testing.clients import get_outcome
from uploads.media import get_media_url


@pytest.fixture
def storage_name():
    return default_storage.save("menu/karak tea.jpg", ContentFile(b"jpeg bytes"))


def test_stored_file_is_served_at_its_url(client, storage_name):
    response = client.get(get_media_url(storage_name))

    assert (response["Content-Type"], response.getvalue()) == ("image/jpeg", b"jpeg bytes")


@pytest.mark.parametrize("name", ["missing.jpg", "menu", "../outside.jpg", "a%00.jpg", "a" * 300])
def test_name_that_is_not_stored_file_is_404(client, storage_name, name):
    assert get_outcome(client.get(f"/media/{name}")) == (404, "not_found")
