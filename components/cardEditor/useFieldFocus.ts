import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { TextField } from '@/domain/endpointForm';

import type { TextFieldHandle, TextFieldProps } from '../TextField';

export interface FieldFocus {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** The props that register a text field. */
  getFieldProps: (field: TextField) => Pick<TextFieldProps, 'ref' | 'autoFocus' | 'onFocus'>;
  /** Focuses `field`, and scrolls it to the top. */
  focusField: (field: TextField) => void;
  /** Call with each new height of the scroll view. */
  handleViewportHeight: (height: number) => void;
}

/** Keeps the focused field of a form in view. */
export function useFieldFocus(initialField: TextField | undefined): FieldFocus {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const handlesRef = useRef<Partial<Record<TextField, TextFieldHandle | null>>>({});
  const focusedFieldRef = useRef(initialField);
  const viewportHeightRef = useRef(Infinity);

  function scrollToField(field: TextField): void {
    if (contentRef.current === null) return;
    handlesRef.current[field]?.measureTop(contentRef.current, (top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg), animated: false });
    });
  }

  return {
    scrollViewRef,
    contentRef,

    getFieldProps: (field) => ({
      ref: (handle) => {
        handlesRef.current[field] = handle;
      },
      autoFocus: field === initialField,
      onFocus: () => {
        focusedFieldRef.current = field;
      },
    }),

    focusField(field) {
      handlesRef.current[field]?.focus();
      scrollToField(field);
    },

    handleViewportHeight(height) {
      // The viewport shrinks at the first layout, and when the keyboard opens.
      if (height < viewportHeightRef.current && focusedFieldRef.current !== undefined) {
        scrollToField(focusedFieldRef.current);
      }
      viewportHeightRef.current = height;
    },
  };
}
