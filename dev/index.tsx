import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/src/root/app-root';
import { routeContext } from '@/src/root/route-context';

import { createPreviewServices } from './services/create-preview-services';
import { DirectionWrapper } from './services/layout-direction';

const services = createPreviewServices();

function PreviewApp() {
  return <AppRoot services={services} context={routeContext} wrapper={DirectionWrapper} />;
}

registerRootComponent(PreviewApp);
