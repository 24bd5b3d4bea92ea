import { useWindowDimensions } from 'react-native';

export function useLayout(): { sidebar: boolean; twoColumns: boolean } {
  const { width } = useWindowDimensions();
  return { sidebar: width >= 768, twoColumns: width >= 1024 };
}
