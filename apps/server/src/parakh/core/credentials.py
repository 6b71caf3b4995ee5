"""Random credentials, of which only a hash is stored."""

import hashlib
import secrets


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> str:
    # A 256-bit random value needs neither a salt nor a slow hash.
    return hashlib.sha256(secret.encode()).hexdigest()
