import { act, renderHook } from "@testing-library/react-native";
import * as Location from "expo-location";
import { ServicesContext } from "@/src/context/ServicesContext";
import { usePhoneLocation } from "@/src/hooks/points-of-sale/use-phone-location";
import { createInMemoryLogger } from "../doubles/in-memory-logger";

jest.useFakeTimers();

const onFound = jest.fn();

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

async function requestLocationStatus(logger = createInMemoryLogger()) {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ logger }}>{children}</ServicesContext>
  );
  const { result } = renderHook(() => usePhoneLocation(onFound), { wrapper });
  await act(() => Promise.all([result.current.requestLocation(), jest.runAllTimersAsync()]));
  return result.current.status;
}

test("reports the phone's position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40, longitude: -3, accuracy: 100 },
  });

  expect(await requestLocationStatus()).toBe("idle");
  expect(onFound).toHaveBeenCalledWith({ lat: 40, lng: -3 });
});

test("sets no pin from a position that is uncertain by more than 100 m", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40, longitude: -3, accuracy: 101 },
  });

  expect(await requestLocationStatus()).toBe("approximate");
  expect(onFound).not.toHaveBeenCalled();
});

test("reads no position when the permission is denied", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await requestLocationStatus()).toBe("off");
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("is off when location services stay disabled", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Unsatisfied device settings"));
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await requestLocationStatus()).toBe("off");
});

test("logs a failed read while location services are enabled", async () => {
  const logger = createInMemoryLogger();
  const error = new Error("Current location is unavailable");
  Location.getCurrentPositionAsync.mockRejectedValue(error);

  expect(await requestLocationStatus(logger)).toBe("not_found");
  expect(logger.entries).toEqual([{ message: "Failed to read the location.", error }]);
});

test("times out when no fix arrives", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await requestLocationStatus()).toBe("not_found");
});
