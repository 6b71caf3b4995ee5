"""Seeds the demo brand unless it exists: `python -m seed API_KEY_OUTPUT_PATH`."""

import sys
from pathlib import Path

from parakh.core.database import begin_session
from seed.accounts import is_seeded, seed_accounts
from seed.alerts import seed_alerts
from seed.consumers import seed_consumers
from seed.files import seed_files
from seed.hotspots import seed_hotspots
from seed.offers import seed_offers
from seed.reports import seed_reports

_STEPS = [seed_files, seed_consumers, seed_offers, seed_alerts, seed_hotspots, seed_reports]


def main() -> None:
    with begin_session() as session:
        if is_seeded(session):
            return
        print("Seeding the demo brand")
        demo = seed_accounts(session)
        Path(sys.argv[1]).write_text(demo.api_key)
        for seed_step in _STEPS:
            seed_step(session, demo)


if __name__ == "__main__":
    main()
