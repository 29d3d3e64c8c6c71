export const components = {
  brandName: 'تفضّل',
  brandSuffix: 'للشركاء',
  back: 'رجوع',
  close: 'إغلاق',
  loading: 'جارٍ التحميل',
  refreshFailed: 'قد لا تكون هذه القائمة محدّثة',
  offline: 'لا يوجد اتصال بالإنترنت',
  showPassword: 'إظهار كلمة المرور',
  hidePassword: 'إخفاء كلمة المرور',
  clearSearch: 'مسح البحث',
  labelWithCount: '{{label}}، {{total}}',
};
