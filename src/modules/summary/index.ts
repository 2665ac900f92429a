export { QuestionsScreen } from './questions-screen';
export { SummaryScreen } from './summary-screen';
