"""Renders documents that extend core/templates/document.html."""

from base64 import b64encode

PDF_MEDIA_TYPE = "application/pdf"


def render_pdf(html: str) -> bytes:
    """Lay out `html`. Only data URLs are loaded, so a document reads no file and no host."""
    # Imported on first use, because it adds about 30 MiB to every API and worker process.
    from weasyprint import HTML, URLFetcher

    document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"}))
    content: bytes = document.write_pdf()
    return content


def create_data_url(content: bytes, *, media_type: str) -> str:
    return f"data:{media_type};base64,{b64encode(content).decode()}"
