import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { mapColor, tone as tones } from '../constants/theme.js';

const OUTLINE = { strokeColor: mapColor.areaLine, strokeWidth: 3 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toRegion = ({ south, north, west, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const toBounds = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
  south: latitude - latitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

// Stock pins only: Android redraws a custom one as a bitmap, and stalls from about twenty.
function Map({ label, still, frame, pins, areas, circles, sketch, here, onPress, onPinPress, onMove }) {
  const map = useRef(null);
  const { south, north, west, east, again } = frame;
  // The first frame is `initialRegion`. Android drops a move before the map is ready, and throws on one before its layout.
  const isPlaced = useRef(false);
  useEffect(() => {
    if (isPlaced.current) map.current?.animateToRegion(toRegion({ south, north, west, east }));
    isPlaced.current = true;
  }, [south, north, west, east, again]);

  function press({ nativeEvent: { action, coordinate } }) {
    if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMap
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(frame)}
      liteMode={still}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsUserLocation={Boolean(here)}
      showsMyLocationButton={false}
      onPress={press}
      onRegionChangeComplete={(region) => onMove?.(toBounds(region))}
    >
      {areas.map((area, index) => (
        <Polygon key={index} coordinates={area.map(toCoordinate)} fillColor={mapColor.areaFill} {...OUTLINE} />
      ))}
      {circles.map((circle, index) => (
        <Circle
          key={index}
          center={toCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          fillColor={mapColor.areaFill}
          {...OUTLINE}
        />
      ))}
      {sketch.length > 1 ? <Polyline coordinates={[...sketch, sketch[0]].map(toCoordinate)} {...OUTLINE} /> : null}
      {sketch.length > 0 ? <Marker coordinate={toCoordinate(sketch.at(-1))} pinColor={mapColor.areaLine} /> : null}
      {pins.map((pin) => (
        // Android keeps a pin's first colour, so a new colour is a new pin.
        <Marker
          key={`${pin.id} ${pin.tone}`}
          coordinate={toCoordinate(pin)}
          title={pin.label}
          pinColor={tones[pin.tone ?? 'blue'].ink}
          onPress={() => onPinPress?.(pin)}
        />
      ))}
    </NativeMap>
  );
}

/** Android's map crashes without the operator's key. */
export const maps = { available: Platform.OS !== 'android' || Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY), Map };
