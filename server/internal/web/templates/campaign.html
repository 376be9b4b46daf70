{{template "top" .}}
{{with .Campaign}}
<div class="cover{{if .HasEnded}} ended{{end}}">
  {{with .CoverURL}}<img src="{{.}}" alt="">{{else}}{{template "skyline"}}{{end}}
  <span class="status">{{.Status}}</span>
</div>
<p class="organizer">{{.OrganizerName}}</p>
<h1>{{.Name}}</h1>
{{if .HasEnded}}
<div class="panel">
  <h2>{{$.Text.HasEnded.Title}}</h2>
  <p class="hint">{{$.Text.HasEnded.Body}}</p>
</div>
{{template "actions" $}}
{{else}}
{{if not .IsDemo}}
<ul class="facts">
  <li>{{template "calendar-icon"}}{{.Dates}}</li>
  {{with .AreaName}}<li>{{template "pin-icon"}}{{.}}</li>{{end}}
  <li>{{template "coin-icon"}}{{.Coins}}</li>
</ul>
{{end}}
{{if .IsInvited}}<p class="invitation">{{$.Text.Invited}}</p>{{end}}
{{template "actions" $}}
<div class="panel ticket centered">
  <p class="hint">{{if .IsInvited}}{{$.Text.InviteCodeLabel}}{{else}}{{$.Text.CodeLabel}}{{end}}</p>
  <code>{{.Code}}</code>
  <p class="hint">{{$.Text.CodeHint}}</p>
</div>
<p class="lead">{{$.Description}}</p>
{{with .Prizes}}
<h2>{{$.Text.Prizes}}</h2>
<ul class="prizes">
  {{range .}}
  <li>
    <img src="{{.ImageURL}}" alt="" loading="lazy">
    <strong>{{.Title}}</strong>
    <span role="img" aria-label="{{$.Text.Coins}}: {{.Cost}}">{{template "coin-icon"}}{{.Cost}}</span>
  </li>
  {{end}}
</ul>
{{end}}
{{end}}
{{end}}
{{template "bottom" .}}
