/** The store listings need a hosted copy of this text: see docs/release.md. */
export const LEGAL_TOPICS = {
  privacy: [
    {
      title: 'Perdoor collects no data',
      paragraphs: [
        'There is no account, no analytics and no advertising. Perdoor has no server, so nothing that you enter reaches us.',
      ],
    },
    {
      title: 'What stays on your phone',
      paragraphs: [
        'Your deals, notes, unsaved input and settings, and whether Pro is active, are stored on this phone only. They are left out of cloud backups, and deleting the app deletes them.',
        'To keep a copy, or to move to a new phone, use Export all deals in Settings.',
      ],
    },
    {
      title: 'What you share',
      paragraphs: [
        'A deal file or PDF goes only where you send it. A PDF never holds your notes or targets. A deal file holds your notes only if you choose to include them.',
      ],
    },
    {
      title: 'Purchases',
      paragraphs: [
        "Your phone's app store handles payment under its own privacy policy. Perdoor asks the store for the plans on offer and whether your subscription is active. It never sees your name or payment details.",
      ],
    },
  ],
  terms: [
    {
      title: 'A screening tool',
      paragraphs: [
        'Perdoor calculates from the figures that you enter and the estimates that it marks. Its results are projections, not an appraisal, a loan offer, or investment, legal or tax advice. Check them before you commit money.',
      ],
    },
    {
      title: 'Perdoor Pro',
      paragraphs: [
        'Pro is a monthly or yearly subscription, charged to your store account at the price shown when you buy. It renews automatically unless you cancel at least 24 hours before the period ends.',
        'You can cancel at any time in your store account, and Pro stays active until the end of the paid period. The store handles refunds.',
      ],
    },
    {
      title: 'When Pro ends',
      paragraphs: [
        "Your deals stay on your phone, where you can read, export and delete them. Saving follows the free plan's limit again.",
      ],
    },
    {
      title: 'Licence and liability',
      paragraphs: [
        "You may use Perdoor on your own devices, for personal or business purposes, under the store's standard licence terms. Your deals belong to you, and keeping a copy of them is up to you.",
        'The app is provided as is. As far as the law allows, its makers are not liable for decisions made with it.',
      ],
    },
  ],
};
