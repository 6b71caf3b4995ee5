"""A bounded mixed load whose clients retry, as the app and the consumer service do."""

import random
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from threading import Event

import httpx2

from harness.processes import wait_until
from tests.factories.alerts import build_photo, build_report_body
from tests.factories.workbooks import build_rows, build_xlsx

ROWS_PER_FILE = 2000
MAX_REQUESTS_PER_CLIENT = 600
READ_PATHS = ["/dashboard", "/alerts", "/files", "/offers", "/consumers"]


class MixedLoad:
    def __init__(self, base_urls, headers):
        self.report_ids = []
        self.file_ids = []
        self.failure_statuses = set()
        self._base_urls = base_urls
        self._client = httpx2.Client(headers=headers, timeout=15)
        self._stop_event = Event()
        self._pool = ThreadPoolExecutor(4)

    def __enter__(self):
        operations = [self._post_report, self._post_report, self._upload_file, self._read_screen]
        self._futures = [self._pool.submit(self._repeat_operation, item) for item in operations]
        return self

    def __exit__(self, *_):
        self._stop_event.set()
        with closing(self._client), self._pool:
            for future in self._futures:
                future.result()

    def wait_for_uploads(self, count):
        expected_count = len(self.file_ids) + count
        wait_until(lambda: len(self.file_ids) >= expected_count)

    def _repeat_operation(self, operation):
        for index in range(MAX_REQUESTS_PER_CLIENT):
            operation(index)
            if self._stop_event.wait(0.2):
                return

    def _post_report(self, _):
        body = build_report_body(photo=build_photo())
        response = self._send_until_answered("POST", "/consumer-api/reports", json=body)
        self.report_ids.append(response.raise_for_status().json()["id"])

    def _upload_file(self, index):
        content = build_xlsx(build_rows(range(index * ROWS_PER_FILE, (index + 1) * ROWS_PER_FILE)))
        response = self._send_until_answered("POST", "/files", files={"file": ("a.xlsx", content)})
        # A 409 means that an earlier attempt was stored, although its answer was lost.
        self.file_ids.append(response.json()["existingId" if response.status_code == 409 else "id"])
        self._stop_event.wait(0.5)

    def _read_screen(self, index):
        self._send_until_answered("GET", READ_PATHS[index % len(READ_PATHS)]).raise_for_status()

    def _send_until_answered(self, method, path, **options):
        def send_request():
            url = random.choice(self._base_urls) + path
            try:
                response = self._client.request(method, url, **options)
            except httpx2.TransportError:
                return None
            if response.is_server_error:
                self.failure_statuses.add(response.status_code)
                return None
            return response

        return wait_until(send_request, interval=0.2)
