from typing import Any
from uuid import UUID

from django.http import HttpRequest, HttpResponse

from accounts.errors import InvalidCredentialsError
from accounts.models import User
from accounts.serializers import LoginSerializer
from accounts.services import check_credentials
from closure.services import close_workspace, delete_account
from common.errors import ApiError
from common.i18n import Message
from common.pages import PageView
from team.selectors import list_managers
from team.services.members import transfer_ownership
from workspaces.mails import get_localized_name
from workspaces.models import Workspace
from workspaces.selectors import find_owned_workspace

# The `successor` value that closes the workspace. Any other value is a manager's membership id.
CLOSE_WORKSPACE = "close"


class DeleteAccountPageView(PageView):
    """Every submission carries the password, so the page needs no session. An owner submits twice."""

    def get(self, request: HttpRequest) -> HttpResponse:
        return self._render_form()

    def post(self, request: HttpRequest) -> HttpResponse:
        owner_context: dict[str, Any] = {}
        try:
            user = self._authenticate()
            if workspace := find_owned_workspace(user):
                owner_context = _build_owner_context(workspace)
                successor = request.POST.get("successor", "")
                if successor not in owner_context["successor_options"]:
                    return self._render_form(status=409, **owner_context)
                _release_workspace(user=user, workspace=workspace, successor=successor)
            delete_account(user=user)
        except ApiError as error:
            return self._render_form(status=error.status_code, error=error.message, **owner_context)
        return self.render_page(
            icon="success",
            title=Message(en="Account deleted", ar="تم حذف الحساب"),
            description=Message(
                en="Your details are erased, and you're signed out on every device.",
                ar="مُسحت بياناتك وسُجّل خروجك من جميع الأجهزة.",
            ),
        )

    def _authenticate(self) -> User:
        serializer = LoginSerializer(data=self.request.POST)
        if not serializer.is_valid():
            raise InvalidCredentialsError
        return check_credentials(**serializer.validated_data)

    def _render_form(self, **context: Any) -> HttpResponse:
        return self.render_page(
            "closure/delete_account.html",
            icon="delete",
            title=Message(en="Delete your account", ar="حذف الحساب"),
            description=Message(
                en="Your name, e-mail address and photo are erased, and you leave every team. Orders that you handled "
                "stay with the restaurant, without your name. This can't be undone.",
                ar="يُمسح اسمك وبريدك الإلكتروني وصورتك، وتغادر جميع فرق العمل. تبقى الطلبات التي عالجتها لدى المطعم "
                "دون اسمك. لا يمكن التراجع عن ذلك.",
            ),
            email=self.request.POST.get("email", ""),
            successor=self.request.POST.get("successor", ""),
            email_label=Message(en="E-mail", ar="البريد الإلكتروني"),
            password_label=Message(en="Password", ar="كلمة المرور"),
            submit_label=Message(en="Delete my account", ar="احذف حسابي"),
            **context,
        )


def _build_owner_context(workspace: Workspace) -> dict[str, Any]:
    transfer_label = Message(en="Transfer to {name} ({email})", ar="نقل الملكية إلى {name} ({email})")
    transfer_options = {
        str(manager.id): transfer_label.format(name=manager.user.display_name, email=manager.user.email)
        for manager in list_managers(workspace.id)
        if manager.user
    }
    return {
        "ownership_note": Message(
            en="You own {restaurant}. Transfer it to one of its managers, or close it. "
            "Closing is permanent and removes the whole team.",
            ar="أنت مالك {restaurant}. انقل ملكيته إلى أحد مديريه أو أغلقه. الإغلاق نهائي ويزيل فريق العمل كله.",
        ).format(restaurant=get_localized_name(workspace)),
        "successor_label": Message(en="What happens to the restaurant?", ar="ماذا تريد أن تفعل بالمطعم؟"),
        "successor_placeholder": Message(en="Choose one", ar="اختر إجراءً"),
        "successor_options": {
            **transfer_options,
            CLOSE_WORKSPACE: Message(en="Close it permanently", ar="إغلاق المطعم نهائيًا"),
        },
        "password_hint": Message(en="Enter it again to confirm.", ar="أدخلها مرة أخرى للتأكيد."),
    }


def _release_workspace(*, user: User, workspace: Workspace, successor: str) -> None:
    if successor == CLOSE_WORKSPACE:
        close_workspace(user=user, workspace_id=workspace.id)
    else:
        transfer_ownership(user=user, workspace_id=workspace.id, membership_id=UUID(successor))
