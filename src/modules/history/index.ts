export { HistoryScreen } from './history-screen';
export { ImagingScreen } from './imaging-screen';
export { MedicationScreen } from './medication-screen';
