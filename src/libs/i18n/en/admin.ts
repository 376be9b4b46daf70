export const admin = {
  title: 'Organizer applications',
  pendingNotice: 'Organizer applications are waiting for a decision.',
  review: 'Review applications',
  appliedOn: 'Applied {{date}}',
  status: {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    revoked: 'Revoked',
  },
  empty: {
    pending: 'All caught up',
    approved: 'No approved organizers',
    rejected: 'No rejected applications',
    revoked: 'No revoked organizers',
    message: 'Players apply from their Account tab, and appear under Pending.',
  },
  approve: {
    label: 'Approve',
    title: 'Approve {{name}}?',
    message: '{{email}} will be able to create and publish campaigns.',
    done: '{{name}} approved',
  },
  reject: {
    label: 'Reject',
    title: 'Reject {{name}}?',
    message: '{{email}} stays a player and can apply again.',
    done: '{{name}} rejected',
  },
  revoke: {
    label: 'Revoke',
    title: 'Revoke {{name}}?',
    message:
      '{{email}} loses access to their campaigns at once. Live ones keep running until an admin ends them.',
    done: '{{name}} revoked',
  },
};
