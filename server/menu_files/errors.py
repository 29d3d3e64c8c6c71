"""Failures of a whole file. The problems of single rows are in `row_messages`."""

from common.errors import ApiError
from common.i18n import Message
from menu_files.limits import MAX_ROW_COUNT


class MenuFileError(ApiError):
    status_code = 400

    def __init__(self, **values: str) -> None:
        """`values` fill the placeholders of `message`."""
        super().__init__()
        self.message = self.message.format(**values)


class FileTooLargeError(MenuFileError):
    status_code = 413
    code = "body_too_large"
    message = Message(
        en="This file is over 2 MB. Remove its pictures and other sheets, or split it in two.",
        ar="يتجاوز حجم هذا الملف 2 ميغابايت. احذف الصور والأوراق الأخرى منه، أو قسّمه إلى ملفين.",
    )


class TooManyRowsError(MenuFileError):
    code = "too_many_rows"
    message = Message(
        en=f"This file has more than {MAX_ROW_COUNT:,} products, the most that a menu can have. Remove some rows.",
        ar=f"يزيد عدد المنتجات في هذا الملف على {MAX_ROW_COUNT:,}، وهو الحد الأقصى للقائمة. احذف بعض الصفوف.",
    )


class WorkbookTooLargeError(MenuFileError):
    code = "workbook_too_large"
    message = Message(
        en="This workbook holds far more than a menu. Copy the menu's rows into a new workbook and import that.",
        ar="يحتوي هذا المصنف على بيانات أكثر بكثير من قائمة. انسخ صفوف القائمة إلى مصنف جديد ثم استورده.",
    )


class UnreadableWorkbookError(MenuFileError):
    code = "unreadable_workbook"
    message = Message(
        en="This file is damaged or isn't an Excel workbook. Open it and save it again as XLSX or CSV UTF-8.",
        ar="هذا الملف تالف أو ليس مصنف Excel. افتحه ثم احفظه من جديد بصيغة XLSX أو CSV UTF-8.",
    )


class UnsupportedFormatError(MenuFileError):
    code = "unsupported_format"
    message = Message(
        en="This is an old Excel file (XLS) or it has a password. Save it as XLSX without a password.",
        ar="هذا ملف Excel قديم (XLS) أو محمي بكلمة مرور. احفظه بصيغة XLSX دون كلمة مرور.",
    )


class UnreadableEncodingError(MenuFileError):
    code = "unreadable_encoding"
    message = Message(
        en="This file isn't UTF-8 text, so its letters can't be read reliably. Save it as XLSX or CSV UTF-8.",
        ar="ترميز هذا الملف ليس UTF-8، لذا تتعذّر قراءة حروفه بدقة. احفظه بصيغة XLSX أو CSV UTF-8.",
    )


class MalformedCsvError(MenuFileError):
    code = "malformed_csv"
    message = Message(
        en="Row {row} has a misplaced or unclosed quotation mark. Correct it, or save the file as XLSX.",
        ar="في الصف {row} علامة اقتباس غير مغلقة أو في غير موضعها. صحّحها، أو احفظ الملف بصيغة XLSX.",
    )


class HeaderNotFoundError(MenuFileError):
    code = "header_not_found"
    message = Message(
        en="This file has no header row with a category column and a name column, such as category_en and name_en. "
        "Add the headers, or start from the template.",
        ar="لا يحتوي هذا الملف على صف عناوين فيه عمود للفئة وعمود للاسم، مثل category_ar و name_ar. "
        "أضف العناوين، أو ابدأ من القالب.",
    )


class DuplicateColumnError(MenuFileError):
    code = "duplicate_column"
    message = Message(
        en="The columns “{first}” and “{second}” both stand for {column}. Remove or rename one of them.",
        ar="العمودان «{first}» و«{second}» يدلّان كلاهما على {column}. احذف أحدهما أو غيّر عنوانه.",
    )


class MultipleSheetsError(MenuFileError):
    code = "multiple_sheets"
    message = Message(
        en="The sheets “{first}” and “{second}” both list products. Keep the whole menu on one sheet.",
        ar="تحتوي الورقتان «{first}» و«{second}» على منتجات. ضع القائمة كلها في ورقة واحدة.",
    )


class ImportHasErrorsError(MenuFileError):
    code = "import_has_errors"
    message = Message(
        en="Nothing was imported, because some rows have errors. Correct them and try again.",
        ar="لم يُستورد شيء لوجود أخطاء في بعض الصفوف. صحّحها ثم حاول مرة أخرى.",
    )
