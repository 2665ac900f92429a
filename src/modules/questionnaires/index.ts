export { LatestScores, QuestionnairesScreen } from './latest-scores';
export { QuestionnaireScreen } from './questionnaire-screen';
export { ResultsScreen } from './results-screen';
