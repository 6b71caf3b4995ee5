"""The risk level of a zone, from its number of counterfeit reports in a period."""

from enum import StrEnum

MEDIUM_RISK_MIN_COUNT = 5
HIGH_RISK_MIN_COUNT = 20


class RiskLevel(StrEnum):
    NONE = "none"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


def get_risk_level(report_count: int) -> RiskLevel:
    if report_count >= HIGH_RISK_MIN_COUNT:
        return RiskLevel.HIGH
    if report_count >= MEDIUM_RISK_MIN_COUNT:
        return RiskLevel.MEDIUM
    if report_count > 0:
        return RiskLevel.LOW
    return RiskLevel.NONE
