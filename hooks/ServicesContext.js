import { createContext } from 'react';

/** Holds the result of `createStores(platform)`. */
export const ServicesContext = createContext(null);
