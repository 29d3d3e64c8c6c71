from django.urls import include, path

from common import exception_handler

urlpatterns = [
    path("", include("orders.urls")),
    path("", include("marketplace.urls")),
    # Before the packages whose routes it extends with DELETE.
    path("", include("closure.urls")),
    path("", include("menu.urls")),
    path("", include("menu_files.urls")),
    path("", include("reports.urls")),
    path("", include("team.urls")),
    path("", include("activity.urls")),
    path("", include("workspaces.urls")),
    path("", include("accounts.urls")),
    path("", include("uploads.urls")),
    path("", include("common.urls")),
]

handler400 = exception_handler.handle_bad_request
handler404 = exception_handler.handle_not_found
handler500 = exception_handler.handle_server_error
