/** Traditional second names and common spellings that the name tables do not cover. */
export const SURAH_ALIASES: Record<number, readonly string[]> = {
  1: ['Fateha', 'Al-Hamd', 'Elham', 'Umm al-Kitab', 'أم الكتاب', 'الحمد'],
  3: ['Ali Imran', 'Aal-e-Imran', 'Imran'],
  5: ['Maeda'],
  9: ["Bara'ah", "Bara'at", 'Berâe', 'براءة'],
  17: ['Bani Israil', 'Benî İsrâil', 'بني إسرائيل'],
  35: ["Al-Mala'ikah", 'Melâike', 'الملائكة'],
  36: ['Yasin-i Şerif', 'ياسين', 'ヤーシーン'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha-Mim Sajdah', 'حم السجدة'],
  47: ['Al-Qital', 'Mohammed', 'القتال'],
  56: ['Waqea'],
  67: ['Tabarak', 'Tebâreke', 'تبارك'],
  68: ['Nun', 'نون'],
  76: ['Ad-Dahr', 'Dehr', 'الدهر'],
  78: ['Amma', 'Amme', 'عم'],
  83: ['At-Tatfif', 'التطفيف'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'Elem Neşrah', 'الانشراح'],
  96: ['Iqra', 'اقرأ'],
  99: ['Az-Zilzal', 'الزلزال'],
  105: ['Elemtere'],
  111: ['Al-Lahab', 'Leheb', 'Tabbat', 'اللهب', 'تبت'],
  112: ['At-Tawhid', 'Kulhüvallah', 'التوحيد'],
};

/** Verses that readers know by name. */
export const NAMED_VERSES = [
  {
    surah: 2,
    verse: 255,
    names: [
      'Ayat al-Kursi',
      'Ayatul Kursi',
      'Âyetü’l-Kürsî',
      'Ayetel Kürsi',
      'Kursi',
      'Throne Verse',
      'Thronvers',
      'Aleya del Trono',
      'آية الكرسي',
      'アーヤトルクルスィー',
    ],
  },
  { surah: 2, verse: 285, names: ['Amana ar-Rasul', 'Âmenerrasûlü', 'Amenerresulü', 'آمن الرسول'] },
  { surah: 59, verse: 22, names: ['Hüvallahüllezî', 'Huwallahulladhi'] },
] as const;
