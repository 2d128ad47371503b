export const en = {
  label: 'The route of the trip',
  title: 'Map',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  notUploaded: 'The route is not uploaded yet. Open Veilogg on the phone that recorded it.',
  loadFailed: 'The route could not be loaded.',
};
