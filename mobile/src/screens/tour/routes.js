import { TourScreen } from './TourScreen.jsx';

export const routes = [{ name: 'Tour', component: TourScreen }];
