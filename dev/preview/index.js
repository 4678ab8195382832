import { registerRootComponent } from "expo";
import * as WebBrowser from "expo-web-browser";
import App from "../../src/App";
import previewServices from "./previewServices";
import "./preview.css";

// In the sign-in popup, this hands the result to the window that opened it.
const isSignInPopup = WebBrowser.maybeCompleteAuthSession().type === "success";

if (!isSignInPopup) registerRootComponent(() => <App services={previewServices} />);
