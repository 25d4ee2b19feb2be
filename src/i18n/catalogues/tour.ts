import { defineCatalogue } from '../defineCatalogue';

export const tour = defineCatalogue({
  en: {
    skip: 'Skip',
    next: 'Next',
    finish: 'Get started',
    position: 'Step {{step}} of {{stepCount}}',
    circleTitle: 'Finish the Quran together',
    circleText: 'Start a hatim, send the link to your family or mosque, and share out the 30 juz.',
    tapTitle: 'One tap for each page',
    tapText:
      'Take a juz and tap +1 as you read. Everyone sees the progress, and pages count even offline.',
    readTitle: 'Read and listen',
    readText: 'Read the mushaf or a translation, and follow the recitation word by word.',
    prayerTitle: 'Every prayer on time',
    prayerText: 'Prayer times for your town, the adhan and the Ramadan timetable, even offline.',
    habitTitle: 'A little every day',
    habitText:
      'One page a day keeps your streak. Set a plan, earn badges and let Halqa remind you.',
  },
  tr: {
    skip: 'Atla',
    next: 'İleri',
    finish: 'Başlayalım',
    position: 'Adım {{step}} / {{stepCount}}',
    circleTitle: 'Birlikte hatim indirin',
    circleText:
      'Bir hatim başlatın, bağlantıyı ailenize veya cemaatinize gönderin, 30 cüzü paylaşın.',
    tapTitle: 'Her sayfaya bir dokunuş',
    tapText:
      'Bir cüz alın, okudukça +1’e dokunun. İlerlemeyi herkes görür, internet yokken de hiçbir sayfa kaybolmaz.',
    readTitle: 'Okuyun ve dinleyin',
    readText: 'Mushaftan veya mealden okuyun, tilaveti kelime kelime takip edin.',
    prayerTitle: 'Her namaz vaktinde',
    prayerText:
      'Bulunduğunuz yerin namaz vakitleri, ezan ve Ramazan imsakiyesi; internet olmadan da.',
    habitTitle: 'Az da olsa her gün',
    habitText:
      'Günde bir sayfa serinizi sürdürür. Plan yapın, rozet kazanın, Halqa size hatırlatsın.',
  },
  ar: {
    skip: 'تخطٍّ',
    next: 'التالي',
    finish: 'لنبدأ',
    position: 'الخطوة {{step}} من {{stepCount}}',
    circleTitle: 'اختموا القرآن معًا',
    circleText: 'ابدأ ختمة، وأرسل الرابط إلى أهلك أو جماعة مسجدك، وتقاسموا الأجزاء الثلاثين.',
    tapTitle: 'لمسة لكل صفحة',
    tapText:
      'خذ جزءًا وسجّل كل صفحة تقرؤها بلمسة. يرى الجميع التقدّم، ولا تضيع صفحة إذا انقطع الاتصال.',
    readTitle: 'اقرأ واستمع',
    readText: 'اقرأ في المصحف أو مع التفسير، وتابع التلاوة كلمةً كلمة.',
    prayerTitle: 'كل صلاة في وقتها',
    prayerText: 'مواقيت الصلاة في مدينتك والأذان وإمساكية رمضان، حتى دون اتصال.',
    habitTitle: 'قليلٌ دائم',
    habitText: 'صفحة واحدة في اليوم تحفظ مداومتك. ضع خطة، واحصل على الأوسمة، ودع التطبيق يذكّرك.',
  },
  de: {
    skip: 'Überspringen',
    next: 'Weiter',
    finish: 'Los geht’s',
    position: 'Schritt {{step}} von {{stepCount}}',
    circleTitle: 'Den Koran gemeinsam lesen',
    circleText: 'Starte einen Hatim, lade Familie oder Gemeinde ein und verteile 30 Dschuz.',
    tapTitle: 'Einmal tippen pro Seite',
    tapText:
      'Nimm einen Dschuz und tippe beim Lesen auf +1. Alle sehen den Fortschritt. Es zählt auch offline.',
    readTitle: 'Lesen und zuhören',
    readText: 'Lies im Mushaf oder in der Übersetzung und folge der Rezitation Wort für Wort.',
    prayerTitle: 'Jedes Gebet zu seiner Zeit',
    prayerText: 'Gebetszeiten für deinen Ort, der Adhan und der Ramadan-Kalender, auch offline.',
    habitTitle: 'Jeden Tag ein wenig',
    habitText:
      'Eine Seite am Tag hält deine Serie. Mach einen Plan, sammle Abzeichen und lass dich erinnern.',
  },
  es: {
    skip: 'Omitir',
    next: 'Siguiente',
    finish: 'Empezar',
    position: 'Paso {{step}} de {{stepCount}}',
    circleTitle: 'Completa el Corán en grupo',
    circleText: 'Empieza un jatm, envía el enlace a tu familia o mezquita y reparte los 30 yuz.',
    tapTitle: 'Un toque por página',
    tapText:
      'Toma un yuz y toca +1 al leer. Todos ven el avance, y las páginas cuentan incluso sin conexión.',
    readTitle: 'Lee y escucha',
    readText: 'Lee el mushaf o una traducción y sigue la recitación palabra por palabra.',
    prayerTitle: 'Cada oración a su hora',
    prayerText:
      'Los horarios de tu ciudad, el adhan y el calendario de Ramadán, también sin conexión.',
    habitTitle: 'Un poco cada día',
    habitText:
      'Una página al día mantiene tu racha. Haz un plan, gana insignias y deja que Halqa te lo recuerde.',
  },
  ja: {
    skip: 'スキップ',
    next: '次へ',
    finish: 'はじめる',
    position: 'ステップ {{step}} / {{stepCount}}',
    circleTitle: 'みんなで読み通す',
    circleText:
      'ハトムを始めて家族やモスクの仲間にリンクを送り、クルアーンの30ジュズを分担しましょう。',
    tapTitle: '1ページごとに1タップ',
    tapText:
      'ジュズを選び、読むたびに「+1」をタップ。進み具合は全員に伝わり、オフラインでも記録は失われません。',
    readTitle: '読む、聴く',
    readText: 'ムスハフや翻訳を読み、読誦を一語ずつ追いながら聴けます。',
    prayerTitle: '礼拝の時刻を逃さない',
    prayerText: 'お住まいの地域の礼拝時刻、アザーン、ラマダーンの時刻表をオフラインでも。',
    habitTitle: '毎日少しずつ',
    habitText: '1日1ページで連続記録が続きます。計画を立て、バッジを集め、リマインダーも使えます。',
  },
});
