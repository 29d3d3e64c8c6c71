from functools import cache

import yaml
from django.conf import settings
from jsonschema import Draft202012Validator


@cache
def load_openapi_document():
    """Load the committed document, with undeclared properties forbidden so that a leaked field fails validation."""
    document = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
    for schema in document["components"]["schemas"].values():
        if "properties" in schema:
            schema["additionalProperties"] = False
    return document


def assert_matches_schema(data, schema):
    root_schema = {**schema, "components": load_openapi_document()["components"]}
    Draft202012Validator(root_schema, format_checker=Draft202012Validator.FORMAT_CHECKER).validate(data)


def assert_matches_component(data, component_name):
    assert_matches_schema(data, {"$ref": f"#/components/schemas/{component_name}"})


def assert_matches_operation(response, *, method, route):
    responses = load_openapi_document()["paths"][route][method.lower()]["responses"]
    declared = responses["4XX" if 400 <= response.status_code < 500 else str(response.status_code)]
    if "application/json" in declared.get("content", {}):
        assert_matches_schema(response.json(), declared["content"]["application/json"]["schema"])
    elif "content" in declared:
        assert response["Content-Type"].partition(";")[0] in declared["content"]
    else:
        assert response.content == b""
