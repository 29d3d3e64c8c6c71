import gc

from django.urls import get_resolver

# Python's default of 700 starts a collection within almost every request, while its objects are still in use.
ALLOCATION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """Import every view, then exclude the objects created at start-up from later collections."""
    get_resolver().check()
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
