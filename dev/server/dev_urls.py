from django.urls import include, path

from config import urls

urlpatterns = [*urls.urlpatterns, path("", include("simulator.urls"))]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
