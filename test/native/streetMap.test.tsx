import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createStreetMap } from '../../mobile/src/modules/streetMap';

const HERE = { lat: 51.5, lng: -0.12 };
const THERE = { lat: 51.501, lng: -0.12 };

const setUp = (changes = {}) => {
  const animateToRegion = jest.fn();
  const MapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View testID="map" {...props} />;
  };
  const part = name => props => <View testID={name} {...props} />;
  const StreetMap = createStreetMap(
    {
      default: MapView,
      Circle: part('ring'),
      Marker: part('marker'),
      Polyline: part('trail'),
      PROVIDER_GOOGLE: 'google',
    },
    { hasMapsKey: true },
  );
  const props = {
    centre: HERE,
    radiusM: 400,
    isExact: true,
    trail: [THERE, HERE],
    helpers: [THERE],
    dark: false,
    colors: { marker: '#2563EB', ring: '#2563EB', trail: '#F97316', helper: '#047857' },
    onLoaded: jest.fn(),
    ...changes,
  };
  render(<StreetMap {...props} />);
  const moveTo = centre => screen.rerender(<StreetMap {...props} centre={centre} />);
  return { animateToRegion, moveTo, onLoaded: props.onLoaded };
};

test('a build with no key has no map to crash on', () => {
  expect(createStreetMap({}, { hasMapsKey: false })).toBeNull();
});

test("Google's map shows the person, a helper, the trail and the whole see-through ring", () => {
  setUp();
  const { provider, initialRegion } = screen.getByTestId('map').props;
  expect(provider).toBe('google');
  expect(initialRegion.latitudeDelta * 111_320).toBeGreaterThan(2 * 400);
  expect(screen.getByTestId('ring').props).toMatchObject({ radius: 400, fillColor: '#2563EB26' });
  expect(screen.getByTestId('trail').props.coordinates).toHaveLength(2);
  expect(screen.getAllByTestId('marker')).toHaveLength(2);
});

test('an approximate area has no marker in it', () => {
  setUp({ isExact: false, trail: [], helpers: [] });
  expect(screen.queryByTestId('marker')).toBeNull();
});

test('the map follows a new fix once it has loaded, and stays put for an unchanged one', () => {
  const { animateToRegion, moveTo, onLoaded } = setUp();
  moveTo(THERE);
  expect(animateToRegion).not.toHaveBeenCalled();
  expect(onLoaded).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map'), 'mapLoaded');
  moveTo({ ...THERE });
  expect(onLoaded).toHaveBeenCalledTimes(1);
  expect(animateToRegion.mock.calls).toMatchObject([[{ latitude: THERE.lat }]]);
});
