import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

/** True on tablets and on most phones in landscape. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
