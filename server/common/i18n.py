"""User-facing text. Each message carries both languages, so there is no catalog to compile or fall behind."""

from dataclasses import dataclass

from django.utils import translation


@dataclass(frozen=True)
class Message:
    en: str
    ar: str

    def __str__(self) -> str:
        """Return the text in the active language, which a request takes from Accept-Language."""
        return self.ar if translation.get_language() == "ar" else self.en
