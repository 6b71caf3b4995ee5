from datetime import timedelta

from parakh.core.clock import get_current_time


def format_instant(**offset):
    """Return the ISO instant that is `offset` (arguments of timedelta) from now."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def build_offer_body(**overrides):
    return {
        "title": "Sankranti hair care week",
        "description": "Save on every hair oil and shampoo.",
        "discountText": "20% off",
        "startsAt": format_instant(days=-1),
        "endsAt": format_instant(days=7),
    } | overrides


def list_titles(response):
    return [offer["title"] for offer in response.json()["items"]]
