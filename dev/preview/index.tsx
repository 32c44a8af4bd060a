import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@app/App';

import { createPreviewServices } from './createPreviewServices';
import { PreviewShell } from './shell/PreviewShell';

createPreviewServices().then(services => {
  registerRootComponent(() => (
    <PreviewShell>
      <App services={services} />
    </PreviewShell>
  ));
});
