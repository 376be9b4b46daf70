import { useImperativeHandle, type PropsWithChildren, type Ref } from 'react';
import { View } from 'react-native';
import Config from 'react-native-config';
import { createViewMock } from './createViewMock';

export const nativeMap = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  fitToCoordinates: jest.fn(),
};

export const redrawMarker = jest.fn();

export const PROVIDER_GOOGLE = 'google';
export const Circle = createViewMock('Circle');

type MarkerProps = PropsWithChildren<{
  ref?: Ref<object>;
  identifier?: string;
}>;

/** A Jest mock function, so that its calls count the renders of every marker. */
export const Marker = jest.fn(function MarkerMock({
  ref,
  ...props
}: MarkerProps) {
  useImperativeHandle(ref, () => ({ redraw: redrawMarker }));
  return <View {...props} accessible testID="Marker" />;
});

export default function MapViewMock({
  ref,
  ...props
}: PropsWithChildren<{ ref: Ref<object> }>) {
  useImperativeHandle(ref, () => nativeMap);
  if (!Config.GOOGLE_MAPS_API_KEY) {
    throw new Error('Google Maps SDK was started without an API key');
  }
  return <View {...props} testID="MapView" />;
}
