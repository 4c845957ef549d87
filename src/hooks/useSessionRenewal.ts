import { useNavigation } from '@react-navigation/native';

import { useViewer } from './useViewer';

/** Returns a function that opens the sign-in form with the viewer's club and email filled in. */
export function useSessionRenewal(): () => void {
  const navigation = useNavigation();
  const { club, user } = useViewer();
  return () => navigation.navigate('SignIn', { clubCode: club.code, email: user.email });
}
