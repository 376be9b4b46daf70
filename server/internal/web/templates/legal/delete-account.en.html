{{template "legal-top" .}}
<h2>In the app</h2>
<ol>
  <li>Open Perambo and go to <strong>Account</strong>.</li>
  <li>Tap <strong>Delete account</strong>.</li>
  <li>Confirm. It takes effect at once and can’t be undone.</li>
</ol>
<h2>Without the app</h2>
<p>Write to {{template "contact" .}} from your account’s email address, and ask us to delete it.</p>
<h2>What is deleted</h2>
<p>Your name, email address, sign-ins, positions, quiz answers and moment photos. You lose your coins, and prizes that you haven’t collected go back into stock.</p>
<h2>What stays</h2>
<ul>
  <li>Campaign totals, which no longer point to you.</li>
  <li>Campaigns that you organized, so that their players can finish.</li>
  <li>A keyed hash of your email address in each campaign that you joined, until its prizes close. The <a href="/privacy?lang=en">privacy policy</a> explains why.</li>
</ul>
{{template "bottom" .}}
