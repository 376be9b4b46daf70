import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useEditorContext } from './EditorContext';

interface ErrorAnchorProps {
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Marks the position to which the form scrolls while this field has the first error. */
export function ErrorAnchor({ error, ...viewProps }: ErrorAnchorProps) {
  const { invalidViews } = useEditorContext();
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    const view = viewRef.current;
    if (error && view) {
      invalidViews.add(view);
      return () => void invalidViews.delete(view);
    }
  }, [error, invalidViews]);

  return <View {...viewProps} ref={viewRef} collapsable={false} />;
}
