_WESTERN_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫", "01234567890123456789.")


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic and Persian digits and the Arabic decimal separator with their ASCII forms."""
    return text.translate(_WESTERN_DIGITS)
