"""`python -m dev.export_openapi`: writes openapi.json."""

import json
from pathlib import Path

from leavebook.main import create_routed_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_routed_app().openapi(), indent=2) + "\n")
