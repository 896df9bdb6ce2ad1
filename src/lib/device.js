import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** The phone's modules, or their stand-ins: whichever the entry point handed to the app. */
export const useDevice = () => useContext(DeviceContext);
