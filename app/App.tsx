import type { ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { AppFrame, DatabaseErrorScreen, useStartup } from './features/startup';
import { useSettings } from './hooks/useSettings';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';

function MainContent(): ReactElement {
  const settings = useSettings();
  return (
    <AppFrame appearance={settings}>
      <RootNavigator />
    </AppFrame>
  );
}

type Props = { services: AppServices };

export function App({ services }: Props): ReactElement {
  const { result, retryStartup } = useStartup(services);
  return (
    <ServicesContext value={services}>
      {result?.status === 'ready' && (
        <StoreProvider store={result.store}>
          <MainContent />
        </StoreProvider>
      )}
      {result?.status === 'failed' && (
        <AppFrame appearance={result.cachedAppearance}>
          <DatabaseErrorScreen
            errorCode={result.errorCode}
            onRetry={retryStartup}
          />
        </AppFrame>
      )}
    </ServicesContext>
  );
}
