export const components = {
  brandName: 'Tafaddal',
  brandSuffix: 'Partner',
  back: 'Back',
  close: 'Close',
  loading: 'Loading',
  offline: 'Offline',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  clearSearch: 'Clear search',
  labelWithCount: '{{label}}, {{total}}',
};
