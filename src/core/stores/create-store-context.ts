import { createContext, type Provider, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

interface StoreContext<State> {
  readonly Provider: Provider<StoreApi<State> | null>;
  /** The store itself, for event handlers. It causes no render. */
  readonly useApi: () => StoreApi<State>;
  /** Renders again when the selected value changes. */
  readonly useSelector: <Selected>(
    selector: (state: State) => Selected
  ) => Selected;
}

export function createStoreContext<State>(
  storeName: string
): StoreContext<State> {
  const Context = createContext<StoreApi<State> | null>(null);

  function useApi(): StoreApi<State> {
    const store = useContext(Context);
    if (!store)
      throw new Error(`No provider for the ${storeName} store is mounted`);
    return store;
  }

  function useSelector<Selected>(
    selector: (state: State) => Selected
  ): Selected {
    return useStore(useApi(), selector);
  }

  return { Provider: Context.Provider, useApi, useSelector };
}
