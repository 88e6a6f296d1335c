"""The rule for an edit that was made offline, while the record may have changed on the server."""

from datetime import datetime

from mandali.core.clock import get_now


def resolve_edit_time(edited_at: datetime, record_updated_at: datetime | None) -> datetime | None:
    """Return the record's new `updated_at`, or None if the record has a newer edit, which wins.

    `edited_at` comes from a phone, so it is capped at the server's time. `record_updated_at` is None for a record
    that was never edited.
    """
    edit_time = min(edited_at, get_now())
    return edit_time if record_updated_at is None or edit_time >= record_updated_at else None
