import '../../../../testing/nativeModules';
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import { Image, PixelRatio, Platform } from 'react-native';
import MapView, { MapMarker, MapPolyline } from 'react-native-maps';
import type { MapCamera, MapViewProps, PubMarker } from '../../map';
import { GoogleMapView } from './GoogleMapView';

const LEEDS = { lat: 53.8, lon: -1.55 };
const CAMERA: MapCamera = { kind: 'center', center: LEEDS, zoom: 15 };

const renderMarker = jest.spyOn(MapMarker.prototype, 'render');
const animateCamera = jest
  .spyOn(MapView.prototype, 'animateCamera')
  .mockImplementation();
const setCamera = jest
  .spyOn(MapView.prototype, 'setCamera')
  .mockImplementation();

jest.useFakeTimers();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

function createMarkers(favouriteIndex?: number): PubMarker[] {
  return Array.from({ length: 500 }, (_, index) => ({
    kind: 'pub',
    id: `node/${index}`,
    coordinate: { ...LEEDS },
    accessibilityLabel: `Pub ${index}`,
    isFavourite: index === favouriteIndex,
  }));
}

function createMap(props: Partial<MapViewProps>) {
  return (
    <GoogleMapView
      accessibilityLabel="Map"
      camera={{ ...CAMERA }}
      onPressMarker={() => {}}
      {...props}
    />
  );
}

function getNativeMap() {
  return screen.getByTestId('google-map');
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(createMap(props));
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  fireEvent(getNativeMap(), 'mapReady');
  act(() => jest.runAllTimers());
  jest.clearAllMocks();
}

function updateMap(props: Partial<MapViewProps>) {
  screen.rerender(createMap(props));
  act(() => jest.runAllTimers());
}

async function panToYork() {
  const center = { latitude: 53.96, longitude: -1.08 };
  jest
    .spyOn(MapView.prototype, 'getCamera')
    .mockResolvedValue({ center, zoom: 14, heading: 0, pitch: 0 });
  await fireEventAsync(getNativeMap(), 'regionChangeComplete', {
    nativeEvent: { isGesture: true },
  });
}

describe('markers', () => {
  it("renders only the user's marker when the position changes among 500 pubs", () => {
    renderReadyMap({ markers: createMarkers(), userPosition: LEEDS });

    updateMap({
      markers: createMarkers(),
      userPosition: { ...LEEDS, lat: 53.801 },
    });

    expect(renderMarker).toHaveBeenCalledTimes(1);
  });

  it('renders one marker when one of 500 pubs becomes a favourite', () => {
    renderReadyMap({ markers: createMarkers() });

    updateMap({ markers: createMarkers(7) });

    expect(renderMarker).toHaveBeenCalledTimes(1);
  });

  it('passes a press to the latest callback', () => {
    const onPressMarker = jest.fn();
    renderReadyMap({ markers: createMarkers() });
    updateMap({ markers: createMarkers(), onPressMarker });

    fireEvent.press(screen.getByLabelText('Pub 7'));

    expect(onPressMarker).toHaveBeenCalledWith('node/7');
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('counts the action %s as %d map presses', (action, expectedCount) => {
    const onPressMap = jest.fn();
    renderReadyMap({ onPressMap });

    fireEvent.press(getNativeMap(), { nativeEvent: { action } });

    expect(onPressMap).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('pins', () => {
  const markers = createMarkers().slice(0, 1);
  const getPinProps = () => screen.UNSAFE_getByType(MapMarker).props;

  it('uses a marker image on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    renderReadyMap({ markers });

    expect(getPinProps().image).toBeDefined();
  });

  it('redraws an iOS pin while its image view is loading', () => {
    renderReadyMap({ markers });

    expect(getPinProps().tracksViewChanges).toBe(true);
  });

  it('stops redrawing an iOS pin after its image view has loaded', () => {
    renderReadyMap({ markers });

    fireEvent(screen.UNSAFE_getByType(Image), 'load');
    act(() => jest.runAllTimers());

    expect(getPinProps().tracksViewChanges).toBe(false);
  });
});

describe('a rebuilt map', () => {
  it('moves to the camera that was requested while it was covered', () => {
    renderReadyMap();
    updateMap({ camera: { ...CAMERA, zoom: 12 } });

    fireEvent(getNativeMap(), 'mapReady');

    expect(setCamera.mock.calls).toMatchObject([[{ zoom: 12 }]]);
  });

  it('stays where the user panned', async () => {
    renderReadyMap();
    await panToYork();

    fireEvent(getNativeMap(), 'mapReady');

    expect(setCamera).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  it('stays still when it is given an equal camera', () => {
    renderReadyMap();

    updateMap({});

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('centres again when the padding changes', () => {
    renderReadyMap();

    updateMap({ padding: { bottom: 200 } });

    expect(animateCamera).toHaveBeenCalledTimes(1);
  });

  it('reports a pan as a user gesture', async () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });

    await panToYork();

    expect(onRegionChange.mock.calls).toMatchObject([
      [{ center: { lat: 53.96, lon: -1.08 }, zoom: 14 }, true],
    ]);
  });

  it('stays where the user panned when the padding changes', async () => {
    renderReadyMap();
    await panToYork();

    updateMap({ padding: { bottom: 200 } });

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('returns from a pan when the revision changes', async () => {
    renderReadyMap();
    await panToYork();

    updateMap({ camera: { ...CAMERA, revision: 1 } });

    expect(animateCamera.mock.lastCall?.[0].center).toEqual({
      latitude: 53.8,
      longitude: -1.55,
    });
  });
});

it.each([
  ['ios', 28.2],
  ['android', 10 * PixelRatio.get()],
] as const)(
  'converts a 10-point dash to the unit that %s expects',
  (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderReadyMap({
      polylines: [
        { id: 'leg', variant: 'estimate', coordinates: [LEEDS, LEEDS] },
      ],
    });

    expect(
      screen.UNSAFE_getByType(MapPolyline).props.lineDashPattern[0],
    ).toBeCloseTo(expected, 1);
  },
);
