export const capture = {
  enterManually: 'Enter manually',
  permission: {
    promptTitle: 'Allow the camera',
    continue: 'Continue',
    deniedTitle: 'Camera access is off',
    deniedMessage: 'You can allow access in your device’s settings.',
    openSettings: 'Open settings',
  },
  measure: {
    title: 'AR scan',
    cameraReason: 'Stowline needs the camera to measure a box. No picture is saved or sent.',
    measure: 'Measure',
    measureAgain: 'Measure again',
    use: 'Use',
    markCorner: 'Mark corner',
    undo: 'Undo',
    noValue: 'not measured yet',
    inputsLeft_one: 'Measuring is free. “Use” takes your last AR input.',
    inputsLeft_other: 'Measuring is free. “Use” takes 1 of your {{count}} AR inputs.',
    quotaUsed: 'No AR inputs left. Measuring stays free.',
    unlockPro: 'Unlock Pro',
    dimensions: { lengthMm: 'Length', widthMm: 'Width', heightMm: 'Height' },
    modes: { automatic: 'Detect automatically', corners: 'Mark corners myself' },
    hints: {
      findFloor: 'Move slowly to find the floor',
      trackingLost: 'Tracking lost. Slow down or add light.',
      findBox: 'Aim at the box and move around it',
      boxFound: 'Measure when the outline fits',
      markCorner: 'Aim at floor corner {{cornerNumber}} of 3',
      markTop: 'Aim at the top, above a marked corner',
      measured: 'Measured',
    },
    tips: {
      title: 'How to measure',
      place: 'Stand the box on the floor, a hand’s length clear of walls and other cargo.',
      aim: 'From a step or two away, keep the top and two sides in view and move slowly.',
      corners: 'No outline? Mark three floor corners and the top yourself.',
      accuracy: 'Camera measurements are estimates. Check tight fits with a tape measure.',
    },
    arCore: {
      notice:
        'This application runs on Google Play Services for AR (ARCore), which is provided by Google and governed by the Google Privacy Policy and Terms of Service.',
      privacyPolicy: 'Google Privacy Policy',
      terms: 'Google Terms',
    },
    unsupported: {
      title: 'AR not supported',
      message:
        'This device cannot measure with its camera. Use a tape measure and type in the size.',
    },
    failed: {
      title: 'AR could not start',
      arkit: 'Close other apps that use the camera and try again.',
      arcore:
        'Install or update Google Play Services for AR, close other apps that use the camera, and try again.',
    },
  },
  scan: {
    title: 'Doc scan',
    previewSubtitle: 'Scanned page',
    cameraReason:
      'Stowline needs the camera to read a printed packing list. The photo is read on this device and then deleted.',
    framingHint: 'Fit the whole table in the frame',
    privacyNote: 'The photo is read on this device and then deleted.',
    takePhoto: 'Take photo',
    turnLightOn: 'Turn light on',
    turnLightOff: 'Turn light off',
    reading: 'Reading the table…',
    noTable: {
      title: 'No table found',
      message:
        'Lay the page flat in good light and photograph it from straight above, with the column headings in view.',
    },
    failed: {
      title: 'The scan did not work',
      message:
        'The photo could not be taken or read. Close other apps that use the camera and try again.',
    },
  },
};
