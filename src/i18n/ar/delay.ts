export const delay = {
  action: 'سيتأخر الطلب',
  currentTime: 'الموعد المتوقع',
  newTime: 'الموعد الجديد',
  consequence: 'يصل الموعد الجديد إلى المنصة. يبقى وقت الاستلام الذي حجزه العميل {{time}}.',
  confirm: 'إضافة {{duration}}',
  saved: 'الموعد الجديد للطلب {{code}}: {{time}}',
};
