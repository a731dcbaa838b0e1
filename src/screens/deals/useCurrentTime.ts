import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';

/** The time at which the app last entered the foreground. */
export function useCurrentTime(): Date {
  const {getCurrentTime} = useServices();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setCurrentTime(getCurrentTime());
      }
    });
    return () => subscription.remove();
  }, [getCurrentTime]);
  return currentTime;
}
