import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/ui';
import { navigationRef } from '@/navigation/navigationRef';
import { AdaptersContext } from '@/services/adapters';
import type { AppStore } from '@/store/createAppStore';

import { createTestStore, type TestStoreOptions } from './testStore';

type RenderOptions = TestStoreOptions & { store?: AppStore };

/** Renders `element` inside the store, the adapters, a navigation container and a toast host. */
export async function renderWithStore(element: ReactElement, options: RenderOptions = {}) {
  const store = options.store ?? createTestStore(options);
  const adapters = store.dispatch((_dispatch, _getState, extra) => extra);

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AdaptersContext value={adapters}>
        <Provider store={store}>
          <NavigationContainer ref={navigationRef}>{children}</NavigationContainer>
          <ToastHost />
        </Provider>
      </AdaptersContext>
    );
  }

  return { store, adapters, ...(await render(element, { wrapper: Wrapper })) };
}
