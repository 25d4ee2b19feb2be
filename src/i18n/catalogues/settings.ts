import { defineCatalogue } from '../defineCatalogue';

export const settings = defineCatalogue({
  en: {
    preferences: 'Preferences',
    language: 'Language',
    theme: 'Theme',
    themeSystem: 'System',
    themeLight: 'Light',
    themeDark: 'Dark',
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Your groups and progress stay in your account. Their copy on this phone is removed.',
    signOutUnsynced_one:
      '{{count}} page you logged has not been sent yet and will be lost. Connect to the internet first to keep it.',
    signOutUnsynced_other:
      '{{count}} pages you logged have not been sent yet and will be lost. Connect to the internet first to keep them.',
  },
  tr: {
    preferences: 'Tercihler',
    language: 'Dil',
    theme: 'Tema',
    themeSystem: 'Sistem',
    themeLight: 'Açık',
    themeDark: 'Koyu',
    account: 'Hesap',
    signOut: 'Çıkış yap',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutMessage:
      'Gruplarınız ve ilerlemeniz hesabınızda kalır. Bu telefondaki kopyaları silinir.',
    signOutUnsynced_one:
      'İşaretlediğiniz {{count}} sayfa henüz gönderilmedi ve kaybolacak. Korumak için önce internete bağlanın.',
    signOutUnsynced_other:
      'İşaretlediğiniz {{count}} sayfa henüz gönderilmedi ve kaybolacak. Korumak için önce internete bağlanın.',
  },
  ar: {
    preferences: 'التفضيلات',
    language: 'اللغة',
    theme: 'المظهر',
    themeSystem: 'حسب النظام',
    themeLight: 'فاتح',
    themeDark: 'داكن',
    account: 'الحساب',
    signOut: 'تسجيل الخروج',
    signOutTitle: 'تسجيل الخروج؟',
    signOutMessage: 'تبقى ختماتك وتقدّمك في حسابك، وتُحذف نسختها من هذا الهاتف.',
    signOutUnsynced_zero:
      'صفحات سجّلتها ولم تُرسل بعد (عددها {{count}}) ستضيع. اتصل بالإنترنت أولًا للاحتفاظ بها.',
    signOutUnsynced_one:
      'صفحات سجّلتها ولم تُرسل بعد (عددها {{count}}) ستضيع. اتصل بالإنترنت أولًا للاحتفاظ بها.',
    signOutUnsynced_two:
      'صفحات سجّلتها ولم تُرسل بعد (عددها {{count}}) ستضيع. اتصل بالإنترنت أولًا للاحتفاظ بها.',
    signOutUnsynced_few:
      'صفحات سجّلتها ولم تُرسل بعد (عددها {{count}}) ستضيع. اتصل بالإنترنت أولًا للاحتفاظ بها.',
    signOutUnsynced_many:
      'صفحات سجّلتها ولم تُرسل بعد (عددها {{count}}) ستضيع. اتصل بالإنترنت أولًا للاحتفاظ بها.',
    signOutUnsynced_other:
      'صفحات سجّلتها ولم تُرسل بعد (عددها {{count}}) ستضيع. اتصل بالإنترنت أولًا للاحتفاظ بها.',
  },
  de: {
    preferences: 'Einstellungen',
    language: 'Sprache',
    theme: 'Darstellung',
    themeSystem: 'System',
    themeLight: 'Hell',
    themeDark: 'Dunkel',
    account: 'Konto',
    signOut: 'Abmelden',
    signOutTitle: 'Abmelden?',
    signOutMessage:
      'Deine Gruppen und dein Fortschritt bleiben in deinem Konto. Die Kopie auf diesem Handy wird entfernt.',
    signOutUnsynced_one:
      '{{count}} eingetragene Seite wurde noch nicht gesendet und geht verloren. Verbinde dich zuerst mit dem Internet, um sie zu behalten.',
    signOutUnsynced_other:
      '{{count}} eingetragene Seiten wurden noch nicht gesendet und gehen verloren. Verbinde dich zuerst mit dem Internet, um sie zu behalten.',
  },
  es: {
    preferences: 'Preferencias',
    language: 'Idioma',
    theme: 'Tema',
    themeSystem: 'Sistema',
    themeLight: 'Claro',
    themeDark: 'Oscuro',
    account: 'Cuenta',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage:
      'Tus grupos y tu progreso siguen en tu cuenta. Se borra su copia en este teléfono.',
    signOutUnsynced_one:
      '{{count}} página anotada aún no se ha enviado y se perderá. Conéctate primero a internet para conservarla.',
    signOutUnsynced_other:
      '{{count}} páginas anotadas aún no se han enviado y se perderán. Conéctate primero a internet para conservarlas.',
  },
  ja: {
    preferences: '設定',
    language: '言語',
    theme: 'テーマ',
    themeSystem: 'システム',
    themeLight: 'ライト',
    themeDark: 'ダーク',
    account: 'アカウント',
    signOut: 'ログアウト',
    signOutTitle: 'ログアウトしますか？',
    signOutMessage: 'グループと進捗はアカウントに残ります。この端末のデータは削除されます。',
    signOutUnsynced_other:
      '記録した{{count}}ページが未送信のため失われます。残すには先にインターネットに接続してください。',
  },
});
