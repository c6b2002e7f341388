import type { FeatureCollection, Geometry } from 'geojson';
import {
  svg,
  geoJSON,
  type Map as LeafletMap,
  type PathOptions,
} from 'leaflet';
import { useEffect, useState } from 'react';
import type { Colors } from '../../../src/theme/colors';
import { useTheme } from '../../../src/theme/ThemeContext';

type FeatureProperties =
  | { layer: 'street'; widthClass: 'major' | 'minor' | 'path' }
  | { layer: 'water' | 'park' };
type Streets = FeatureCollection<Geometry, FeatureProperties>;

const BASE_ZOOM = 15;
/** In pixels at `BASE_ZOOM`. */
const LINE_WIDTHS = { major: 5.5, minor: 3, path: 1, water: 12 };
const WIDTH_FACTOR_PER_ZOOM = 1.5;

let streetsRequest: Promise<Streets> | undefined;

function loadStreets(): Promise<Streets> {
  streetsRequest ??= fetch('/api/dev/streets.geojson').then(response =>
    response.json(),
  );
  return streetsRequest;
}

function getFeatureStyle(
  properties: FeatureProperties,
  zoom: number,
  colors: Colors,
): PathOptions {
  const scale = WIDTH_FACTOR_PER_ZOOM ** (zoom - BASE_ZOOM);
  switch (properties.layer) {
    case 'park':
      return { stroke: false, fillColor: colors.mapPark, fillOpacity: 1 };
    case 'water':
      return { color: colors.mapWater, weight: LINE_WIDTHS.water * scale };
    case 'street':
      return {
        color:
          properties.widthClass === 'major'
            ? colors.mapMainRoad
            : colors.mapStreet,
        weight: LINE_WIDTHS[properties.widthClass] * scale,
      };
  }
}

/** Draws the streets of the seeded extract, in place of map tiles. */
export function StreetLayer({ map }: { map: LeafletMap }) {
  const { colors } = useTheme();
  const [streets, setStreets] = useState<Streets>();

  useEffect(() => {
    loadStreets().then(setStreets, error =>
      console.info('The map has no streets:', error),
    );
  }, []);

  useEffect(() => {
    const renderer = svg({ pane: 'tilePane', padding: 0.5 });
    const layer = geoJSON<FeatureProperties>(streets, {
      interactive: false,
      style: feature => ({
        renderer,
        ...(feature &&
          getFeatureStyle(feature.properties, map.getZoom(), colors)),
      }),
    }).addTo(map);
    const updateStyle = () => layer.resetStyle();
    map.on('zoomend', updateStyle);
    return () => {
      map.off('zoomend', updateStyle);
      layer.remove();
      renderer.remove();
    };
  }, [map, streets, colors]);

  return null;
}
