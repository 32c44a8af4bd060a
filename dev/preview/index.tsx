import '@expo/metro-runtime';

import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';

import { App } from '@app/App';

import { createPreviewServices } from './createPreviewServices';
import { PreviewShell } from './shell/PreviewShell';

Promise.all([
  createPreviewServices(),
  // The native projects link this font, so the app does not load it.
  loadFonts({ MaterialDesignIcons: iconFont }),
]).then(([services]) => {
  registerRootComponent(() => (
    <PreviewShell>
      <App services={services} />
    </PreviewShell>
  ));
});
