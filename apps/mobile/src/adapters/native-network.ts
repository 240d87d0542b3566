import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkService } from '@/services/network-service';

export function createNativeNetwork(): NetworkService {
  // The reachability probe would contact a third-party host, and only `isConnected` is used.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
