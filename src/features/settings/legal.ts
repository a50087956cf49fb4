export const DISCLAIMER =
  'Muster is not affiliated with or endorsed by the Defense Department or the armed forces. Its scores are practice estimates, and it promises no score.';

export const PRIVACY =
  'Muster has no account and collects nothing. Your answers, scores and settings stay on this device. The unlock is sold by your app store, and Muster never sees your payment details.';
