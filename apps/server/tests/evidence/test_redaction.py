import pytest

from parakh.evidence.redaction import Redactor

redactor = Redactor(["Rohit Sharma", "अनीता शर्मा", "A. K. Ram"])


@pytest.mark.parametrize(
    "identifier",
    [
        "ROHIT  sharma",
        "Sharma",
        "अनीता",
        "A. K. Ram",
        "r.sharma+fake@mail.example.com",
        "9876543210",
        "+91 98765-43210",
        "098765 43210",
        "919876543210",
        "011-2345 6789",
        "00919876543210",
        "98765 - 43210",
        "+91.98765.43210",
        "987.654.3210",
        "९८७६५ ४३२१०",
    ],
)
def test_identifier_is_removed_from_prose(identifier):
    assert redactor.redact_prose(f"Contact {identifier}.") == "Contact [removed]."


@pytest.mark.parametrize(
    "text",
    [
        "A 200 gram pack from Ramnagar",
        "Barcode 8901234567890",
        "₹1,85,000 on 12-01-2027",
        "Bought on 12-01-2027 10:30",
        "Bought on 2027-01-12 10:30",
        "Marked 100.00 120.00",
    ],
)
def test_other_prose_is_kept(text):
    assert redactor.redact_prose(text) == text


def test_shop_keeps_a_surname_but_not_a_reporters_full_name():
    assert redactor.redact_label("Sharma Stores (Rohit Sharma)") == "Sharma Stores ([removed])"
