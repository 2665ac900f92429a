export { ExerciseScreen } from './exercise-screen';
export { ExercisesScreen } from './exercises-screen';
