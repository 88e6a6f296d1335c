"""The period that the sample data spans."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

import time_machine

TIME_ZONE = "Asia/Kolkata"
MONTH_COUNT = 6


@contextmanager
def travel_to(instant: datetime) -> Iterator[None]:
    with time_machine.travel(instant.timestamp()):
        yield
