import type { Language } from '../../../src/features/accounts/profile';

type MailTexts = { subject: string; instruction: string; warning: string };

const TEXTS: Record<Language, MailTexts> = {
  en: {
    subject: 'Your Halqa code',
    instruction: 'Enter this code in Halqa. It works once, within 10 minutes.',
    warning: 'Don’t give it to anyone. If you didn’t ask for it, you can ignore this e-mail.',
  },
  tr: {
    subject: 'Halqa kodunuz',
    instruction: 'Bu kodu Halqa’ya girin. Kod 10 dakika içinde bir kez kullanılabilir.',
    warning: 'Kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.',
  },
  ar: {
    subject: 'رمزك في حلقة',
    instruction: 'أدخل هذا الرمز في تطبيق حلقة. يصلح لمرة واحدة خلال 10 دقائق.',
    warning: 'لا تعطه لأحد. إن لم تطلبه فتجاهل هذه الرسالة.',
  },
  de: {
    subject: 'Dein Halqa-Code',
    instruction: 'Gib diesen Code in Halqa ein. Er gilt 10 Minuten und nur ein einziges Mal.',
    warning: 'Gib ihn nicht weiter. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.',
  },
  es: {
    subject: 'Tu código de Halqa',
    instruction: 'Escribe este código en Halqa. Sirve una sola vez, durante 10 minutos.',
    warning: 'No se lo des a nadie. Si no lo has pedido, puedes ignorar este correo.',
  },
  ja: {
    subject: 'Halqaの確認コード',
    instruction: 'このコードをHalqaに入力してください。10分以内に1回だけ使えます。',
    warning: '他の人には教えないでください。心当たりがない場合は、このメールを無視してください。',
  },
};

export function composeCodeMail(
  code: string,
  language: Language,
): { subject: string; text: string } {
  const { subject, instruction, warning } = TEXTS[language];
  return { subject: `${subject}: ${code}`, text: [instruction, code, warning].join('\n\n') };
}
