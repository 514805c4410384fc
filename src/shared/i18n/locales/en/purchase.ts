export const purchase = {
  freePlan: 'Free plan',
  unlock: 'Unlock Pro',
  trialsLeft: 'Trials left',
  arInputs: 'AR inputs',
  proTitle: 'Stowline Pro',
  proSummary: 'Unlimited calculations, AR inputs and PDF reports',
  headline: 'Plan every load.',
  subheadline: 'Pay once.',
  reason: {
    trials: 'You have used your 5 free calculations.',
    report: 'PDF reports are part of Pro.',
    ar: 'You have used your 20 free AR inputs.',
    upgrade: 'No subscription and no account.',
  },
  benefits: {
    calculations: {
      title: 'Unlimited calculations',
      detail: 'Any fleet, up to 5,000 units a plan',
    },
    reports: {
      title: 'PDF reports',
      detail: '3D views and a step-by-step manifest',
    },
    ar: {
      title: 'Unlimited AR inputs',
      detail: 'Measure a box and add it in one tap',
    },
  },
  buy: 'Buy Pro · {{price}}',
  loadingPrice: 'Getting the price…',
  restore: 'Restore purchase',
  purchased: 'Pro is unlocked. Thank you!',
  restored: 'Your purchase is restored.',
  alreadyProHeadline: 'You have Pro.',
  alreadyPro: 'Everything is unlocked, for good.',
  problem: {
    cancelled: 'Cancelled. You were not charged.',
    failed: 'The store could not complete this. Nothing was changed. Please try again.',
    pending: 'Your payment is waiting for approval. Pro unlocks by itself once it goes through.',
    unavailable:
      'The store cannot be reached. Check your connection; everything else works offline.',
    'not-owned': 'This store account has no Pro purchase to restore.',
    'not-stored':
      'Your purchase went through but could not be saved. Free up some storage, then tap Restore purchase.',
  },
};
