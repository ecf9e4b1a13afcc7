import { useNavigation } from '@react-navigation/native';

/** Returns the function that shows My plan on `date`, with the sheet of `planItemId` open when one is given. */
export function useOpenPlan(): (date: string, planItemId?: string) => void {
  const navigation = useNavigation();

  return (date, planItemId) =>
    navigation.navigate('Tabs', { screen: 'Activities', params: { segment: 'plan', date, planItemId } }, { pop: true });
}
