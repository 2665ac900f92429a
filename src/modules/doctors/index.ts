export { DoctorsScreen } from './doctors-screen';
export { FavouritesScreen } from './favourites-screen';
export { ProviderScreen } from './provider-screen';
