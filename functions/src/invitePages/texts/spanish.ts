import type { PageTexts } from './pageTexts';

export const spanish: PageTexts = {
  inviteTitle: 'Leamos juntos',
  openApp: 'Abrir en Halqa',
  installTitle: '¿Aún no tienes Halqa?',
  installHint:
    'Instálala gratis. Después vuelve a abrir este enlace o elige «Usar un código» en Grupos.',
  notFound: 'Esta página no existe. Si abriste una invitación, pide el enlace otra vez.',
  publisher: 'Responsable',
  deletionHint:
    'En la aplicación, abre Más y elige «Eliminar la cuenta». También puedes hacerlo aquí: te enviaremos un código por correo para confirmar que la cuenta es tuya.',
  deletedData:
    'Tu nombre, correo, historial de lectura, insignias, marcadores, notificaciones, opiniones y denuncias se borran de inmediato.',
  deletionDone:
    'Ya no hay ninguna cuenta de Halqa con esta dirección. Desinstala la aplicación para borrar también los datos de tu teléfono.',
  privacy: [
    {
      heading: 'En resumen',
      text: 'Halqa es gratuita. No muestra anuncios, no te rastrea y no vende datos.',
    },
    {
      heading: 'Qué guardamos',
      text: 'Tu correo, nombre, idioma y tema, y un identificador aleatorio de tu instalación. Tus grupos, partes, páginas leídas, días de lectura, insignias, posición de lectura, marcadores y plan. Tus notificaciones, las personas que bloqueas y las opiniones y denuncias que envías. Solo los usamos para ofrecerte Halqa y evitar abusos. Pueden indicar tu religión y los das de forma voluntaria.',
    },
    {
      heading: 'Qué ven los demás',
      text: 'Los miembros de tus grupos ven tu nombre, tus partes y tu progreso, nunca tu correo. Cualquier persona con sesión iniciada puede ver el nombre, la descripción, el progreso y el creador de un grupo público, y unirse a él.',
    },
    {
      heading: 'Tu ubicación',
      text: 'Los horarios de oración se calculan en tu teléfono. Tu ubicación nunca se nos envía.',
    },
    {
      heading: 'Proveedores',
      text: 'Las cuentas y los datos se guardan en Google Firebase, que puede tratarlos fuera de tu país. Un proveedor de correo entrega los códigos de acceso. Estos proveedores, y el servidor desde el que escuchas o descargas recitaciones, ven tu dirección IP.',
    },
    {
      heading: 'Cuánto tiempo',
      text: 'Hasta que elimines tu cuenta. Las partes que terminaste quedan después en sus grupos, sin tu nombre. Los registros técnicos se conservan un tiempo limitado. Cuando pides un código, guardamos un hash de tu dirección IP durante un día, aproximadamente, para evitar abusos.',
    },
    {
      heading: 'Tus derechos',
      text: 'En la aplicación puedes cambiar tu nombre y eliminar tu cuenta. Para pedir una copia de tus datos o su corrección, oponerte o retirar tu consentimiento, escribe a la dirección de abajo. También puedes reclamar ante tu autoridad de protección de datos.',
    },
  ],
  terms: [
    {
      heading: 'Uso de Halqa',
      text: 'Usar Halqa es gratis. No compartas tus datos de acceso. Los menores necesitan el permiso de su madre, padre o tutor.',
    },
    {
      heading: 'Respeto a los demás',
      text: 'Los nombres, títulos y descripciones no pueden ser ofensivos, engañosos, ilícitos ni publicitarios, ni incitar al odio. No se tolera el acoso. Eres responsable de lo que escribes y nos permites mostrarlo a las personas a las que va dirigido.',
    },
    {
      heading: 'Denuncias',
      text: 'En la aplicación puedes denunciar un grupo o a un miembro y bloquear a una persona. Un grupo público denunciado por tres usuarios se oculta de Descubrir hasta que lo revisemos. Podemos retirar contenido y cerrar cuentas que incumplan estas condiciones.',
    },
    {
      heading: 'Horarios y textos',
      text: 'Los horarios de oración y las fechas de la hégira pueden diferir de los de tu mezquita; en caso de duda, sigue a tu mezquita. Las traducciones transmiten significados y no sustituyen al texto árabe. Las fuentes figuran en la aplicación.',
    },
    {
      heading: 'Disponibilidad',
      text: 'Trabajamos con cuidado, pero no podemos garantizar que Halqa esté siempre disponible o libre de errores. Tus derechos legales no se ven afectados.',
    },
    {
      heading: 'Baja y cambios',
      text: 'Puedes eliminar tu cuenta en cualquier momento. Los cambios de estas condiciones se publican en esta página.',
    },
  ],
};
