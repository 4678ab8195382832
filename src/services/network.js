import NetInfo from "@react-native-community/netinfo";

// The app reads only `isConnected`, so NetInfo's periodic probe of a Google host is turned off.
NetInfo.configure({ reachabilityShouldRun: () => false });

const network = {
  /** Reports whether the phone has a connection: once soon after subscribing, then on changes. */
  subscribe: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};

export default network;
