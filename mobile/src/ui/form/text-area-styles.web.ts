import { StyleSheet } from 'react-native';
import { size } from '../theme';
import type * as phone from './text-area-styles';

const BLOCK: object = { display: 'block' };
const CONTAINED: object = { width: '100%', height: size.control * 2, contain: 'strict' };

/** A contained box that is no flex item keeps a browser from laying out the page at each key. */
export const textAreaStyles: typeof phone.textAreaStyles = StyleSheet.create({
  box: BLOCK,
  input: { ...BLOCK, ...CONTAINED },
});
