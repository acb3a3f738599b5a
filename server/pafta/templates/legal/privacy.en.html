<p class="secondary">Pafta is operated by {{ settings.operator_name }}. You can look up parcels without an account. The app shows no advertising and contains no analytics of ours.</p>
<section class="card">
  <h2>What stays on your phone</h2>
  <ul>
    <li>Your queries and their history. They run on the phone, and we do not receive which parcels you look up.</li>
    <li>Your settings, and the name, firm and phone number that you may add to reports.</li>
    <li>Your location. It is read only if you allow it, to show you on the map, and is not sent to us.</li>
  </ul>
</section>
<section class="card">
  <h2>What we store if you sign in</h2>
  <ul>
    <li>Your email address, and a record of each signed-in device.</li>
    <li>Your credits and subscription, the transaction number of each purchase, and the time and kind of each query that you were charged for, without the parcel. We never receive card details.</li>
    <li>The parcels that you follow.</li>
    <li>If alerts are on: your device’s notification token, its language, and the alerts sent to it.</li>
    <li>Your buyer requests: name, phone number, purpose, budget, size, timing and the listing that you started from. Our staff read them, with your email address, to contact you.</li>
  </ul>
</section>
<section class="card">
  <h2>Technical data</h2>
  <p>The app contacts our server for listings and plan updates, also when you are signed out. Server logs record the IP address, the time and the requested address, which names a parcel if you open its link or stop following it. To limit abuse of sign-in codes, we keep a keyed hash of the email address and of the IP address for about a day. These pages set no cookies.</p>
</section>
<section class="card">
  <h2>Who else receives data</h2>
  <ul>
    <li>Our hosting and mail providers run the server and deliver your codes.</li>
    <li>Google provides the satellite map. It receives your IP address, device information and the area that you view, under its own privacy policy.</li>
    <li>Expo, and Apple or Google, deliver alerts. They receive the notification token and the alert, which names the parcel.</li>
    <li>Apple or Google handle payments.</li>
  </ul>
</section>
<section class="card">
  <h2>Deletion and your rights</h2>
  <p>We keep account data until you delete the account, in the app or <a href="/delete-account?lang={{ language }}">on this site</a>. Only transaction numbers remain, with no link to you, so that a purchase cannot be used twice. Logs and backups are removed when they expire.</p>
  <p>To see or correct your data, or to use your other rights under Law No. 6698 (KVKK), write to {{ contact_link }}.</p>
</section>
