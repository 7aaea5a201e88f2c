import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

export const useIsShortScreen = (): boolean => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
};
