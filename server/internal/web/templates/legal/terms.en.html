{{template "legal-top" .}}
<h2>Your account</h2>
<p>By using Perambo you accept these terms. You must be at least 13, and have a parent’s or guardian’s permission if you are a minor. Keep one account, and don’t share your sign-in links or codes.</p>
<h2>Play safely</h2>
<p>Perambo is played in the real world. Watch your surroundings, never play while driving or cycling, and stay out of private or closed areas. No drop is worth a risk: skip any that you can’t reach safely.</p>
<h2>Coins and prizes</h2>
<ul>
  <li>Playing is free. Coins belong to one campaign, have no cash value and can’t be bought, sold or transferred.</li>
  <li>Each campaign’s organizer sets its rules, and supplies and hands over its prizes while stock lasts.</li>
  <li>You can claim prizes until 7 days after a campaign ends. A code that expires unused returns its coins.</li>
  <li>Apple and Google don’t sponsor any campaign and aren’t involved in one in any way.</li>
</ul>
<h2>Fair play</h2>
<p>Don’t fake your location, automate play or invite accounts of your own. An organizer can block a player who does, which cancels the prizes that they haven’t collected.</p>
<h2>Your content</h2>
<p>Your photos stay yours. Ask people before you photograph them. You let us store what you upload only to run the service.</p>
<h2>Organizers</h2>
<p>Organizers must hold the rights to what they upload, place drops only where the public may safely go, honor the prizes that they offer, and follow the laws on promotions that apply to them. We can end a campaign or withdraw organizer access that breaks these terms.</p>
<h2>The service</h2>
<p>Location, AR and connections depend on your phone and network, so we can’t promise that every drop works at all times. Nothing here limits the rights that consumer law gives you. When these terms change, the date above changes too.</p>
<h2>Contact</h2>
<p>Write to {{template "contact" .}}. You can <a href="/delete-account?lang=en">delete your account</a> at any time. Place names come from <a href="https://www.geonames.org">GeoNames</a>, under CC BY 4.0.</p>
{{template "bottom" .}}
