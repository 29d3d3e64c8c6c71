from collections import defaultdict
from collections.abc import Iterable
from typing import Generic, TypeVar

from menu.models import Category, Product
from menu_files.rows import Names
from menu_files.text import build_match_key

Record = TypeVar("Record", Category, Product)


def get_record_names(record: Category | Product) -> Names:
    return Names(record.name_en, record.name_ar)


def build_name_keys(names: Names) -> dict[str, str]:
    """Return the match key of each non-empty name, by language. A name of ignored marks alone is its own key."""
    return {language: build_match_key(name) or name for language, name in names._asdict().items() if name}


class NameIndex(Generic[Record]):
    """Finds records by their English or Arabic name."""

    def __init__(self, records: Iterable[Record] = ()) -> None:
        self._records: dict[tuple[str, str], set[Record]] = defaultdict(set)
        for record in records:
            self.add(record, get_record_names(record))

    def add(self, record: Record, names: Names) -> None:
        for key in build_name_keys(names).items():
            self._records[key].add(record)

    def find_matches(self, names: Names) -> set[Record]:
        """Return the records that have all of `names` or, if there are none, those that have one of them."""
        matches = [self._records[key] for key in build_name_keys(names).items()]
        return set.intersection(*matches) or set.union(*matches)
