import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { chooseOrg } from '@/stores/session';

/** Makes an institution the active one, and opens its Home with no screen of another behind it. */
export function useEnterInstitution(): (orgId: string) => void {
  const navigation = useNavigation();
  const [entered, setEntered] = useState(false);
  // The guard lets Home in only once it has rendered with the new choice.
  useEffect(() => {
    if (!entered) return;
    const timer = setTimeout(() =>
      navigation.dispatch(CommonActions.reset({ routes: [{ name: '(app)' }] })),
    );
    return () => clearTimeout(timer);
  }, [entered, navigation]);
  return (orgId) => {
    chooseOrg(orgId);
    setEntered(true);
  };
}
