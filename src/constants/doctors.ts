export const SPECIALTIES = {
  spineSurgeon: 'Spine surgeon',
  neurosurgeon: 'Neurosurgeon',
  painSpecialist: 'Pain specialist',
  physicalTherapist: 'Physical therapist',
};

export const RADII_KM = { 5: '5 km', 10: '10 km', 25: '25 km', 50: '50 km' };
