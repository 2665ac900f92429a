interface NormRow {
  fromAge: number;
  female: number;
  male: number;
  unspecified: number;
}

/** Mean comfortable speed in m/s: Bohannon and Williams Andrews, Physiotherapy 2011;97:182. */
export const SPEED_MEANS: NormRow[] = [
  { fromAge: 18, female: 1.341, male: 1.358, unspecified: 1.35 },
  { fromAge: 30, female: 1.337, male: 1.433, unspecified: 1.39 },
  { fromAge: 40, female: 1.39, male: 1.434, unspecified: 1.41 },
  { fromAge: 50, female: 1.313, male: 1.433, unspecified: 1.37 },
  { fromAge: 60, female: 1.241, male: 1.339, unspecified: 1.29 },
  { fromAge: 70, female: 1.132, male: 1.262, unspecified: 1.2 },
  { fromAge: 80, female: 0.943, male: 0.968, unspecified: 0.96 },
];

/** Mean daily steps counted by phone: the data release of Althoff et al., Nature 2017;547. */
export const STEP_MEANS: NormRow[] = [
  { fromAge: 18, female: 4551, male: 5649, unspecified: 5100 },
  { fromAge: 20, female: 4803, male: 6074, unspecified: 5438 },
  { fromAge: 30, female: 4342, male: 5724, unspecified: 5033 },
  { fromAge: 40, female: 4172, male: 5507, unspecified: 4840 },
  { fromAge: 50, female: 3985, male: 5297, unspecified: 4641 },
  { fromAge: 60, female: 3606, male: 4922, unspecified: 4264 },
  { fromAge: 70, female: 2990, male: 4155, unspecified: 3572 },
];
