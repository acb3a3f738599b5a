<p class="secondary">Bu koşullar, {{ settings.operator_name }} tarafından işletilen Pafta uygulaması için geçerlidir.</p>
<section class="card">
  <h2>Yalnızca bilgi amaçlıdır</h2>
  <p>Pafta hiçbir resmî kuruma bağlı değildir. Sonuçlar ve raporlar imar durumu belgesi yerine geçmez; hukuki görüş veya yatırım tavsiyesi değildir. Planlar değişebilir, mahkemeler yürütmeyi durdurabilir veya planı iptal edebilir. Alım, satım veya inşaat öncesinde durumu belediyeden ve tapu müdürlüğünden doğrulayın.</p>
  <p>İnşaat alanları tahminîdir, 3B yapılar temsilîdir. Örnek veri olarak işaretlenen içerik resmî plan değildir.</p>
</section>
<section class="card">
  <h2>Sorgular ve krediler</h2>
  <ul>
    <li>Yeni bir kurulumda üç ücretsiz sorgu bulunur.</li>
    <li>Bir sorgu, bir eski parseli haritası, raporu, kartı ve 3B görünümüyle 24 saat açar. Bulunamayan parsel için hak düşülmez.</li>
    <li>Sorgu önce aboneliğinizden, sonra ücretsiz sorgulardan, en son kredilerden düşülür.</li>
    <li>Krediler bir kez satın alınır ve süresi dolmaz. Telefon değiştirdiğinizde korumak için giriş yapın.</li>
  </ul>
</section>
<section class="card">
  <h2>Abonelikler</h2>
  <ul>
    <li>Başlangıç ayda 30, Profesyonel ayda 100 sorgu içerir; VIP sınırsızdır. Kullanılmayan sorgular sonraki aya devretmez.</li>
    <li>Abonelik bir ay sürer ve siz mağazadan iptal edene kadar mağazada gösterilen fiyatla otomatik yenilenir.</li>
    <li>Ödeme ve iadeleri App Store veya Google Play yürütür. Hesabı veya uygulamayı silmek aboneliği iptal etmez.</li>
  </ul>
</section>
<section class="card">
  <h2>İlanlar, talepler ve bildirimler</h2>
  <p>İlanlar bağlayıcı teklif değildir; fiyat ve satış durumu değişebilir. Alıcı talebi gönderdiğinizde bu konuda sizinle iletişim kurmamızı istemiş olursunuz. Bildirimler gecikebilir veya ulaşmayabilir; yasal süreler için bildirimlere güvenmeyin.</p>
</section>
<section class="card">
  <h2>Kullanımınız</h2>
  <p>Raporları ve kartları, üzerlerindeki uyarı korunmak şartıyla müşterileriniz dâhil başkalarıyla paylaşabilirsiniz. Hizmeti aksatmayın ve ücretlendirmeyi aşmaya çalışmayın. Bu koşullar tüketici olarak haklarınızı sınırlamaz.</p>
  <p>Sorularınız için: {{ contact_link }}</p>
</section>
