import { useIsFocused } from '@react-navigation/native';
import { Activity } from 'react';
import type * as phone from './RestWhenHidden';

export const RestWhenHidden: typeof phone.RestWhenHidden = function RestWhenHidden({ children }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
};
