export const home = {
  home: {
    emptyTitle: 'No bills yet',
    empty: 'Add your first bill to see what is paid, what remains and what is due next.',
    addFirst: 'Add your first bill',
    haveRecords: 'Restore or import',
    leftThisMonth: 'Left to pay this month',
    nextUp: 'Next up',
    allPaid: 'Everything is paid.',
    justPaid: 'Paid in full',
    seeAll: 'See all',
    seeAllOf: 'See all: {{section}}',
    sections: {
      overdue: 'Overdue',
      dueSoon: 'Due in the next {{days}}',
      partial: 'Partially paid',
      recentlyPaid: 'Recently paid',
    },
    nothing: {
      overdue: 'Nothing is overdue.',
      dueSoon: 'Nothing is due in that time.',
      partial: 'No bill is part-way paid.',
      recentlyPaid: 'No bill was settled in the last 30 days.',
    },
    backupPrompt: 'Changes from over 30 days ago are in no backup. This device holds the only copy.',
    backupAction: 'Back up now',
  },
} as const;
