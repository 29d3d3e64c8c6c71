from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import LocalizedTextSerializer, MoneyField, Serializer
from menu_files.columns import Column
from menu_files.writer import FileFormat


class MenuFileQuerySerializer(Serializer):
    format = serializers.ChoiceField([file_format.value for file_format in FileFormat], default=FileFormat.CSV.value)


class MenuImportQuerySerializer(Serializer):
    dryRun = serializers.BooleanField(source="dry_run", default=True, help_text="True previews and writes nothing.")


class MenuUploadSerializer(Serializer):
    file = serializers.FileField(allow_empty_file=True, help_text="XLSX, or CSV in UTF-8.")


# The rest only describe the output of menu_files.payloads for OpenAPI.
@extend_schema_field({"type": "string", "enum": [column.value for column in Column]}, component_name="MenuColumn")
class ColumnField(serializers.CharField):
    pass


class ImportedProductSerializer(Serializer):
    row = serializers.IntegerField()
    name = LocalizedTextSerializer()
    category = LocalizedTextSerializer()
    priceQar = MoneyField()


class ImportChangeSerializer(Serializer):
    """Null is an empty text or no daily limit."""

    column = ColumnField()
    oldValue = serializers.CharField(allow_null=True)
    newValue = serializers.CharField(allow_null=True)


class ChangedProductSerializer(Serializer):
    row = serializers.IntegerField()
    productId = serializers.UUIDField()
    name = LocalizedTextSerializer(help_text="The name before the import.")
    changes = ImportChangeSerializer(many=True)


class ImportRowErrorSerializer(Serializer):
    row = serializers.IntegerField()
    column = ColumnField(allow_null=True)
    message = serializers.CharField()


class MenuImportSerializer(Serializer):
    """Each `row` is the number that a spreadsheet program shows."""

    applied = serializers.BooleanField()
    columns = serializers.ListField(child=ColumnField(), help_text="The columns found. The others stay as they are.")
    newCategories = LocalizedTextSerializer(many=True)
    newProducts = ImportedProductSerializer(many=True)
    changedProducts = ChangedProductSerializer(many=True)
    unchangedCount = serializers.IntegerField()
    errors = ImportRowErrorSerializer(many=True)  # type: ignore[assignment]
