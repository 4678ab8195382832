import Ionicons from "@expo/vector-icons/Ionicons";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ApiClientContext } from "./api";
import { ErrorState, ToastHost } from "./components";
import RootNavigator from "./navigators/RootNavigator";
import createRuntime from "./redux/createRuntime";
import { ServicesContext } from "./services/ServicesContext";
import { FONT_FILES, ThemeProvider } from "./theme";

const STORAGE_ERROR = { code: "storage" };

const App = ({ services }) => {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [runtime, setRuntime] = useState(null);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const isReady = (areFontsLoaded || fontError) && (runtime || hasStartFailed);

  const startApp = useCallback(() => {
    createRuntime(services).then(setRuntime, () => setHasStartFailed(true));
  }, [services]);

  useEffect(startApp, [startApp]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        {runtime ? (
          <AppProviders services={services} runtime={runtime} />
        ) : (
          <ErrorState error={STORAGE_ERROR} onRetry={startApp} />
        )}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};

const AppProviders = ({ services, runtime }) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <ServicesContext value={services}>
      <ApiClientContext value={runtime.apiClient}>
        <Provider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <BottomSheetModalProvider>
              <RootNavigator />
            </BottomSheetModalProvider>
            <ToastHost />
          </QueryClientProvider>
        </Provider>
      </ApiClientContext>
    </ServicesContext>
  </SafeAreaProvider>
);

export default App;
