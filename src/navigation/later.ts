import { onDemand } from '../components/onDemand';

export const later = onDemand(() => import('./laterScreens'));
