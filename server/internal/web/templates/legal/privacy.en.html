{{template "legal-top" .}}
<h2>What we store</h2>
<ul>
  <li><strong>Your account:</strong> email address, name, language and settings, the identifier from Google or Apple if you sign in with them, and your application if you ask to be an organizer.</li>
  <li><strong>Your play:</strong> campaigns joined, coins, quiz answers, prizes and invitations.</li>
  <li><strong>Your position when you complete a drop,</strong> to check that you were there, and when you start the demo, to place its drops around you. We don’t record your route, and never use location in the background.</li>
  <li><strong>Moment photos that you share,</strong> with their location data removed. Only you can fetch them from us. The camera is otherwise used on your phone alone.</li>
</ul>
<p>We use this to run the game that you asked for and to keep it fair. We don’t sell it or use it for advertising.</p>
<h2>Who sees it</h2>
<ul>
  <li>Organizers and their sponsors get totals, which identify nobody.</li>
  <li>The prize desk sees your name and prize when you show a code.</li>
  <li>If you work at a prize desk, the organizer sees your name and email address, and the desk sees who handed each prize over: your name, or your address if you have set no name. Our admins see the name and address on an organizer application.</li>
  <li>If your play looks impossible, such as crossing town in seconds, or many people you invite never play, the organizer sees your name, your balance and the reason, but no position. A person decides what follows.</li>
  <li>Google draws the map, and receives crash reports through Firebase Crashlytics. The reports hold device details, but not your name, address or position.</li>
  <li>The providers that host our servers and deliver our email process data on our behalf.</li>
</ul>
<h2>Preventing abuse</h2>
<p>An invitation pays once per person. To enforce that, each campaign keeps a keyed hash of the email addresses that joined it until its prizes close, 7 days after it ends, even if you delete your account. The demo never ends, so it keeps each hash for 7 days after you join it. The hash doesn’t show your address. To limit sign-in attempts, we also briefly keep hashes of email and IP addresses.</p>
<h2>Your choices</h2>
<p>We keep your data until you <a href="/delete-account?lang=en">delete your account</a>. In Account you can correct your name and export your data. You can withdraw location, camera and notification permissions in your phone’s settings.</p>
<h2>Contact</h2>
<p>For any question or request about your data, write to {{template "contact" .}}. You can also complain to your data protection authority.</p>
{{template "bottom" .}}
