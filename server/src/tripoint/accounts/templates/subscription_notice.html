<h2>If you have a subscription</h2>
<p>
  It continues until you cancel it in
  <a href="https://apps.apple.com/account/subscriptions">the App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>. You can still
  restore a purchase in the app without an account.
</p>
