import hmac

from mandali.core.settings import Settings


def sign_values(settings: Settings, purpose: str, *values: object) -> str:
    """Return a keyed hash of `values` that is valid for `purpose` only."""
    message = "\n".join([purpose, *map(str, values)])
    return hmac.new(settings.secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
