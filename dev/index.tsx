import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '../src/App';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createPreviewServices } from './previewServices';
import { StandInPanel } from './StandInPanel';

// On a phone, a text field has no focus ring and grows with its text, and a switch's thumb is white.
const PHONE_APPEARANCE_CSS = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  div:has(+ input[role='switch']) { background-color: white !important }`;

const servicesPromise = createPreviewServices();

function Preview(): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} TimePicker={BrowserTimePicker} />
      <style>{PHONE_APPEARANCE_CSS}</style>
      <StandInPanel services={services} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
