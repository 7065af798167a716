import { useEffect, useEffectEvent, useRef } from 'react';
import type { FormState } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import type { CuttingFormValues } from '../../../domain/cuttingForm';

/** The fields that can be invalid, from top to bottom. */
const FIELD_ORDER = ['parentPlant', 'startDate', 'label', 'notes', 'location', 'quantity'] as const;

type FieldName = (typeof FIELD_ORDER)[number];
export type CreateFieldRef = (name: FieldName) => (view: View | null) => void;

/** After each submit, scrolls to the first invalid field. `contentRef` wraps all the fields. */
export function useScrollToError({ errors, submitCount }: FormState<CuttingFormValues>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewByFieldRef = useRef(new Map<FieldName, View | null>());

  const scrollToFirstError = useEffectEvent(() => {
    const name = FIELD_ORDER.find(fieldName => errors[fieldName]);
    if (name && contentRef.current) {
      viewByFieldRef.current
        .get(name)
        ?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    }
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  const createFieldRef: CreateFieldRef = name => view => {
    viewByFieldRef.current.set(name, view);
  };
  return { scrollViewRef, contentRef, createFieldRef };
}
