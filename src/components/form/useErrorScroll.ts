import { useEffect, useReducer, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '../../libs/theme';

function measureTop(view: View, content: View) {
  return new Promise<number>(resolve =>
    view.measureLayout(
      content,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );
}

/** Scrolls to the topmost of `invalidViews`, where each field lists itself while it shows an error. */
export function useErrorScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidViews] = useState(() => new Set<View>());
  const [requestCount, scrollToError] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (requestCount === 0) {
      return;
    }
    // The errors are laid out by the next frame.
    const frame = requestAnimationFrame(async () => {
      const content = contentRef.current;
      if (!content) {
        return;
      }
      const tops = await Promise.all(
        [...invalidViews].map(view => measureTop(view, content)),
      );
      const top = Math.min(...tops);
      if (Number.isFinite(top)) {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) });
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [requestCount, invalidViews]);

  return { scrollRef, contentRef, invalidViews, scrollToError };
}
