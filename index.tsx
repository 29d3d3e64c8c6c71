import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/src/device/create-device-services';
import { AppRoot } from '@/src/root/app-root';
import { routeContext } from '@/src/root/route-context';

const services = createDeviceServices();

function App() {
  return <AppRoot services={services} context={routeContext} />;
}

registerRootComponent(App);
