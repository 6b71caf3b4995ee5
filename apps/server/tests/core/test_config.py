import pytest

from parakh.core.config import ConfigurationError, get_settings

read_settings = get_settings.__wrapped__


def test_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("SMTP_URL")

    with pytest.raises(ConfigurationError, match="SMTP_URL: Field required"):
        read_settings()


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(ConfigurationError, match="JWT_SECRET") as raised:
        read_settings()

    assert "hunter2" not in str(raised.value)


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com, https://b.example.com")

    assert read_settings().cors_origins == ["https://a.example.com", "https://b.example.com"]
