import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsMember } from '../store/session.js';

/** Returns a function that opens the route `{ name, params }`, by way of SignIn for a guest. */
export function useRequireMember() {
  const navigation = useNavigation();
  const isMember = useSelector(selectIsMember);

  return function requireMember({ name, params }) {
    if (isMember) navigation.navigate(name, params);
    else navigation.navigate('SignIn', { returnTo: { name, params } });
  };
}
