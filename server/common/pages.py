"""The server's own web pages, which work without the app and without JavaScript."""

from pathlib import Path
from typing import Any, Literal
from urllib.parse import urlencode

from django.conf import settings
from django.http import FileResponse, Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render
from django.utils import translation
from django.views import View
from django.views.decorators.http import require_safe

from common.i18n import PRODUCT_NAME, Message

APP_SCHEME = "tafaddal-partner"
ASSET_PATHS = {path.name: path for path in (Path(__file__).parent / "assets").iterdir()}
OPEN_APP = Message(en="Open the app", ar="افتح التطبيق")
PAGE_HEADERS = {
    # A page's address or form can hold a mail code.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; frame-ancestors 'none'",
}

PageIcon = Literal["mail", "lock", "team", "delete", "success", "warning"]


def build_deep_link(path: str = "", **parameters: str) -> str:
    return f"{APP_SCHEME}://{path}" + (f"?{urlencode(parameters)}" if parameters else "")


class PageView(View):
    """A public page in the language of the `lang` parameter, or else of Accept-Language.

    Pages set no cookie, so a forged request carries no authority and forms need no CSRF token.
    """

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if request.GET.get("lang") in dict(settings.LANGUAGES):
            translation.activate(request.GET["lang"])
        response = super().dispatch(request, *args, **kwargs)
        for name, value in PAGE_HEADERS.items():
            response[name] = value
        return response

    def render_page(
        self,
        template_name: str = "common/page.html",
        *,
        icon: PageIcon,
        title: Message,
        description: Message,
        deep_link: str | None = None,
        deep_link_label: Message = OPEN_APP,
        status: int = 200,
        **context: Any,
    ) -> HttpResponse:
        """`template_name` extends `common/page.html` and fills its `content` block from `context`."""
        layout_context = {
            "product_name": PRODUCT_NAME,
            "icon": icon,
            "title": title,
            "description": description,
            "deep_link": deep_link,
            "deep_link_label": deep_link_label,
        }
        return render(self.request, template_name, layout_context | context, status=status)


@require_safe
def serve_asset(request: HttpRequest, name: str) -> FileResponse:
    if name not in ASSET_PATHS:
        raise Http404
    return FileResponse(ASSET_PATHS[name].open("rb"), headers={"Cache-Control": "public, max-age=3600"})
