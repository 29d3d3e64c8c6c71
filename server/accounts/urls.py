from django.urls import path

from accounts import pages, views

urlpatterns = [
    path("auth/register", views.RegisterView.as_view()),
    path("auth/verify/resend", views.ResendVerificationView.as_view()),
    path("auth/verify/confirm", views.ConfirmVerificationView.as_view()),
    path("auth/forgot", views.ForgotPasswordView.as_view()),
    path("auth/reset", views.ResetPasswordView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("device-tokens", views.DeviceTokenListView.as_view()),
    path("device-tokens/<uuid:id>", views.DeviceTokenView.as_view()),
    path("verify-email", pages.VerifyEmailPageView.as_view()),
    path("reset-password", pages.ResetPasswordPageView.as_view()),
]
