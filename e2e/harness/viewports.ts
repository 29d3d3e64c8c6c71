export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
  smallTablet: { width: 853, height: 600 },
  tablet: { width: 1180, height: 820 },
  largeTablet: { width: 1366, height: 1024 },
};
