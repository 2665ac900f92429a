export const SPECIALTIES = {
  spineSurgeon: 'Spine surgeon',
  neurosurgeon: 'Neurosurgeon',
  painSpecialist: 'Pain specialist',
  physicalTherapist: 'Physical therapist',
};

export const RADII_KM = [5, 10, 25, 50];
