from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx2

from faults.load import READ_PATHS
from harness.stack import get_base_url
from tests.factories.alerts import build_report_body

CLIENT_COUNT = 200


def test_two_hundred_concurrent_clients_all_succeed_on_one_process(apis, headers):
    barrier = Barrier(CLIENT_COUNT)
    limits = httpx2.Limits(max_connections=CLIENT_COUNT, max_keepalive_connections=0)
    client = httpx2.Client(
        base_url=get_base_url(apis[0]), headers=headers, limits=limits, timeout=60
    )

    def run_client(_):
        barrier.wait()
        responses = [client.post("/consumer-api/reports", json=build_report_body())]
        responses += [client.get(path) for path in READ_PATHS]
        return {response.status_code for response in responses}

    with client, ThreadPoolExecutor(CLIENT_COUNT) as pool:
        statuses = set().union(*pool.map(run_client, range(CLIENT_COUNT)))

    assert statuses == {200, 201}
