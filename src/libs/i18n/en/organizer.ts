export const organizer = {
  dropCount_one: '{{count, number}} drop',
  dropCount_other: '{{count, number}} drops',
  rewardCount_one: '{{count, number}} reward',
  rewardCount_other: '{{count, number}} rewards',
  scanPrizeCode: 'Scan a prize code',
  organizerType: {
    label: 'Organizer type',
    brand: 'Brand',
    federation: 'Federation',
    venue: 'Venue',
  },
  phase: {
    draft: 'Draft',
    upcoming: 'Starts {{date}}',
    live: 'Live until {{date}}',
    ended: 'Ended {{date}}',
    demo: 'Demo',
  },
  application: {
    title: 'Become an organizer',
    heading: 'Get your fans out exploring',
    benefitDrops: 'Place drops around a city, stadium or venue',
    benefitRewards: 'Offer real rewards and hand them over with a scan',
    benefitReport: 'See what fans found, with a report for sponsors',
    organizationName: 'Organization name',
    organizationHint: 'An admin reviews every application.',
    send: 'Send application',
    sendAgain: 'Apply again',
    pending: {
      title: 'Application sent',
      message:
        'An admin is reviewing {{name}}. The Organizer tab appears as soon as you’re approved.',
    },
    approved: {
      title: 'You’re an organizer',
      message: 'Create your first campaign from the Organizer tab.',
      action: 'Go to my campaigns',
    },
    rejected: {
      title: 'Your application wasn’t approved',
      message: 'Check the details below. You can apply again.',
    },
    revoked: {
      title: 'Your organizer access was removed',
      message: 'Apply again to manage campaigns.',
    },
  },
  console: {
    title: 'Campaigns',
    newCampaign: 'New campaign',
    openDesk: 'Prize desk',
    filter: { all: 'All', live: 'Live', draft: 'Drafts', ended: 'Ended' },
    empty: {
      all: {
        title: 'Create your first campaign',
        message:
          'Choose an area, place a few drops and add a reward. Nobody sees it until you publish.',
      },
      live: {
        title: 'Nothing is live',
        message: 'Publish a draft and fans can join it right away.',
      },
      draft: {
        title: 'No drafts',
        message: 'Start a new campaign, or duplicate an earlier one.',
      },
      ended: {
        title: 'No ended campaigns',
        message: 'Finished campaigns stay here with their results.',
      },
    },
  },
  section: {
    overview: 'Overview',
    checklist: 'Checklist',
    drops: 'Drops',
    rewards: 'Rewards',
    team: 'Team',
  },
  checklist: {
    ready: 'Ready to publish',
    notReady: 'Almost there',
    progress: '{{doneCount}} of {{total}} done. Players can’t see a draft.',
    dates: { title: 'Set the dates', missing: 'Required: the end has passed' },
    drops: { title: 'Place a drop', missing: 'Required: one active drop' },
    rewards: {
      title: 'Add a reward',
      missing: 'Recommended: a use for the coins',
    },
    pickup: {
      title: 'Say where to collect prizes',
      missing: 'Recommended: shown on every ticket',
      done: 'Shown on every ticket',
    },
  },
  publish: {
    label: 'Publish',
    title: 'Publish this campaign?',
    message:
      'Anyone with the link can join. Its code, {{slug}}, can’t be changed afterwards.',
    confirm: 'Publish now',
    done: 'Published. Share the QR code to bring fans in.',
  },
  end: {
    label: 'End campaign',
    title: 'End this campaign now?',
    message:
      'Play stops for everyone and can’t be restarted. Players have 7 more days to claim prizes.',
    confirm: 'End now',
    done: 'Campaign ended',
  },
  duplicate: {
    label: 'Duplicate campaign',
    title: 'Duplicate this campaign?',
    message:
      'You get a new draft with the same drops and rewards. Past dates move forward by whole weeks.',
    confirm: 'Duplicate',
    done: 'This is your copy. Check its name and dates.',
  },
  delete: {
    label: 'Delete draft',
    title: 'Delete this draft?',
    message: 'Its drops and rewards are deleted too. This can’t be undone.',
    confirm: 'Delete',
    done: 'Draft deleted',
  },
  share: {
    title: 'Share QR and link',
    qrCode: 'QR code of {{name}}',
    hint: 'Fans scan the QR code or type this code in Perambo.',
    draft: 'The link starts working when you publish.',
    send: 'Share link',
    copy: 'Copy link',
    copied: 'Link copied',
    message: 'Join {{name}} on Perambo: {{url}}',
  },
  drops: {
    add: 'Add drop',
    map: 'Map of the drops',
    pin: 'Pin: {{title}}',
    search: 'Search drops',
    noMatch: 'No drop has that title.',
    found: 'Found {{total, number}}×',
    pause: 'Pause {{title}}',
    resume: 'Resume {{title}}',
    paused: 'Paused',
    needsQuestions: 'Needs questions',
    emptyTitle: 'No drops yet',
    emptyMessage:
      'Place collectibles, quizzes, showcases and moments one by one, or import a file of positions.',
  },
  rewards: {
    add: 'Add reward',
    emptyTitle: 'No rewards yet',
    emptyMessage: 'Give fans something real to spend their coins on.',
  },
  stock: {
    label: 'Remaining stock',
    remaining:
      '{{remaining, number}} of {{stock, number}} left · {{claimed, number}} claimed',
    expired: 'Expired · {{claimed, number}} claimed',
    symbolic: 'Symbolic, so it can’t be claimed',
  },
};
