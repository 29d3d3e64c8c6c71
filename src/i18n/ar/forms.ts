export const forms = {
  discard: {
    title: 'تجاهل التغييرات؟',
    message: 'لم يتم حفظ ما أدخلته.',
    confirm: 'تجاهل',
    cancel: 'متابعة التعديل',
  },
  tooLong: 'النص طويل. الحد الأقصى لعدد الأحرف {{limit}}',
  name: {
    en: 'الاسم بالإنجليزية',
    ar: 'الاسم بالعربية',
    hint: 'يكفي اسم واحد، وسيظهر في اللغتين.',
    required: 'أدخل الاسم بالعربية أو بالإنجليزية',
  },
  phoneInvalid: 'أدخل رقمًا قطريًا من 8 أرقام',
  image: {
    choose: 'اختيار',
    change: 'تغيير',
    uploading: 'جارٍ الرفع',
    actionLabel: '{{action}}: {{label}}',
    remove: 'إزالة',
    denied: { title: 'الوصول إلى الصور متوقف', detail: 'اسمح بالوصول إلى الصور من الإعدادات، ثم أعد المحاولة.' },
    unreadable: { title: 'تعذّر فتح هذه الصورة', detail: 'أعد المحاولة أو اختر صورة أخرى.' },
    uploadFailed: 'لم يتم رفع الصورة',
  },
  branch: {
    area: 'المنطقة',
    areaPlaceholder: 'اكتب اسم المنطقة أو اخترها',
    address: 'العنوان',
    addressPlaceholder: 'رقم المنطقة والشارع والمبنى وأقرب معلم',
  },
};
