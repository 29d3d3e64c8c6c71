import type { Coordinates } from '@/src/lib/coordinates';
import { useLanguage } from '@/src/i18n/use-language';
import { fontFamilies } from '@/src/theme/typography';

export interface Point {
  x: number;
  y: number;
}

/** The coordinates at point (0, 0) of the drawing. */
const ORIGIN: Coordinates = { lat: 25.3, lng: 51.525 };
const PIXELS_PER_DEGREE = { lat: 4000, lng: 3600 };
const PALETTE = {
  land: '#F6EFE4',
  street: '#FFFFFF',
  casing: '#E6D9C6',
  highway: '#FCD9A4',
  water: '#BFE0EC',
  park: '#CFE5BF',
  label: '#76503D',
};

const SEA =
  'M-20 -2000L0 -420Q22 -370 -4 -330Q-10 -300 30 -305Q110 -320 108 -275Q95 -245 40 -255Q5 -235 12 -190Q35 -150 46 -105Q52 -72 22 -62Q-24 -48 -18 -8Q-10 38 40 36Q62 34 66 8L76 -26L90 -22L84 30Q100 56 150 42Q230 20 300 70Q380 200 310 420L330 2000H4000V-2000Z';
const RING_ROADS = [
  'M-24 4Q-50 70 10 84Q60 92 74 52',
  'M-30 -34Q-98 10 -66 86Q-20 140 70 116Q112 98 112 58',
  'M-6 -118Q-150 -90 -140 50Q-120 180 30 186Q150 176 170 52',
];
const STREETS = [
  'M-24 10L-400 -20',
  'M-22 -40L-400 -190',
  'M40 46L110 420',
  'M-100 -420Q-70 -200 -30 -60',
  'M-66 60L-400 130',
  'M4 40L-10 420',
];
const HIGHWAYS = [
  'M-30 -440Q-30 -260 -8 -180Q12 -120 -14 -70Q-36 -40 -28 -2Q-16 48 42 46Q110 66 160 54Q250 50 290 160',
  'M-260 -600Q-200 -200 -170 -20Q-150 180 -20 300L200 700',
  'M-10 70L-600 420',
];
const PARKS = [
  { x: -58, y: -40, width: 20, height: 56 },
  { x: 48, y: 14, width: 16, height: 18 },
  { x: 14, y: -86, width: 22, height: 14 },
  { x: -330, y: 140, width: 56, height: 44 },
  { x: -52, y: 140, width: 30, height: 22 },
];
const LABELS = [
  { x: -52, y: -350, en: 'Lusail', ar: 'لوسيل' },
  { x: 62, y: -278, en: 'The Pearl', ar: 'اللؤلؤة' },
  { x: -26, y: -222, en: 'Katara', ar: 'كتارا' },
  { x: -30, y: -100, en: 'West Bay', ar: 'الخليج الغربي' },
  { x: -104, y: -14, en: 'Al Bidda', ar: 'البدع' },
  { x: -98, y: 84, en: 'Al Sadd', ar: 'السد' },
  { x: 32, y: 72, en: 'Souq Waqif', ar: 'سوق واقف' },
  { x: 62, y: 146, en: 'Najma', ar: 'نجمة' },
  { x: -220, y: 170, en: 'Al Waab', ar: 'الوعب' },
  { x: 108, y: -64, en: 'Doha Bay', ar: 'خليج الدوحة' },
];

export function toPoint({ lat, lng }: Coordinates): Point {
  return { x: (lng - ORIGIN.lng) * PIXELS_PER_DEGREE.lng, y: (ORIGIN.lat - lat) * PIXELS_PER_DEGREE.lat };
}

export function toCoordinates({ x, y }: Point): Coordinates {
  return { lat: ORIGIN.lat - y / PIXELS_PER_DEGREE.lat, lng: ORIGIN.lng + x / PIXELS_PER_DEGREE.lng };
}

/** A schematic Doha, not survey data. Renders inside an `svg` element. */
export function DohaDrawing() {
  const language = useLanguage();
  const roads = [...RING_ROADS, ...STREETS].join('');
  return (
    <g fill="none" strokeLinecap="round">
      <pattern id="city-blocks" width={26} height={19} patternUnits="userSpaceOnUse" patternTransform="rotate(-18)">
        <rect width={26} height={19} fill={PALETTE.land} stroke={PALETTE.street} strokeWidth={1.4} />
      </pattern>
      <rect x={-4000} y={-2000} width={8000} height={4000} fill="url(#city-blocks)" />
      <path d={SEA} fill={PALETTE.water} />
      {PARKS.map((park) => (
        <rect key={park.x} {...park} rx={6} fill={PALETTE.park} />
      ))}
      <path d={roads} stroke={PALETTE.casing} strokeWidth={6} />
      <path d={roads} stroke={PALETTE.street} strokeWidth={4} />
      <path d={HIGHWAYS.join('')} stroke={PALETTE.highway} strokeWidth={5} />
      <g
        fill={PALETTE.label}
        stroke={PALETTE.street}
        strokeWidth={2.5}
        strokeLinejoin="round"
        paintOrder="stroke"
        textAnchor="middle"
        fontSize={12}
        fontFamily={fontFamilies[language === 'ar' ? 'arabic' : 'latin'][500]}
      >
        {LABELS.map((label) => (
          <text key={label.en} x={label.x} y={label.y}>
            {label[language]}
          </text>
        ))}
      </g>
    </g>
  );
}
