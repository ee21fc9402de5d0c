"""The OpenAPI description of the request bodies that the routes read themselves."""

from typing import Any

from counterdesk.attachments.schemas import BINARY_SCHEMA
from counterdesk.intake.schemas import IntakeRequest


def inline_references(node: Any, definitions: dict[str, Any]) -> Any:
    """Replace each $ref, since a schema's own $defs cannot be addressed from an OpenAPI file."""
    if isinstance(node, list):
        return [inline_references(item, definitions) for item in node]
    if not isinstance(node, dict):
        return node
    definition = definitions[node["$ref"]] if "$ref" in node else {}
    return {
        key: inline_references(value, definitions)
        for key, value in (definition | node).items()
        if key not in ("$ref", "$defs")
    }


def build_request_schema() -> Any:
    schema = IntakeRequest.model_json_schema(ref_template="{model}")
    return inline_references(schema, schema["$defs"])


MULTIPART_SCHEMA = {
    "type": "object",
    "properties": {
        "payload": {"type": "string", "description": "The JSON request"},
        "files": {"type": "array", "items": BINARY_SCHEMA},
    },
    "required": ["payload"],
}
INTAKE_REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {"schema": build_request_schema()},
        "multipart/form-data": {"schema": MULTIPART_SCHEMA},
    },
}
MAIL_REQUEST_BODY = {"required": True, "content": {"message/rfc822": {"schema": BINARY_SCHEMA}}}
