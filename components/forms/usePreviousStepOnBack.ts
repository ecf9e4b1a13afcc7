import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes the back button, the back gesture and Android's back key return to a screen's previous step. */
export function usePreviousStepOnBack(hasPreviousStep: boolean, showPreviousStep: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      showPreviousStep();
    } else {
      navigation.dispatch(action);
    }
  });
}
