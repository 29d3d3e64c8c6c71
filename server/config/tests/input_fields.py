"""Addresses the inputs that openapi.yaml declares by dotted paths such as `body.items.0.qty` and `query.limit`."""

from testing.schema import load_openapi_document


def list_input_fields(operation):
    """Return the schema of every query parameter and JSON value of `operation`, keyed by path."""
    method, route = operation.split()
    definition = load_openapi_document()["paths"][route][method.lower()]
    fields = {
        f"query.{parameter['name']}": parameter["schema"]
        for parameter in definition.get("parameters", [])
        if parameter["in"] == "query"
    }
    if json_body := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        fields.update(_walk_schema(json_body["schema"], "body"))
    return fields


def list_id_fields(operation):
    return [path for path, schema in list_input_fields(operation).items() if schema.get("format") == "uuid"]


def find_value(inputs, path):
    """Return the value at `path`, or None if `inputs` has none."""
    value = inputs
    for key in path.split("."):
        if isinstance(value, list):
            value = {str(index): element for index, element in enumerate(value)}
        if not isinstance(value, dict):
            return None
        value = value.get(key)
    return value


def replace_value(inputs, path, value):
    """Return a copy of `inputs` with `value` at `path`, whose parent must exist."""
    key, _, child_path = path.partition(".")
    subscript = int(key) if isinstance(inputs, list) else key
    result = inputs.copy()
    result[subscript] = replace_value(inputs[subscript], child_path, value) if child_path else value
    return result


def _walk_schema(schema, path):
    if "$ref" in schema:
        schema = load_openapi_document()["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield path, schema
    for variant in schema.get("oneOf", []) + schema.get("allOf", []):
        yield from _walk_schema(variant, path)
    for name, property_schema in schema.get("properties", {}).items():
        yield from _walk_schema(property_schema, f"{path}.{name}")
    if "items" in schema:
        yield from _walk_schema(schema["items"], f"{path}.0")
