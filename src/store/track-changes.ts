import type { Analytics } from '@/lib/services';
import type { Saved } from '@/types/study';

/** Every analytics event is read off a change of state, so no screen or action has to send one. */
export function trackChanges(before: Saved, after: Saved, analytics: Analytics): void {
  if (after.profile.onboarded && !before.profile.onboarded)
    analytics.track({ name: 'onboarding_finished' });
  if (after.profile.unlocked && !before.profile.unlocked) analytics.track({ name: 'unlocked' });
  if (after.sessions === before.sessions) return;
  after.sessions.forEach(({ mode, status }, index) => {
    const earlier = before.sessions[index];
    if (!earlier) analytics.track({ name: 'session_started', mode });
    else if (status === 'submitted' && earlier.status === 'active')
      analytics.track({ name: 'session_finished', mode });
  });
}
