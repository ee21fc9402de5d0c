"""Writes openapi.json, from which the app's API types are generated, to the working directory."""

import json
from pathlib import Path

from counterdesk.app import create_routed_app

if __name__ == "__main__":
    document = json.dumps(create_routed_app().openapi(), indent=2)
    Path("openapi.json").write_text(document + "\n", encoding="utf-8")
