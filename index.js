import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import App from "./src/App";
import deviceServices from "./src/services/deviceServices";

SplashScreen.preventAutoHideAsync();

registerRootComponent(() => <App services={deviceServices} />);
