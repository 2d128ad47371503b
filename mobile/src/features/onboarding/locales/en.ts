export const en = {
  progress: '{{stepNumber}} of {{stepCount}}',
  driver: {
    title: 'You and your car',
    description: 'These go on your reports. A claim must show your name and address to be tax-free.',
    addressPlaceholder: 'Street, postcode and town',
  },
  recipient: {
    title: 'Rate and recipient',
    description: 'Who should get your reports? Nothing is sent until you send it yourself.',
    employerName: 'Employer’s name',
    accountantName: 'Accountant’s name',
    email: 'E-mail address for reports',
    otherRate: 'My employer pays another rate',
    standardRate: 'The standard rate is {{rate}} per km.',
  },
  location: {
    title: 'Location and battery',
    description: 'Veilogg measures your trips with GPS. Next, allow precise location while using the app.',
    onlyTrips: 'Only from Start to Stop',
    onlyTripsHint: 'Your position is never read between trips.',
    private: 'Nobody can follow you',
    privateHint: 'Your employer sees only the reports you send.',
    battery: 'GPS uses more battery',
    batteryHint: 'Heavy GPS use drains the battery faster than normal. Charge the phone on long drives.',
  },
  background: {
    title: 'Put the phone away',
    description:
      'Veilogg collects your location to record a trip you have started, even when the app is closed or not in use.',
    always: 'Allow location “Always”',
    alwaysHint: 'Recording then continues with the screen off, or while you use a navigation app.',
    notifications: 'Allow notifications',
    notificationsHint: 'We tell you if you forget to stop a trip, or to send last month’s report.',
    denied: 'Location is not allowed, so trips cannot be recorded. You can still add them manually.',
    skip: 'Not now',
  },
};
