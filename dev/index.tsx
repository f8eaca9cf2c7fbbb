import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '../src/App';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createPreviewServices } from './previewServices';
import { StandInPanel } from './StandInPanel';

const servicesPromise = createPreviewServices();

function Preview(): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} TimePicker={BrowserTimePicker} />
      <StandInPanel services={services} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
