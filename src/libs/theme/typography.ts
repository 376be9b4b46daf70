import type { TextStyle } from 'react-native';
import { iOSUIKit } from 'react-native-typography';

const largeTitle = iOSUIKit.largeTitleEmphasizedObject;

export const typography = {
  display: { ...largeTitle, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  largeTitle: { ...largeTitle, letterSpacing: -0.6 },
  title: { ...largeTitle, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { ...iOSUIKit.title3EmphasizedObject, letterSpacing: -0.2 },
  body: iOSUIKit.bodyObject,
  bodyStrong: iOSUIKit.bodyEmphasizedObject,
  subhead: iOSUIKit.subheadObject,
  subheadStrong: iOSUIKit.subheadEmphasizedObject,
  footnote: iOSUIKit.footnoteObject,
  footnoteStrong: iOSUIKit.footnoteEmphasizedObject,
  caption: iOSUIKit.caption2Object,
  captionStrong: iOSUIKit.caption2EmphasizedObject,
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
