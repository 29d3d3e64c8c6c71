from django.db.models import Aggregate


class Median(Aggregate):
    """With an even number of values, the mean of the middle two."""

    function = "PERCENTILE_CONT"
    template = "%(function)s(0.5) WITHIN GROUP (ORDER BY %(expressions)s)"
