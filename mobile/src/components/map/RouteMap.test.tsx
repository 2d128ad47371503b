import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { TrackPoint } from '@veilogg/domain/records';
import { I18nextProvider } from 'react-i18next';
import { I18N_BY_LANGUAGE } from '../../i18n/translations';
import { createMapAdapter } from '../../platform/map/map.adapter';
import type { Services } from '../../platform/services';
import { ServicesContext } from '../../providers/services-context';
import { RouteMap } from './RouteMap';

jest.mock('@rnmapbox/maps', () => {
  const { View } = jest.requireActual('react-native');
  const Layer = (props: { id?: string }) => <View testID={props.id} {...props} />;
  const MapView = (props: object) => <View testID="mapbox" {...props} />;
  const components = { MapView, Camera: Layer, ShapeSource: Layer, LineLayer: Layer, CircleLayer: Layer };
  return { ...components, setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() };
});

const POINTS: TrackPoint[] = [
  { lat: 60, lng: 10, timestampMs: 0, accuracyM: 5, isAfterGap: false },
  { lat: 60.01, lng: 10, timestampMs: 60_000, accuracyM: 5, isAfterGap: false },
  { lat: 60.05, lng: 10, timestampMs: 300_000, accuracyM: 5, isAfterGap: true },
];

async function renderMap(accessToken: string | undefined, points = POINTS): Promise<void> {
  await render(
    <ServicesContext value={{ map: createMapAdapter(accessToken) } as Services}>
      <I18nextProvider i18n={I18N_BY_LANGUAGE.en}>
        <RouteMap points={points} />
      </I18nextProvider>
    </ServicesContext>,
  );
}

afterEach(() => jest.clearAllMocks());

test('renders nothing without a position', async () => {
  await renderMap(undefined, []);

  expect(screen.queryByLabelText('Map of the route')).toBeNull();
});

describe('without an access token', () => {
  test.each([undefined, ''])('makes no Mapbox call for the token %j', async (accessToken) => {
    await renderMap(accessToken);

    expect(setAccessToken).not.toHaveBeenCalled();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });

  test('draws the route in SVG, with the gap dashed', async () => {
    await renderMap(undefined);

    await fireEvent(screen.getByTestId('route-sketch'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 148 } },
    });

    expect(screen.getByTestId('route-line')).toHaveProp('d', 'M150.0 124.0L150.0 104.0');
    expect(screen.getByTestId('route-gap')).toHaveProp('strokeDasharray', [4, 9]);
  });
});

describe('with an access token', () => {
  test('sets the token and disables telemetry', async () => {
    await renderMap('pk.test');
    await screen.findByTestId('mapbox');

    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('shows the plain surface until the tiles have loaded', async () => {
    await renderMap('pk.test');
    const mapView = await screen.findByTestId('mapbox');
    expect(screen.getByTestId('route-sketch')).toBeOnTheScreen();

    await fireEvent(mapView, 'didFinishLoadingMap');

    expect(screen.queryByTestId('route-sketch')).toBeNull();
  });

  test('passes the gap as a GeoJSON line of its own, longitude first', async () => {
    await renderMap('pk.test');

    const { features } = (await screen.findByTestId('route')).props.shape;

    expect(features[1]).toMatchObject({
      properties: { isGap: true },
      geometry: {
        coordinates: [
          [10, 60.01],
          [10, 60.05],
        ],
      },
    });
  });
});
