export const auth = {
  switchLanguage: 'تغيير اللغة إلى {{language}}',
  welcome: {
    title: 'كل طلبات الاستلام بين يديك',
    detail: 'استقبل الطلبات لحظة وصولها، وتابع عمل المطبخ، وسلّم كل طلب لصاحبه.',
    liveOrders: 'طلبات مباشرة لكل الفروع',
    verifiedPickup: 'تأكيد الاستلام برمز QR أو رمز الاستلام',
  },
  signIn: 'تسجيل الدخول',
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  emailInvalid: 'أدخل بريدًا إلكترونيًا صحيحًا',
  passwordRequired: 'أدخل كلمة المرور',
  sessionExpired: { title: 'تم تسجيل خروجك', detail: 'انتهت جلستك. سجّل الدخول مرة أخرى للمتابعة.' },
  noWorkspace: {
    title: 'لا يوجد مطعم بعد',
    detail: 'هذا الحساب غير مرتبط بأي مطعم. اطلب من المالك إضافتك.',
  },
};
