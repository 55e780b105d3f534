import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Makes the store in which a stand-in keeps its side of things. */
export type Keep = <State>(name: string, initial: State) => StoreApi<State>;

export const inMemory: Keep = (_name, initial) => createStore(() => initial);

/** Outlives a reload, as the real service outlives the app. */
export const inBrowser: Keep = <State>(name: string, initial: State) =>
  createStore<State>()(persist(() => initial, { name: `dev/${name}` }));
