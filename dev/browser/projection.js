const PADDING = 0.86;

// A view is a centre and a scale, in pixels per degree of latitude.
const squeeze = ({ lat }) => Math.cos((lat * Math.PI) / 180);

export function viewOf({ south, north, west, east }, { width, height }) {
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { ...centre, scale: PADDING * Math.min(height / (north - south), width / ((east - west) * squeeze(centre))) };
}

/** A flat projection, which is close enough at the size of a country. */
export function projectionOf(view, { width, height }) {
  const across = view.scale * squeeze(view);
  const toPoint = (x, y) => ({
    lat: view.lat - (y - height / 2) / view.scale,
    lng: view.lng + (x - width / 2) / across,
  });
  const [southWest, northEast] = [toPoint(0, height), toPoint(width, 0)];
  return {
    toPoint,
    toPixel: ({ lat, lng }) => [width / 2 + (lng - view.lng) * across, height / 2 - (lat - view.lat) * view.scale],
    pixelsPerKm: view.scale / 111.2,
    bounds: { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng },
  };
}
