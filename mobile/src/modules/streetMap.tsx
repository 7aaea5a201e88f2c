import { type Point, pointAt } from '@earshot/protocol';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type * as Maps from 'react-native-maps';
import type { Device, StreetMapProps } from '../types/device.types';
import type { BuildSettings } from './buildSettings';

const NARROWEST_REACH_M = 150;

const toLatLng = ({ lat, lng }: Point): Maps.LatLng => ({ latitude: lat, longitude: lng });

/** Wide enough for the whole ring and the streets around it. */
const regionAround = (centre: Point, radiusM: number | null): Maps.Region => {
  const span = 2 * Math.max(NARROWEST_REACH_M, 1.5 * (radiusM ?? 0));
  const corner = pointAt({ lat: centre.lat, lng: 0 }, { east: span, north: span });
  return {
    ...toLatLng(centre),
    latitudeDelta: corner.lat - centre.lat,
    longitudeDelta: Math.abs(corner.lng),
  };
};

const translucent = (color: string): string => color.replace(/^#[0-9a-f]{6}$/i, '$&26');

export const createStreetMap = (
  { default: MapView, Circle, Marker, Polyline, PROVIDER_GOOGLE }: typeof Maps,
  { hasMapsKey }: Pick<BuildSettings, 'hasMapsKey'>,
): Device['StreetMap'] => {
  if (!hasMapsKey) return null;

  const StreetMap = ({
    centre,
    radiusM,
    isExact,
    trail,
    helpers,
    dark,
    colors,
    onLoaded,
  }: StreetMapProps) => {
    const map = useRef<Maps.default>(null);
    const { lat, lng } = centre;
    const region = useMemo(() => regionAround({ lat, lng }, radiusM), [lat, lng, radiusM]);
    const scheme = dark ? 'dark' : 'light';
    const [loadedScheme, setLoadedScheme] = useState<typeof scheme>();
    const isLoaded = loadedScheme === scheme;
    // Google's map cannot fit a region until it has a size.
    useEffect(() => {
      if (isLoaded) map.current?.animateToRegion(region);
    }, [isLoaded, region]);

    return (
      <MapView
        // Android reads the colour scheme only when it makes the map.
        key={scheme}
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={scheme}
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapLoaded={() => {
          setLoadedScheme(scheme);
          onLoaded();
        }}
      >
        {radiusM !== null && (
          <Circle
            center={toLatLng(centre)}
            radius={radiusM}
            strokeColor={colors.ring}
            fillColor={translucent(colors.ring)}
          />
        )}
        {trail.length > 1 && (
          <Polyline coordinates={trail.map(toLatLng)} strokeColor={colors.trail} strokeWidth={4} />
        )}
        {helpers.map((helper, index) => (
          <Marker
            key={index}
            coordinate={toLatLng(helper)}
            pinColor={colors.helper}
            title="Helper"
          />
        ))}
        {isExact && (
          <Marker
            coordinate={toLatLng(centre)}
            pinColor={colors.marker}
            title="Last known position"
          />
        )}
      </MapView>
    );
  };
  return StreetMap;
};
