import { StackActions, useNavigation } from '@react-navigation/native';

import { toApiError } from '@/services/api/apiError';

/**
 * Returns a rejection handler for a request that took an emailed code. On `signup_required` it replaces the screen
 * with sign-up, which reuses the code. It rethrows any other error.
 */
export function useContinueToSignUp(): (error: unknown, email: string, code: string) => void {
  const navigation = useNavigation();

  return (error, email, code) => {
    if (toApiError(error).code !== 'signup_required') {
      throw error;
    }
    navigation.dispatch(StackActions.replace('SignUp', { email, code }));
  };
}
