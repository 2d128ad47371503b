// Mapbox's build for a strict Content-Security-Policy has the API of the default build, but no type declarations.
declare module 'mapbox-gl/dist/mapbox-gl-csp.js' {
  export { default } from 'mapbox-gl';
}
