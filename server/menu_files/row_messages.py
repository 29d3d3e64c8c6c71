from common.i18n import Message

EXTRA_CELLS = Message(
    en="This row has more cells than the header. Put quotation marks around a value that contains “{delimiter}”, "
    "or save the file as XLSX.",
    ar="خلايا هذا الصف أكثر من العناوين. ضع القيمة التي تحتوي على «{delimiter}» بين علامتي اقتباس، "
    "أو احفظ الملف بصيغة XLSX.",
)
UNCALCULATED_FORMULA = Message(
    en="This formula has no saved result. Open the file in Excel and save it again, or type the value.",
    ar="لا توجد نتيجة محفوظة لهذه الصيغة. افتح الملف في Excel واحفظه من جديد، أو اكتب القيمة.",
)
FORMULA_ERROR = Message(
    en="This cell shows the error {value}. Correct its formula, or type the value.",
    ar="تعرض هذه الخلية الخطأ {value}. صحّح صيغتها، أو اكتب القيمة.",
)
WRONG_CELL_FORMAT = Message(
    en="This cell is a date, a time or a percentage. Set its format to Text and type the value again.",
    ar="هذه الخلية تاريخ أو وقت أو نسبة مئوية. غيّر تنسيقها إلى «نص» ثم اكتب القيمة من جديد.",
)
ENCODING_DAMAGE = Message(
    en="The letters of “{value}” were lost when the file was saved. Type them again and save as XLSX or CSV UTF-8.",
    ar="ضاعت حروف «{value}» عند حفظ الملف. اكتبها من جديد واحفظ الملف بصيغة XLSX أو CSV UTF-8.",
)
AMBIGUOUS_NUMBER = Message(
    en="“{value}” could mean {whole} or {fraction}. Write the one that you mean.",
    ar="قد تعني «{value}» {whole} أو {fraction}. اكتب القيمة التي تقصدها.",
)
INVALID_PRICE = Message(
    en="“{value}” isn't a price in riyals. Write one number, such as 25.50.",
    ar="«{value}» ليست سعرًا بالريال. اكتب رقمًا واحدًا، مثل 25.50.",
)
INVALID_DAILY_LIMIT = Message(
    en="“{value}” isn't a whole number. Write one such as 40, or leave the cell empty for no limit.",
    ar="«{value}» ليست عددًا صحيحًا. اكتب عددًا مثل 40، أو اترك الخلية فارغة لإلغاء الحد.",
)
PRICE_REQUIRED = Message(en="Enter a price, such as 25.50.", ar="أدخل السعر، مثل 25.50.")
PRICE_COLUMN_REQUIRED = Message(
    en="This product is new, so it needs a price. Add a price column.",
    ar="هذا منتج جديد ويحتاج إلى سعر. أضف عمودًا للسعر.",
)
CATEGORY_REQUIRED = Message(
    en="Enter the category in English or Arabic. Every row needs one.",
    ar="أدخل الفئة بالعربية أو الإنجليزية. يحتاج كل صف إلى فئة.",
)
AMBIGUOUS_CATEGORY = Message(
    en="More than one category has this name. Rename one in the app, or give both of its names here.",
    ar="توجد أكثر من فئة بهذا الاسم. غيّر اسم إحداها في التطبيق، أو اكتب اسمها باللغتين هنا.",
)
CATEGORY_NAME_CONFLICT = Message(
    en="This category is named “{en}” and “{ar}” on the menu or in an earlier row. Use the same names, or change both.",
    ar="اسم هذه الفئة «{ar}» و«{en}» في القائمة أو في صف سابق. استخدم الاسمين نفسيهما، أو غيّرهما معًا.",
)
AMBIGUOUS_PRODUCT = Message(
    en="This row matches more than one product in its category. Rename one of them in the app.",
    ar="يطابق هذا الصف أكثر من منتج في فئته. غيّر اسم أحد هذه المنتجات في التطبيق.",
)
DUPLICATE_ROW = Message(
    en="Row {row} has the same product. Remove one of the rows, or give each its own names.",
    ar="المنتج نفسه موجود في الصف {row}. احذف أحد الصفين، أو اجعل لكل منهما اسمًا مختلفًا.",
)
