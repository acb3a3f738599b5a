<p class="secondary">Pafta, {{ settings.operator_name }} tarafından işletilir. Parsel sorgulamak için hesap gerekmez. Uygulama reklam göstermez ve bize ait bir analiz aracı içermez.</p>
<section class="card">
  <h2>Telefonunuzda kalanlar</h2>
  <ul>
    <li>Sorgularınız ve sorgu geçmişiniz. Sorgular telefonda çalışır; hangi parselleri sorguladığınız bize ulaşmaz.</li>
    <li>Ayarlarınız ile raporlara ekleyebileceğiniz ad, firma ve telefon numarası.</li>
    <li>Konumunuz. Yalnızca izin verirseniz, sizi haritada göstermek için okunur ve bize gönderilmez.</li>
  </ul>
</section>
<section class="card">
  <h2>Giriş yaparsanız sakladıklarımız</h2>
  <ul>
    <li>E-posta adresiniz ve giriş yapılan her cihaz için bir kayıt.</li>
    <li>Kredileriniz ve aboneliğiniz, her satın alımın işlem numarası ve hakkınızdan düşülen her sorgunun zamanı ile türü (parsel bilgisi olmadan). Kart bilgileriniz bize ulaşmaz.</li>
    <li>Takip ettiğiniz parseller.</li>
    <li>Bildirimler açıksa cihazınızın bildirim anahtarı, dili ve cihaza gönderilen bildirimler.</li>
    <li>Alıcı talepleriniz: ad, telefon numarası, amaç, bütçe, büyüklük, zamanlama ve talebi başlattığınız ilan. Ekibimiz sizinle iletişim kurmak için bunları e-posta adresinizle birlikte görür.</li>
  </ul>
</section>
<section class="card">
  <h2>Teknik veriler</h2>
  <p>Uygulama, giriş yapmamış olsanız da ilanlar ve plan güncellemeleri için sunucumuza bağlanır. Sunucu kayıtlarında IP adresi, zaman ve istenen adres bulunur; bir parselin bağlantısını açtığınızda veya takibini bıraktığınızda bu adres parseli içerir. Giriş kodlarının kötüye kullanımını sınırlamak için e-posta ve IP adresinin anahtarlı özetini yaklaşık bir gün saklarız. Bu sayfalar çerez kullanmaz.</p>
</section>
<section class="card">
  <h2>Verileri başka kimler alır</h2>
  <ul>
    <li>Barındırma ve e-posta sağlayıcılarımız sunucuyu çalıştırır ve kodlarınızı iletir.</li>
    <li>Uydu haritasını Google sağlar. IP adresinizi, cihaz bilgilerinizi ve görüntülediğiniz alanı kendi gizlilik politikası kapsamında alır.</li>
    <li>Bildirimleri Expo ile Apple veya Google iletir. Bildirim anahtarını ve parselin adını içeren bildirimi alırlar.</li>
    <li>Ödemeleri Apple veya Google yürütür.</li>
  </ul>
</section>
<section class="card">
  <h2>Silme ve haklarınız</h2>
  <p>Hesap verilerinizi, hesabınızı uygulamadan veya <a href="/delete-account?lang={{ language }}">bu siteden</a> silene kadar saklarız. Bir satın alımın iki kez kullanılmaması için yalnızca işlem numaraları, sizinle ilişkilendirilmeden kalır. Kayıtlar ve yedekler süreleri dolduğunda silinir.</p>
  <p>Verilerinizi görmek, düzeltmek veya 6698 sayılı Kanun’dan (KVKK) doğan diğer haklarınızı kullanmak için {{ contact_link }} adresine yazın.</p>
</section>
