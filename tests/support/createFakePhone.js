import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { TextInput } from "react-native";

const createSignal = (value) => {
  const listeners = new Set();
  return {
    getValue: () => value,
    emit(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      if (value !== undefined) listener(value);
      return () => listeners.delete(listener);
    },
  };
};

const FakeDatePicker = ({ onChange, onClose }) => {
  const handleChange = (date) => {
    onClose();
    onChange(date);
  };
  return <TextInput aria-label="Date picker" onChangeText={handleChange} />;
};

/** Returns the `services` of a phone that talks to `api`, and the signals that drive them. */
const createFakePhone = (api) => {
  const secrets = new Map();
  const sockets = [];
  const connection = createSignal(true);
  const foreground = createSignal(true);
  const incomingLink = createSignal();
  const notificationTap = createSignal();

  const services = {
    httpConfig: { baseURL: "https://api.example", adapter: api.adapter },
    createSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
    network: connection,
    storage: { ...AsyncStorage },
    secureStore: {
      getItemAsync: async (key) => secrets.get(key) ?? null,
      setItemAsync: async (key, value) => secrets.set(key, value),
      deleteItemAsync: async (key) => secrets.delete(key),
    },
    appState: { isForeground: foreground.getValue, subscribe: foreground.subscribe },
    authBrowser: {
      redirectUri: "leavebook://auth",
      createPkcePair: async () => ({ codeVerifier: "v".repeat(43), codeChallenge: "c".repeat(43) }),
      openConsentPage: jest.fn(),
    },
    links: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(),
      subscribe: incomingLink.subscribe,
    },
    locale: { getLanguageTags: () => ["en-GB"], getTimeZone: () => "Europe/London" },
    notifications: {
      getPermission: jest.fn(async () => "granted"),
      requestPermission: jest.fn(),
      show: jest.fn(),
      dismissAll: jest.fn(),
      subscribeToTaps: notificationTap.subscribe,
    },
    pickFile: jest.fn(),
    createUuid: randomUUID,
    copyText: jest.fn(),
    shareText: jest.fn(),
    DatePicker: FakeDatePicker,
    SheetTextInput: TextInput,
  };

  return { services, secrets, sockets, connection, foreground, incomingLink, notificationTap };
};

export default createFakePhone;
