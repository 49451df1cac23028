import { useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen once, however often it is called. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
