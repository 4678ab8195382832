import NetInfo from "@react-native-community/netinfo";

const createNetwork = (apiUrl) => {
  // By default NetInfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
  });

  return {
    /** Reports whether the phone has a connection: once soon after subscribing, then on changes. */
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
};

export default createNetwork;
