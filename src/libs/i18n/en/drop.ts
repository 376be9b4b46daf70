export const drop = {
  collect: 'Collect',
  backToMap: 'Back to map',
  playWithoutAr: 'Play without AR',
  cameraMessage: 'The camera shows this drop in the street in front of you.',
  storageFailed:
    'We couldn’t save this drop on your phone. Free up some space and try again.',
  coinsAdded_one: '{{count, number}} saved coin added',
  coinsAdded_other: '{{count, number}} saved coins added',
  preview: { badge: 'Preview', close: 'Close preview' },
  download: {
    title: 'Getting the 3D model',
    message: 'It downloads once and stays on your phone.',
    progress: '{{percent}} of {{size}}',
    failedTitle: 'The download didn’t finish',
    failedMessage:
      'Try again, or play with the standard model for the same coins.',
    skip: 'Use the standard model',
  },
  hint: {
    findingSurface: {
      title: 'Finding a surface…',
      message: 'Point at the ground and move your phone slowly.',
    },
    outOfView: {
      title: 'Look around',
      message: 'It’s close by. Turn until it’s on screen.',
    },
    collectible: { title: 'There it is!', message: 'Tap it to collect it.' },
    collectibleWithoutAr: {
      title: 'Tap it to collect it',
      message: 'Without AR you earn the same coins.',
    },
    showcase: {
      title: 'Walk around it',
      message: 'Keep it on screen until the time is up.',
    },
    showcaseWithoutAr: {
      title: 'Take a good look',
      message: 'Without AR you earn the same coins.',
    },
  },
  showcase: { label: 'Viewing time', remaining: '{{seconds}} s' },
  quiz: {
    step: 'Question {{current}} of {{total}}',
    option: 'Picture {{number}}',
    hearts: '{{value}} of {{max}} hearts',
    stars: '{{value}} of {{max}} stars',
    notRated: 'Choose your rating',
    sliderLabel: 'Your answer',
    submit: 'Submit answers',
    noQuestions: 'This quiz has no questions yet',
    needsConnection:
      'Quizzes need a connection. Your answers stay here until you’re back online.',
    failed: 'Your answers are still here',
    leave: {
      title: 'Leave the quiz?',
      message:
        'Your answers won’t be kept. You can start again while you’re in range.',
      confirm: 'Leave',
      cancel: 'Keep playing',
    },
  },
  moment: {
    cameraMessage: 'The camera takes the photo that you share.',
    hint_one:
      'Share this moment and earn {{count, number}} coin for each friend who joins.',
    hint_other:
      'Share this moment and earn {{count, number}} coins for each friend who joins.',
    capture: 'Take photo',
    switchCamera: 'Switch camera',
    captureFailed: 'The photo didn’t come out. Try again.',
    noCameraTitle: 'The camera didn’t start',
    noCameraMessage: 'You can still invite friends with a postcard.',
    usePostcard: 'Share a postcard instead',
    photoLabel: 'Your photo',
    qrLabel: 'Invitation QR code',
    invitationTitle: 'Join my hunt on Perambo',
    invitationHint: 'Scan, or enter the code',
    invitationFailed: 'We couldn’t get your invitation. Check your connection.',
    retake: 'Retake',
    copyLink: 'Copy link',
    linkCopied: 'Link copied',
    shareMessage: 'Come hunt with me on Perambo: {{url}}',
    shareFailed: 'We couldn’t share the photo. Try again.',
    saved: 'Saved to your photos',
    saveFailed: 'We couldn’t save the photo.',
    libraryBlocked: 'Allow Perambo to add photos, then save again.',
    completionFailed: 'Shared, but not marked as done yet',
  },
  result: {
    coins_one: '+{{count, number}} coin',
    coins_other: '+{{count, number}} coins',
    noCoins: 'No coins this time',
    collectible: '{{title}} collected',
    showcase: '{{title}} explored',
    quiz: '{{title}} completed',
    partialQuiz: 'Your answers earned {{coins, number}} of {{total, number}}',
    momentHeadline: 'Moment shared',
    moment_one: 'You earn {{count, number}} coin for each friend who joins.',
    moment_other: 'You earn {{count, number}} coins for each friend who joins.',
    queued:
      'Saved on your phone. Connect within 24 hours and the coins are added.',
    previewed: 'This is a preview. No coins were earned.',
  },
  nextPrize: {
    missing_one: '{{count, number}} more coin for {{title}}',
    missing_other: '{{count, number}} more coins for {{title}}',
    affordable: 'You have enough for {{title}}',
  },
  rejected: {
    title: 'Couldn’t verify this drop',
    out_of_range: 'Your position was outside its range. You can play it again.',
    completion_time_invalid:
      'It arrived more than 24 hours later, or outside the hunt’s dates.',
  },
  alreadyCompleted: {
    title: 'You’ve already done this drop',
    message: 'Its coins were added the first time.',
  },
};
