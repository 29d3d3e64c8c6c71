export const alarm = {
  ringing: 'التنبيه يرنّ',
  muted: 'تم الكتم لمدة دقيقة',
  mutedOffline: 'تم الكتم حتى يعود الاتصال',
  disabled: 'الصوت متوقف على هذا الجهاز',
  mute: 'كتم',
  muteForMinute: 'كتم لمدة دقيقة',
  unmute: 'إلغاء الكتم',
  enable: 'تشغيل',
  announcement: 'طلب جديد {{code}} من {{name}}',
  awaitingAnswer: 'بانتظار ردّك',
  openOrder: '{{orders}}. فتح {{code}}',
  test: { title: 'تجربة الصوت', detail: 'يعمل بمستوى صوت الوسائط، حتى في الوضع الصامت' },
};
