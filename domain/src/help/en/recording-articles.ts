import type { HelpArticle } from '../help-article';

export const recording: HelpArticle = {
  title: 'Battery and permissions',
  summary: 'How to get every kilometre recorded.',
  sections: [
    {
      heading: 'Permissions',
      paragraphs: ['Veilogg reads your position only between Start and Stop. In the phone’s settings, allow:'],
      bullets: [
        'Location “Always”, so that recording continues when the screen is off',
        'Precise location, since an approximate one is too rough to measure distance',
        'Notifications, so that you hear about a trip you forgot to stop',
      ],
    },
    {
      heading: 'Battery',
      paragraphs: [
        'GPS drains the battery faster than normal, so charge the phone on long drives. Balanced accuracy in Settings reads the position less often and uses less power.',
        'Some Android phones close apps to save power. If recordings have gaps, set Veilogg’s battery use to “Unrestricted”. Do not swipe the app away during a trip.',
      ],
    },
    {
      heading: 'Tunnels and lost signal',
      paragraphs: [
        'A stretch without signal counts as a straight line and is drawn dashed. If the road was longer, correct the distance and give a reason. The report shows both figures.',
      ],
    },
    {
      heading: 'If you forget Start or Stop',
      paragraphs: [
        'Add a missed trip manually from the Logbook. With auto-pause on, a trip pauses after 15 minutes without movement and resumes when you drive on. After a pause of more than 2 hours, further driving becomes a separate trip.',
      ],
    },
  ],
};

export const automation: HelpArticle = {
  title: 'Start with Bluetooth',
  summary: 'Let the car start and stop your trips.',
  sections: [
    {
      heading: 'First, in Veilogg',
      paragraphs: [
        'Switch on “Start and stop by link” in the phone app’s Settings. Any app or web page that opens these links can then start or stop a trip:',
      ],
      bullets: ['veilogg://trip/start', 'veilogg://trip/stop'],
    },
    {
      heading: 'On iPhone',
      steps: [
        'Open Shortcuts, go to Automation and add a new one.',
        'Choose Bluetooth, then your car, “Is Connected” and “Run Immediately”.',
        'Add the action “Open URLs”, and enter the start link.',
        'Make a second automation for “Is Disconnected”, with the stop link.',
      ],
    },
    {
      heading: 'On Android',
      steps: [
        'Use an automation app that can open links, such as MacroDroid or Tasker.',
        'As the trigger, choose that your car’s Bluetooth connects.',
        'As the action, open the start link.',
        'Make a second rule for when it disconnects, with the stop link.',
      ],
    },
    {
      heading: 'Good to know',
      paragraphs: [
        'The link opens Veilogg, so the phone may ask to be unlocked first. Try it once while parked.',
        'You can also touch and hold the app’s icon to start or stop a trip.',
      ],
    },
  ],
};
