from io import BytesIO

from pypdf import PdfReader

from parakh.core.pdf import create_data_url, render_pdf
from tests.factories.alerts import build_photo


def count_embedded_images(url):
    return len(PdfReader(BytesIO(render_pdf(f'<img src="{url}">'))).pages[0].images)


def test_image_in_a_data_url_is_embedded():
    assert count_embedded_images(create_data_url(build_photo(), media_type="image/jpeg")) == 1


def test_local_file_is_not_loaded(tmp_path):
    path = tmp_path / "photo.jpg"
    path.write_bytes(build_photo())

    assert count_embedded_images(path.as_uri()) == 0
