import hashlib
import hmac

from tallyjar.settings import ServerSettings


def compute_keyed_hash(settings: ServerSettings, *parts: str) -> bytes:
    """Keyed, because a plain hash of a 6-digit code or an IP address is reversed in seconds."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\n".join(parts).encode(), hashlib.sha256)
