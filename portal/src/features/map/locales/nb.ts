import type { en } from './en';

export const nb: typeof en = {
  label: 'Ruten for turen',
  title: 'Kart',
  zoomIn: 'Zoom inn',
  zoomOut: 'Zoom ut',
  notUploaded: 'Ruten er ikke lastet opp ennå. Åpne Veilogg på telefonen som registrerte den.',
  loadFailed: 'Ruten kunne ikke lastes inn.',
};
