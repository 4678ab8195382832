import { createContext, useContext } from "react";

/** Provides the phone's capabilities, as assembled in deviceServices.js. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
