import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createBrowserServices } from './preview/browserServices';
import { emulatePhoneInput } from './preview/phoneInput';
import { applyScenario } from './preview/scenarios';
import { emulateTextScale } from './preview/textScale';

const parameters = new URLSearchParams(location.search);
const scenarioName = parameters.get('scenario');
const fontScale = parameters.get('fontScale');

const browserServices = createBrowserServices();
const services =
  scenarioName === null ? browserServices : applyScenario(scenarioName, browserServices);

emulatePhoneInput();
if (fontScale !== null) emulateTextScale(Number(fontScale));
registerRootComponent(() => <App services={services} />);
