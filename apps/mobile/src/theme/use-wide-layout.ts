import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

/** True on tablets and on most phones in landscape. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

const MIN_TABLET_HEIGHT = 500;

/** True in a window that is wide but has little height. */
export function useLandscapePhoneLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.wideBreakpoint && height < MIN_TABLET_HEIGHT;
}
