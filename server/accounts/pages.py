"""The pages that mail links to. A GET changes nothing, because mail scanners open links."""

from django.http import HttpRequest, HttpResponse

from accounts.codes import get_code_user
from accounts.errors import InvalidCodeError
from accounts.models import CodePurpose
from accounts.password_reset import reset_password
from accounts.registration import verify_email
from accounts.serializers import PasswordResetSerializer
from common.i18n import Message
from common.pages import PageView, build_deep_link

CONTINUE_IN_APP = Message(en="Continue in the app", ar="المتابعة في التطبيق")


class CodePageView(PageView):
    """A form for the holder of a valid `code` parameter. The form posts back to the same address."""

    invalid_code_advice: Message

    def render_form(self, code: str) -> HttpResponse:
        raise NotImplementedError

    def submit_form(self, code: str) -> HttpResponse:
        raise NotImplementedError

    def get(self, request: HttpRequest) -> HttpResponse:
        try:
            return self.render_form(request.GET.get("code", ""))
        except InvalidCodeError:
            return self._render_invalid_code()

    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            return self.submit_form(request.POST.get("code", ""))
        except InvalidCodeError:
            return self._render_invalid_code()

    def _render_invalid_code(self) -> HttpResponse:
        return self.render_page(
            icon="warning",
            title=Message(en="This link has expired or was used", ar="انتهت صلاحية الرابط أو سبق استخدامه"),
            description=self.invalid_code_advice,
            deep_link=build_deep_link(),
            status=400,
        )


class VerifyEmailPageView(CodePageView):
    invalid_code_advice = Message(
        en="If you've already verified your e-mail, just open the app. Otherwise, sign in there to get a new link.",
        ar="إذا سبق أن أكّدت بريدك فافتح التطبيق مباشرة. وإلا فسجّل الدخول فيه لتحصل على رابط جديد.",
    )

    def render_form(self, code: str) -> HttpResponse:
        return self.render_page(
            "accounts/verify_email.html",
            icon="mail",
            title=Message(en="Verify your e-mail", ar="أكّد بريدك الإلكتروني"),
            description=Message(en="Confirm that this address is yours.", ar="أكّد أن هذا العنوان يخصّك."),
            deep_link=build_deep_link("verify-email", code=code),
            deep_link_label=CONTINUE_IN_APP,
            code=code,
            email=get_code_user(code=code, purpose=CodePurpose.VERIFICATION).email,
            submit_label=Message(en="Verify e-mail", ar="تأكيد البريد الإلكتروني"),
        )

    def submit_form(self, code: str) -> HttpResponse:
        verify_email(code=code)
        return self.render_page(
            icon="success",
            title=Message(en="E-mail verified", ar="تم تأكيد بريدك الإلكتروني"),
            description=Message(
                en="You're all set. Go back to the app to continue.", ar="كل شيء جاهز. عُد إلى التطبيق للمتابعة."
            ),
            deep_link=build_deep_link(),
        )


class ResetPasswordPageView(CodePageView):
    invalid_code_advice = Message(
        en="A reset link works once, for 1 hour. Ask for a new one on the app's sign-in screen.",
        ar="يعمل رابط إعادة التعيين مرة واحدة خلال ساعة. اطلب رابطًا جديدًا من شاشة تسجيل الدخول في التطبيق.",
    )

    def render_form(self, code: str, password_error: Message | None = None) -> HttpResponse:
        return self.render_page(
            "accounts/reset_password.html",
            icon="lock",
            title=Message(en="Choose a new password", ar="اختر كلمة مرور جديدة"),
            description=Message(en="You'll be signed out on every device.", ar="سيُسجَّل خروجك من جميع الأجهزة."),
            deep_link=build_deep_link("reset-password", code=code),
            deep_link_label=CONTINUE_IN_APP,
            status=400 if password_error else 200,
            code=code,
            email=get_code_user(code=code, purpose=CodePurpose.RESET).email,
            password_label=Message(en="New password", ar="كلمة المرور الجديدة"),
            password_hint=Message(en="At least 8 characters.", ar="8 أحرف على الأقل."),
            password_error=password_error,
            submit_label=Message(en="Save password", ar="حفظ كلمة المرور"),
        )

    def submit_form(self, code: str) -> HttpResponse:
        serializer = PasswordResetSerializer(data=self.request.POST)
        if not serializer.is_valid():
            return self.render_form(code, Message(en="Use 8 to 128 characters.", ar="استخدم من 8 إلى 128 حرفًا."))
        reset_password(**serializer.validated_data)
        return self.render_page(
            icon="success",
            title=Message(en="Password changed", ar="تم تغيير كلمة المرور"),
            description=Message(
                en="Sign in to the app with your new password.", ar="سجّل الدخول إلى التطبيق بكلمة مرورك الجديدة."
            ),
            deep_link=build_deep_link(),
        )
