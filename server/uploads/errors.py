from common.errors import ApiError
from common.i18n import Message


class InvalidImageError(ApiError):
    status_code = 400
    code = "invalid_image"
    message = Message(
        en="This file isn't a complete JPEG image. Choose another.",
        ar="هذا الملف ليس صورة JPEG سليمة. اختر صورة أخرى.",
    )


class TooManyPixelsError(ApiError):
    status_code = 400
    code = "too_many_pixels"
    message = Message(
        en="This image is over 25 megapixels. Choose a smaller one.",
        ar="تتجاوز هذه الصورة 25 ميغابكسل. اختر صورة أصغر.",
    )
