export const scan = {
  title: 'Scan QR',
  hint: 'Point at a campaign’s QR code',
  opening: 'Checking the code…',
  torch: 'Torch',
  enterCode: 'Enter a code',
  codeLabel: 'Campaign or invitation code',
  codeHint: 'It’s under the QR code on the poster or invitation.',
  unknownCode: 'Not a campaign code',
  camera: {
    requestTitle: 'Use your camera',
    blockedTitle: 'Camera access is off',
    scanReason: 'Perambo needs the camera to read QR codes.',
    allow: 'Allow camera',
    failedTitle: 'The camera didn’t start',
    failedMessage:
      'Another app may be using it. Try again, or type the code instead.',
  },
};
