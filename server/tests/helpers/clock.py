from datetime import timedelta

import time_machine

from mandali.core.clock import get_now


def advance_clock(**duration):
    """Return a context manager in which the clock is `duration` ahead."""
    return time_machine.travel(get_now() + timedelta(**duration))
