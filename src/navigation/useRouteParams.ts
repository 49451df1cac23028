import { useRoute } from 'expo-router/react-navigation';

/** Unlike `useLocalSearchParams`, does not decode a second time, which alters an id like `a%20b`. */
export function useRouteParams<Params extends object>(): Params {
  return useRoute().params as Params;
}
