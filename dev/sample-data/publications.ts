export type Frequency = "daily" | "weekly" | "monthly";

export interface Publication {
  title: string;
  description: string;
  price: string;
  frequency: Frequency;
  /** Copies of one edition that the main kiosk sells over the counter; 0 if it is not stocked. */
  demand: number;
}

type PublicationRow = [title: string, description: string, price: string, demand: number];

const ROWS: Record<Frequency, PublicationRow[]> = {
  daily: [
    ["Morning Courier", "National and city news, with the weekend supplement", "2.50", 34],
    ["Sports Daily", "Results, transfers and match reports", "1.80", 24],
    ["Harbour Gazette", "Local news, tides and notices", "1.60", 15],
    ["The Ledger Post", "Markets, companies and the economy", "3.20", 8],
    ["El Faro del Día", "Diario de información general", "2.00", 13],
    ["La Voz Atlántica", "Noticias de la región y opinión", "1.90", 6],
    ["Evening Lantern", "The late edition, with listings", "1.50", 0],
    ["Racing Wire", "Cards, form and tips for every meeting", "2.90", 0],
  ],
  weekly: [
    ["Puzzle Week", "Crosswords, sudoku and word searches", "2.20", 20],
    ["Screen Seven", "Seven days of television and streaming", "1.70", 26],
    ["Spotlight People", "Celebrities, royals and interviews", "2.60", 18],
    ["The Weekly Compass", "World affairs explained", "5.50", 9],
    ["Goalmouth", "Football features and posters", "3.40", 12],
    ["Corazón Abierto", "Famosos, moda y exclusivas", "2.40", 14],
    ["Motor Mart", "New and used car prices and road tests", "3.10", 7],
    ["Comet Comics", "Adventure strips for ages 7 to 12", "3.90", 10],
    ["Hearthside", "Short stories, knitting and recipes", "2.10", 8],
    ["Semana Política", "Análisis y reportajes", "4.50", 5],
    ["Angler's Line", "Sea and river fishing reports", "3.30", 0],
    ["The Jester", "Satire and cartoons", "3.00", 6],
    ["Farm & Field", "Prices, machinery and livestock", "3.80", 0],
    ["Stage Door", "Theatre, concerts and what is on", "2.80", 0],
    ["Lab Notes", "The week in science", "5.20", 0],
    ["Pasatiempos Ñandú", "Crucigramas y sopas de letras", "1.90", 0],
    ["Job Finder", "Vacancies, exams and courses", "1.40", 0],
    ["100% Basket", "Basketball scores and interviews", "2.90", 0],
  ],
  monthly: [
    ["Garden Life", "Planting plans for balconies and gardens", "5.90", 16],
    ["History Told", "Long reads from the ancient world to last century", "6.50", 14],
    ["Slow Kitchen", "Seasonal recipes and baking", "4.90", 20],
    ["Far Horizons", "Travel guides and photography", "6.20", 12],
    ["Atelier Mode", "Fashion, beauty and design", "5.00", 18],
    ["Casa Serena", "Decoración e ideas para el hogar", "4.50", 13],
    ["Pixel Quest", "Video game reviews and previews", "6.90", 9],
    ["Night Sky Guide", "Astronomy with a monthly star chart", "7.20", 6],
    ["Pedal & Chain", "Road and gravel cycling", "5.80", 8],
    ["Little Otters", "Stories, stickers and a toy for ages 3 to 6", "4.99", 15],
    ["Wild Planet", "Wildlife and conservation", "6.00", 10],
    ["Vida Plena", "Salud, nutrición y bienestar", "3.90", 9],
    ["Plume d'Or", "New fiction, poetry and book reviews", "7.50", 4],
    ["Turntable", "Records, reissues and hi-fi", "7.90", 5],
    ["Shutter Craft", "Cameras and photographic technique", "6.80", 0],
    ["Classic Wheels", "Restoring and driving vintage cars", "6.40", 0],
    ["Mainsail", "Yachts, dinghies and coastal cruising", "7.00", 0],
    ["Summit Trail", "Hiking routes and gear tests", "5.60", 0],
    ["Stitch & Purl", "Knitting and crochet patterns", "5.40", 0],
    ["Workbench", "Woodwork projects and tools", "6.10", 0],
    ["Model Junction", "Model railways and dioramas", "6.70", 0],
    ["Open Gambit", "Chess games, problems and theory", "5.90", 0],
    ["Wise Saver", "Pensions, mortgages and tax", "4.80", 0],
    ["New Parent", "Pregnancy and the first years", "4.20", 0],
    ["Paws & Whiskers", "Caring for dogs and cats", "4.40", 0],
    ["Butaca Roja", "Estrenos, críticas y cine clásico", "4.90", 0],
    ["Viñedo", "Vinos, bodegas y gastronomía", "6.00", 0],
    ["Stride", "Running plans and race calendar", "5.10", 0],
    ["Canvas & Clay", "Exhibitions, artists and craft", "8.00", 0],
    ["Circuit Maker", "Electronics and home computing", "7.40", 0],
    ["Wingspan Review", "Civil and historic aviation", "6.60", 0],
    ["Saddle Up", "Riding and horse care", "5.30", 0],
    ["Mind Matters Monthly", "Psychology for everyday life", "5.70", 0],
    ["Brick & Beam", "Architecture and self-build", "8.50", 0],
  ],
};

export const PUBLICATIONS: Publication[] = (["daily", "weekly", "monthly"] as const).flatMap(
  (frequency) =>
    ROWS[frequency].map(([title, description, price, demand]) => ({
      title,
      description,
      price,
      frequency,
      demand,
    })),
);

export function findPublication(title: string): Publication | undefined {
  return PUBLICATIONS.find((publication) => publication.title === title);
}
