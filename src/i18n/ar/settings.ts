export const settings = {
  language: 'اللغة',
  languageHint: 'يُعاد تشغيل التطبيق لتغيير اتجاه العرض.',
  signOut: 'تسجيل الخروج',
  signOutTitle: 'هل تريد تسجيل الخروج؟',
  signOutMessage: 'لن يستقبل هذا الجهاز أي طلبات حتى يتم تسجيل الدخول مرة أخرى.',
  version: 'تفضّل للشركاء {{version}}',
};
