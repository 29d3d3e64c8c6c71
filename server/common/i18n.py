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

    def format(self, **values: "str | Message") -> "Message":
        """Fill the `{name}` placeholders of both texts. A Message value supplies the text of each language."""
        en_values = {name: value.en if isinstance(value, Message) else value for name, value in values.items()}
        ar_values = {name: value.ar if isinstance(value, Message) else value for name, value in values.items()}
        return Message(en=self.en.format(**en_values), ar=self.ar.format(**ar_values))


PRODUCT_NAME = Message(en="Tafaddal Partner", ar="تفضّل للشركاء")
