import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Clipboard from "expo-clipboard";
import * as Crypto from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { Share } from "react-native";
import appState from "./appState";
import authBrowser from "./authBrowser";
import DatePicker from "./DatePicker";
import links from "./links";
import locale from "./locale";
import network from "./network";
import notifications from "./notifications";
import pickFile from "./pickFile";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

const deviceServices = {
  httpConfig: { baseURL: apiUrl },
  createSocket: (url) => new WebSocket(url),
  network,
  storage: AsyncStorage,
  secureStore: SecureStore,
  appState,
  authBrowser,
  links,
  locale,
  notifications,
  pickFile,
  createUuid: Crypto.randomUUID,
  copyText: Clipboard.setStringAsync,
  shareText: (message) => Share.share({ message }),
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
};

export default deviceServices;
