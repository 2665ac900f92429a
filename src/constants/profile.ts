export const SEXES = { female: 'Female', male: 'Male', unspecified: 'Prefer not to say' };

export const SPINE_REGIONS = {
  lumbar: 'Lower back',
  cervical: 'Neck',
  thoracic: 'Mid back',
  both: 'Lower back and neck',
};

export const CONDITIONS = {
  stenosis: 'Spinal stenosis (lower back)',
  herniation: 'Lumbar disc herniation',
  sciatica: 'Sciatica',
  spondylolisthesis: 'Spondylolisthesis',
  facetPain: 'Facet joint pain',
  discDegeneration: 'Worn discs or low back pain',
  neckPain: 'Neck pain or arthritis',
  radiculopathy: 'Cervical radiculopathy',
  myelopathy: 'Cervical myelopathy or neck stenosis',
  osteoporosis: 'Osteoporosis',
  scoliosis: 'Scoliosis',
  healedFusion: 'Healed fusion',
  recentFracture: 'Spinal fracture in the last 3 months',
  recentSurgery: 'Spine surgery in the last 3 months, or not yet cleared',
};
