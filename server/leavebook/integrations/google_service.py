from typing import Any

import httpx
import orjson
from googleapiclient.discovery import build_from_document
from googleapiclient.discovery_cache import get_static_doc
from googleapiclient.model import RawModel


def build_service(api_name: str, version: str, api_url: str, http_client: httpx.Client) -> Any:
    """Build Google's client from its bundled discovery document.

    Each call brings its own token, and returns the JSON of the reply undecoded.
    """
    document = orjson.loads(get_static_doc(api_name, version))
    # The client uses the schemas only for its docstrings, which take 80 MB in every process.
    document["schemas"] = {
        name: {**schema, "properties": _keep_page_token(schema)}
        for name, schema in document["schemas"].items()
    }
    return build_from_document(
        document, http=http_client, model=RawModel(), client_options={"api_endpoint": api_url}
    )


def _keep_page_token(schema: dict[str, Any]) -> dict[str, Any]:
    """The client adds a `list_next` method where a reply has this property."""
    return {
        name: value
        for name, value in schema.get("properties", {}).items()
        if name == "nextPageToken"
    }
