"""Requests that carry a file."""

MULTIPART_OVERHEAD_BYTES = 64 * 1024
"""What a route's `max_body_size` allows beyond its file, for boundaries and other fields."""
