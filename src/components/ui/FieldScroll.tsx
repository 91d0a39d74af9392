import { type ReactElement, type RefObject, createContext, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { space } from '@/config/tokens';

const KeepInView = createContext<(field: View | null) => void>(() => undefined);

/** Keeps all of a field in view while it is focused and has an error, and brings it back at each submit. */
export function useErrorInView(focusedError: string | undefined, submitCount = 0): RefObject<View | null> {
  const field = useRef<View>(null);
  const keepInView = use(KeepInView);
  useEffect(() => {
    if (!focusedError) return;
    keepInView(field.current);
    return () => keepInView(null);
  }, [focusedError, submitCount, keepInView]);
  return field;
}

/**
 * A scroll view for fields. The system brings only a focused input into view, which can leave its label or error out.
 * This shows all of it, and does so again when the keyboard takes some of the room.
 */
export function FieldScroll({ children, contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const port = useRef({ top: 0, height: 0 });
  const kept = useRef<View>(null);

  const keepInView = useCallback((field: View | null) => {
    kept.current = field;
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_left, fieldTop, _width, fieldHeight) => {
      const { top, height } = port.current;
      const y = Math.min(fieldTop - space.sm, Math.max(top, fieldTop + fieldHeight + space.sm - height));
      // Within one frame Android scrolls before it applies the layout, and would stop at the old end.
      if (y !== top) requestAnimationFrame(() => scroll.current?.scrollTo({ y: Math.max(0, y), animated: false }));
    });
  }, []);

  return (
    <KeepInView value={keepInView}>
      <ScrollView
        {...props}
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (port.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          port.current.height = nativeEvent.layout.height;
          keepInView(kept.current);
        }}
      >
        <View ref={content} collapsable={false} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </KeepInView>
  );
}
