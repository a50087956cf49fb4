import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/lib/services';

import type { Actions, StudyState, StudyStore } from './study-store';

export const StoreContext = createContext<StudyStore | undefined>(undefined);
export const ServicesContext = createContext<Services | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('This component must be rendered inside Root');
  return value;
}

export function useStudyStore(): StudyStore {
  return useProvided(StoreContext);
}

/** The whole state, for rules that take it whole. */
export function useStudy(): StudyState {
  return useStore(useStudyStore().state);
}

/** One part of the state. The component redraws only when that part changes. */
export function useStudyPart<Part>(select: (state: StudyState) => Part): Part {
  return useStore(useStudyStore().state, select);
}

export function useActions(): Actions {
  return useStudyStore().actions;
}

export function useServices(): Services {
  return useProvided(ServicesContext);
}
