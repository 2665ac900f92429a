export const NOT_MEDICAL_ADVICE =
  'This app does not replace professional medical advice. It cannot diagnose anything, and it cannot tell you that all is well.';

export const DISCLAIMER = [
  {
    title: 'Not medical advice',
    text: `${NOT_MEDICAL_ADVICE} If you are worried, contact your care team. In an emergency, call your local emergency number.`,
  },
  {
    title: 'Your records stay here',
    text: 'There is no account and no server. Your records are kept out of cloud backup, so an export that you save yourself is your only backup.',
  },
  {
    title: 'What can leave this phone',
    text: 'A PDF or export, when you share it. In Find a doctor, an address or city that you type goes to the phone’s map service to be located, a map loads the area it shows, and a search or directions go to your maps app. Medicine names are not looked up anywhere.',
  },
];
