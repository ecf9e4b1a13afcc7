import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Keys are the `fontFamily` values of the type scale. */
export const fontAssets = {
  Nunito_600SemiBold: require('@/assets/fonts/Nunito_600SemiBold.ttf'),
  Nunito_700Bold: require('@/assets/fonts/Nunito_700Bold.ttf'),
  Nunito_800ExtraBold: require('@/assets/fonts/Nunito_800ExtraBold.ttf'),
  Nunito_900Black: require('@/assets/fonts/Nunito_900Black.ttf'),
  ...MaterialCommunityIcons.font,
};
