import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createBrowserServices } from './preview/browserServices';
import { emulatePhoneKeys } from './preview/phoneKeys';
import { applyScenario } from './preview/scenarios';

const scenarioName = new URLSearchParams(location.search).get('scenario');
const browserServices = createBrowserServices();
const services =
  scenarioName === null ? browserServices : applyScenario(scenarioName, browserServices);

emulatePhoneKeys();
registerRootComponent(() => <App services={services} />);
