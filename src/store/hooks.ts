import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import { findSession } from '@/domain/study/sessions';
import type { Services } from '@/lib/services';
import type { Profile, Session } from '@/types/study';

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

/** A screen that is given a session's id outlives that session only when progress is reset. */
export function useSession(id: string): Session | undefined {
  return useStudyPart(({ sessions }) => findSession(sessions, id));
}

export function useProfile(): Profile {
  return useStudyPart(({ profile }) => profile);
}

export function useActions(): Actions {
  return useStudyStore().actions;
}

export function useServices(): Services {
  return useProvided(ServicesContext);
}
