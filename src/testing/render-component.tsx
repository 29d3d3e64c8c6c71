import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/src/i18n/i18n';
import type { Language } from '@/src/lib/language';
import { ServicesContext } from '@/src/services/services-context';

import { createFakeDevice } from './fake-services';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders a component that needs neither routes nor server data. */
export function renderComponent(element: ReactElement, { language = 'en' }: { language?: Language } = {}) {
  void i18n.changeLanguage(language);
  const { services } = createFakeDevice({ isRtl: language === 'ar' });

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{children}</SafeAreaProvider>
      </ServicesContext>
    );
  }

  return render(element, { wrapper: Providers });
}
