<p class="secondary">These terms apply to the Pafta app, operated by {{ settings.operator_name }}.</p>
<section class="card">
  <h2>For information only</h2>
  <p>Pafta is independent of any official body. A result or report is not a zoning certificate, and is not legal or investment advice. Plans are amended, and courts may stay or annul them. Before you buy, sell or build, confirm the status with the municipality and the land registry.</p>
  <p>Floor areas are estimates and 3D buildings are illustrations. Anything marked as sample data is not the official plan.</p>
</section>
<section class="card">
  <h2>Queries and credits</h2>
  <ul>
    <li>A new installation has three free queries.</li>
    <li>One query opens one old parcel for 24 hours, with its map, report, card and 3D view. A parcel that is not found costs nothing.</li>
    <li>A query is taken from your subscription first, then from free queries, then from credits.</li>
    <li>Credits are bought once and never expire. Sign in to keep them when you change phones.</li>
  </ul>
</section>
<section class="card">
  <h2>Subscriptions</h2>
  <ul>
    <li>Starter includes 30 queries a month, Professional 100, and VIP has no limit. Unused queries do not carry over.</li>
    <li>A subscription lasts one month and renews automatically, at the price shown in the store, until you cancel it there.</li>
    <li>Payments and refunds are handled by the App Store or Google Play. Deleting your account or the app does not cancel a subscription.</li>
  </ul>
</section>
<section class="card">
  <h2>Listings, requests and alerts</h2>
  <p>A listing is not a binding offer, and its price and availability may change. When you send a buyer request, you ask us to contact you about it. An alert may be late or may not arrive, so do not rely on alerts for a legal deadline.</p>
</section>
<section class="card">
  <h2>Your use</h2>
  <p>You may share reports and cards, including with clients, as long as their disclaimer stays on them. Do not disrupt the service or bypass its charges. These terms do not limit your rights as a consumer.</p>
  <p>Questions: {{ contact_link }}</p>
</section>
