export const SOURCE_URLS = {
  travelClassification:
    'https://www.skatteetaten.no/nn/rettskilder/type/handboker/skatte-abc/gjeldende/r-7-reise--avgrensning-mellom-arbeidsreiser-besoksreiser-og-yrkesreiser/',
  carAllowance: 'https://www.skatteetaten.no/nn/rettskilder/type/handboker/skatte-abc/gjeldende/b-6-bil--godtgjorelse/',
  nlod: 'https://data.norge.no/nlod/no/2.0',
  ccBy: 'https://creativecommons.org/licenses/by/4.0/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
};
