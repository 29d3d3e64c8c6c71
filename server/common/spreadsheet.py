# The first characters with which a spreadsheet program reads a CSV cell as a formula (OWASP, "CSV Injection").
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def escape_formula(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet program would otherwise evaluate it as a formula."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
