import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../../../services/ServicesContext";
import { clockTicked, connectionChanged } from "../store/syncSlice";
import useIsForeground from "./useIsForeground";

const MINUTE_MS = 60_000;

/** Keeps the store's connection state and clock current. */
const useDeviceStatus = () => {
  const dispatch = useDispatch();
  const { network } = useServices();
  const isForeground = useIsForeground();

  useEffect(
    () => network.subscribe((isConnected) => dispatch(connectionChanged(isConnected))),
    [dispatch, network],
  );

  useEffect(() => {
    if (!isForeground) return undefined;
    let timer;
    // Ticks on the minute, so that "today" changes at midnight in any time zone.
    const tickClock = () => {
      dispatch(clockTicked(Date.now()));
      timer = setTimeout(tickClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tickClock();
    return () => clearTimeout(timer);
  }, [dispatch, isForeground]);
};

export default useDeviceStatus;
