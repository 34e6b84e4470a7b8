type Point = [lat: number, lng: number];

/** Provinces that are not named after their capital. */
export const CAPITALS: Record<string, string> = {
  Hatay: 'Antakya',
  Kocaeli: 'İzmit',
  Sakarya: 'Adapazarı',
};

/**
 * Model-placed points for districts that the sources lack, misplace or mark in an empty middle:
 * the town centre first, then neighbourhoods near the district's edges.
 */
export const DISTRICT_POINTS: Record<string, Point[]> = {
  'Gaziantep/Şahinbey': [[37.055, 37.375]],
  'İstanbul/Ataşehir': [
    [40.992, 29.122],
    [40.978, 29.11],
    [40.968, 29.112],
    [40.997, 29.077],
  ],
  'İstanbul/Avcılar': [
    [40.98, 28.721],
    [41.05, 28.7],
  ],
  'İstanbul/Bakırköy': [
    [40.979, 28.873],
    [40.962, 28.825],
    [40.977, 28.79],
  ],
  'İstanbul/Beşiktaş': [
    [41.043, 29.006],
    [41.048, 29.026],
  ],
  'İstanbul/Beykoz': [
    [41.133, 29.096],
    [41.092, 29.092],
  ],
  'İstanbul/Beyoğlu': [
    [41.033, 28.977],
    [41.024, 28.976],
    [41.036, 28.987],
    [41.044, 28.948],
  ],
  'İstanbul/Çatalca': [
    [41.143, 28.462],
    [41.41, 28.185],
    [41.33, 28.11],
  ],
  'İstanbul/Eyüpsultan': [
    [41.048, 28.933],
    [41.079, 28.944],
    [41.181, 28.888],
  ],
  'İstanbul/Fatih': [
    [41.017, 28.947],
    [41.031, 28.947],
    [41.002, 28.931],
  ],
  'İstanbul/Gaziosmanpaşa': [
    [41.059, 28.914],
    [41.079, 28.897],
  ],
  'İstanbul/Kadıköy': [
    [40.99, 29.027],
    [41.004, 29.036],
    [40.977, 29.058],
    [40.977, 29.088],
    [40.957, 29.091],
  ],
  'İstanbul/Kartal': [
    [40.889, 29.187],
    [40.915, 29.215],
  ],
  'İstanbul/Maltepe': [
    [40.924, 29.131],
    [40.947, 29.11],
  ],
  'İstanbul/Pendik': [
    [40.878, 29.234],
    [40.925, 29.305],
  ],
  'İstanbul/Sarıyer': [
    [41.168, 29.056],
    [41.088, 29.054],
  ],
  'İstanbul/Şişli': [
    [41.06, 28.987],
    [41.049, 28.991],
    [41.067, 28.998],
  ],
  'İstanbul/Tuzla': [
    [40.816, 29.302],
    [40.828, 29.355],
    [40.9, 29.37],
    [40.925, 29.415],
  ],
  'İstanbul/Üsküdar': [
    [41.026, 29.015],
    [41.011, 29.05],
    [41.005, 29.068],
  ],
  'Kayseri/Melikgazi': [[38.715, 35.495]],
  'Kocaeli/Çayırova': [[40.825, 29.378]],
  'Muğla/Menteşe': [[37.215, 28.364]],
  'Samsun/19 Mayıs': [[41.497, 36.076]],
  'Şanlıurfa/Eyyübiye': [[37.135, 38.795]],
  'Tekirdağ/Ergene': [[41.215, 27.74]],
  'Tekirdağ/Süleymanpaşa': [[40.978, 27.512]],
  'Trabzon/Ortahisar': [[41.004, 39.722]],
};
