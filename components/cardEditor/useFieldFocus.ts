import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { TextFieldName } from '@/domain/endpointForm';

import type { TextFieldHandle, TextFieldProps } from '../TextField';

const SCROLL_MARGIN = spacing.lg;

export interface FieldFocus {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange'>;
  contentRef: RefObject<View | null>;
  /** The props that register a text field. They call `onBlur` as well. */
  getFieldProps: (
    field: TextFieldName,
    onBlur: () => void,
  ) => Pick<TextFieldProps, 'ref' | 'autoFocus' | 'onFocus' | 'onBlur'>;
  /** Focuses `field`, and scrolls it to the top. */
  focusField: (field: TextFieldName) => void;
}

/** Keeps the focused field of a form in view. */
export function useFieldFocus(initialField: TextFieldName | undefined): FieldFocus {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const handlesRef = useRef<Partial<Record<TextFieldName, TextFieldHandle | null>>>({});
  const focusedFieldRef = useRef(initialField);
  const viewportHeightRef = useRef(Infinity);
  const scrollOffsetRef = useRef(0);

  function measureField(
    field: TextFieldName | undefined,
    onMeasure: (top: number, height: number) => void,
  ): void {
    if (field !== undefined && contentRef.current !== null) {
      handlesRef.current[field]?.measureLayout(contentRef.current, onMeasure);
    }
  }

  function scrollToOffset(offset: number): void {
    scrollOffsetRef.current = Math.max(0, offset);
    scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current, animated: false });
  }

  function scrollToField(field: TextFieldName | undefined): void {
    measureField(field, (top) => scrollToOffset(top - SCROLL_MARGIN));
  }

  return {
    scrollViewRef,
    contentRef,

    scrollViewProps: {
      onLayout({ nativeEvent: { layout } }) {
        // The viewport shrinks at the first layout, and when the keyboard opens.
        if (layout.height < viewportHeightRef.current) scrollToField(focusedFieldRef.current);
        viewportHeightRef.current = layout.height;
      },
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
      // iOS does not follow the caret when a multi-line field grows past the viewport.
      onContentSizeChange() {
        measureField(focusedFieldRef.current, (top, height) => {
          const minOffset = top + height + SCROLL_MARGIN - viewportHeightRef.current;
          if (minOffset > scrollOffsetRef.current) scrollToOffset(minOffset);
        });
      },
    },

    getFieldProps: (field, onBlur) => ({
      ref: (handle) => {
        handlesRef.current[field] = handle;
      },
      autoFocus: field === initialField,
      onFocus: () => {
        focusedFieldRef.current = field;
      },
      onBlur: () => {
        if (focusedFieldRef.current === field) focusedFieldRef.current = undefined;
        onBlur();
      },
    }),

    focusField(field) {
      handlesRef.current[field]?.focus();
      scrollToField(field);
    },
  };
}
