import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const location = {
  /** `{lat, lng}`, or null when the user has said no or has switched location off. */
  async here() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
