import { createContext, useContext } from "react";

export const ApiClientContext = createContext(null);

export const useApiClient = () => useContext(ApiClientContext);
