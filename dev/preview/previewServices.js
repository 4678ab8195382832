// Stand-ins for the parts of a phone that a browser lacks. The rest are the device's own services.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import { TextInput } from "react-native";
import { showToast } from "../../src/components";
import deviceServices from "../../src/services/deviceServices";
import BrowserDatePicker from "./BrowserDatePicker";
import browserNotifications from "./browserNotifications";

const network = {
  subscribe(onChange) {
    const controller = new AbortController();
    const reportState = () => onChange(navigator.onLine);
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const secureStore = {
  getItemAsync: AsyncStorage.getItem,
  setItemAsync: AsyncStorage.setItem,
  deleteItemAsync: AsyncStorage.removeItem,
};

const pickFile = async () => {
  const file = (await getDocumentAsync()).assets?.[0].file;
  return file && { name: file.name, size: file.size, formPart: file };
};

const shareText = async (message) => {
  await deviceServices.copyText(message);
  showToast("Copied. A phone opens its share sheet here.");
};

const previewServices = {
  ...deviceServices,
  network,
  secureStore,
  pickFile,
  shareText,
  authBrowser: { ...deviceServices.authBrowser, redirectUri: `${window.location.origin}/` },
  links: { ...deviceServices.links, openUrl: async (url) => window.open(url) },
  notifications: browserNotifications,
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
};

export default previewServices;
