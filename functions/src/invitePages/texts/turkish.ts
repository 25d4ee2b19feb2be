import type { PageTexts } from './pageTexts';

export const turkish: PageTexts = {
  inviteTitle: 'Birlikte okuyalım',
  openApp: 'Halqa’da aç',
  installTitle: 'Halqa henüz yüklü değil mi?',
  installHint:
    'Ücretsiz yükleyin. Sonra bu bağlantıyı yeniden açın veya Gruplar’da “Kod gir” düğmesine dokunun.',
  notFound: 'Böyle bir sayfa yok. Bir davet açtıysanız bağlantıyı yeniden isteyin.',
  publisher: 'Yayıncı',
  deletionHint:
    'Uygulamada Diğer’i açıp “Hesabı sil”i seçin. Buradan da silebilirsiniz: hesabın size ait olduğunu doğrulamak için e-postayla bir kod göndeririz.',
  deletedData:
    'Adınız, e-posta adresiniz, okuma geçmişiniz, rozetleriniz, yer imleriniz, bildirimleriniz, geri bildirim ve şikâyetleriniz hemen silinir.',
  deletionDone:
    'Bu adresi kullanan bir Halqa hesabı artık yok. Telefonunuzdaki kopyayı da silmek için uygulamayı kaldırın.',
  privacy: [
    {
      heading: 'Kısaca',
      text: 'Halqa ücretsizdir. Reklam göstermez, sizi izlemez ve veri satmaz.',
    },
    {
      heading: 'Neleri saklıyoruz',
      text: 'E-posta adresiniz, adınız, diliniz, temanız ve kurulumunuza ait rastgele bir kimlik. Gruplarınız, aldığınız bölümler, okuduğunuz sayfalar ve günler, rozetleriniz, kaldığınız yer, yer imleriniz ve planınız. Bildirimleriniz, engellediğiniz kişiler, gönderdiğiniz geri bildirim ve şikâyetler. Bunları yalnızca Halqa’yı size sunmak ve kötüye kullanımı önlemek için kullanırız. Bu bilgiler inancınızı gösterebilir ve onları kendi isteğinizle verirsiniz.',
    },
    {
      heading: 'Başkaları neyi görür',
      text: 'Gruplarınızın üyeleri adınızı, bölümlerinizi ve ilerlemenizi görür; e-posta adresinizi asla görmez. Giriş yapan her kullanıcı, herkese açık bir grubun adını, açıklamasını, ilerlemesini ve kurucusunu görebilir ve gruba katılabilir.',
    },
    {
      heading: 'Konumunuz',
      text: 'Namaz vakitleri telefonunuzda hesaplanır. Konumunuz bize hiçbir zaman gönderilmez.',
    },
    {
      heading: 'Hizmet sağlayıcılar',
      text: 'Hesaplar ve veriler Google Firebase’de tutulur ve ülkenizin dışında işlenebilir. Giriş kodlarını bir e-posta sağlayıcısı iletir. Bu sağlayıcılar ile tilavet dinlediğiniz veya indirdiğiniz sunucu IP adresinizi görür.',
    },
    {
      heading: 'Ne kadar süre saklıyoruz',
      text: 'Hesabınızı silene kadar. Bitirdiğiniz bölümler bundan sonra adınız olmadan gruplarında kalır. Teknik kayıtlar sınırlı bir süre tutulur. Kod istediğinizde, kötüye kullanımı önlemek için IP adresinizin özetini (hash) yaklaşık bir gün saklarız.',
    },
    {
      heading: 'Haklarınız',
      text: 'Uygulamada adınızı değiştirebilir ve hesabınızı silebilirsiniz. Verilerinizin kopyası, düzeltme, itiraz veya rızanızı geri çekmek için aşağıdaki adrese yazın. Veri koruma kurumuna da başvurabilirsiniz.',
    },
  ],
  terms: [
    {
      heading: 'Halqa’yı kullanmak',
      text: 'Halqa’nın kullanımı ücretsizdir. Giriş bilgilerinizi kimseyle paylaşmayın. Çocukların veli izni alması gerekir.',
    },
    {
      heading: 'Başkalarına saygı',
      text: 'Adlar, grup başlıkları ve açıklamalar hakaret, nefret, yanıltma, hukuka aykırılık veya reklam içeremez. Tacize izin verilmez. Yazdıklarınızdan siz sorumlusunuz ve bunları ilgili kişilere göstermemize izin verirsiniz.',
    },
    {
      heading: 'Şikâyetler',
      text: 'Uygulamada bir grubu veya üyeyi şikâyet edebilir, bir kişiyi engelleyebilirsiniz. Üç kullanıcının şikâyet ettiği herkese açık bir grup, biz inceleyene kadar Keşfet’te gizlenir. Bu koşullara aykırı içerikleri kaldırabilir ve hesapları kapatabiliriz.',
    },
    {
      heading: 'Namaz vakitleri ve metinler',
      text: 'Namaz vakitleri ve hicri tarihler caminizinkinden farklı olabilir; tereddüt ederseniz caminize uyun. Mealler anlamı aktarır, Arapça metnin yerini tutmaz. Kaynaklar uygulamada belirtilmiştir.',
    },
    {
      heading: 'Hizmetin sürekliliği',
      text: 'Özenle çalışıyoruz, ancak Halqa’nın her zaman erişilebilir veya hatasız olacağını garanti edemeyiz. Yasal haklarınız saklıdır.',
    },
    {
      heading: 'Sona erme ve değişiklikler',
      text: 'Hesabınızı istediğiniz zaman silebilirsiniz. Bu koşullardaki değişiklikler bu sayfada yayımlanır.',
    },
  ],
};
