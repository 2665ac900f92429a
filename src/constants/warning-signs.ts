const ESCALATE =
  'Get emergency care now if it is getting worse quickly, affects both legs, or comes with bladder or bowel trouble, or if you have a neck problem and new trouble walking.';

/** Most urgent first. */
export const URGENCIES = {
  emergency: {
    title: 'Get emergency care now',
    action:
      'Call your local emergency number or go to an emergency department. Do not drive yourself, and do not wait to see if it passes.',
  },
  today: {
    title: 'Call your care team today',
    action: `If you cannot reach them, use an urgent care service. ${ESCALATE}`,
  },
  days: {
    title: 'Book a visit within days',
    action: `Tell your care team what has changed. ${ESCALATE}`,
  },
};

interface Sign {
  urgency: keyof typeof URGENCIES;
  text: string;
  /** Where the check lists it. Signs without a group come from other answers. */
  group?: 'anyone' | 'afterSurgery';
}

export const WARNING_SIGNS = {
  bladderBowel: {
    urgency: 'emergency',
    group: 'anyone',
    text: 'New trouble starting or controlling urine or bowels',
  },
  saddleNumbness: {
    urgency: 'emergency',
    group: 'anyone',
    text: 'New numbness around the genitals, anus or buttocks',
  },
  sexualSensation: { urgency: 'emergency', group: 'anyone', text: 'New loss of sexual feeling' },
  bothLegs: {
    urgency: 'emergency',
    group: 'anyone',
    text: 'New pain, weakness or numbness in both legs',
  },
  fastWeakness: {
    urgency: 'emergency',
    group: 'anyone',
    text: 'Arm or leg weakness that is getting worse quickly',
  },
  neckWalking: {
    urgency: 'emergency',
    group: 'anyone',
    text: 'New trouble walking, with a neck problem',
  },
  accidentOrChestPain: {
    urgency: 'emergency',
    group: 'anyone',
    text: 'Spine pain after a serious accident, or with chest pain',
  },
  breathing: {
    urgency: 'emergency',
    group: 'afterSurgery',
    text: 'Trouble breathing or swallowing after surgery',
  },
  fever: { urgency: 'today', group: 'anyone', text: 'Back or neck pain with a fever' },
  limbWeakness: { urgency: 'today', group: 'anyone', text: 'New weakness in an arm or leg' },
  nightPain: {
    urgency: 'today',
    group: 'anyone',
    text: 'New severe or constant night pain, with past cancer or unplanned weight loss',
  },
  wound: {
    urgency: 'today',
    group: 'afterSurgery',
    text: 'A hot, red or leaking wound after surgery',
  },
  calf: { urgency: 'today', group: 'afterSurgery', text: 'Calf pain or swelling after surgery' },
  fallAfterSurgery: { urgency: 'today', group: 'afterSurgery', text: 'A fall after surgery' },
  uncontrolledPain: {
    urgency: 'today',
    group: 'afterSurgery',
    text: 'Pain that medicines do not control after surgery',
  },
  clumsierHands: { urgency: 'days', text: 'Hands growing clumsier' },
  unsteadiness: { urgency: 'days', text: 'Growing unsteadiness' },
  numbness: { urgency: 'days', text: 'Growing numbness or tingling' },
  fall: { urgency: 'days', text: 'A new fall' },
  mjoaFall: { urgency: 'days', text: 'A lower mJOA score than last time' },
  walkingAlert: { urgency: 'days', text: 'A walking alert from this app' },
} satisfies Record<string, Sign>;
