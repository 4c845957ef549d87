import { registerRootComponent } from 'expo';
import { lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

import { prepareBrowser } from './browser/prepareBrowser';

const App = lazy(async () => {
  const [{ createDevApp }] = await Promise.all([
    import('./createDevApp'),
    Platform.OS === 'web' && prepareBrowser(),
  ]);
  return { default: createDevApp() };
});

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
