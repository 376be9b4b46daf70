{{define "top" -}}
<!doctype html>
<html lang="{{.LanguageTag}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Title}} · Perambo</title>
  <meta name="description" content="{{.Description}}">
  <meta property="og:site_name" content="Perambo">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Description}}">
  <meta property="og:image" content="{{.ImageURL}}">
  <meta name="twitter:card" content="summary_large_image">
  {{with .PageURL}}<meta property="og:url" content="{{.}}">{{else}}<meta name="robots" content="noindex">{{end}}
  <link rel="icon" href="/static/icon.svg" type="image/svg+xml">
  <style>{{.StyleSheet}}</style>
</head>
<body>
<header>
  <a class="brand" href="/?lang={{.Locale}}"><svg viewBox="0 0 48 48" aria-hidden="true"><path d="M24 2C13.5 2 5.5 10 5.5 20c0 11 11.5 21 16.5 25.2a3.1 3.1 0 0 0 4 0C31 41 42.5 31 42.5 20 42.5 10 34.5 2 24 2ZM24 8.5Q26 18.5 36 20.5 26 22.5 24 32.5 22 22.5 12 20.5 22 18.5 24 8.5Z"/></svg>Perambo</a>
  <nav aria-label="{{.Text.Language}}">
    <a href="{{.BuildLanguageURL "en"}}" lang="en" title="English" aria-current="{{eq .Locale "en"}}">EN</a>
    <a href="{{.BuildLanguageURL "pt"}}" lang="pt-BR" title="Português" aria-current="{{eq .Locale "pt"}}">PT</a>
  </nav>
</header>
<main>
{{end}}

{{define "bottom"}}
</main>
<footer>
  <a href="/terms?lang={{.Locale}}">{{.Text.Terms}}</a>
  <a href="/privacy?lang={{.Locale}}">{{.Text.Privacy}}</a>
  <a href="/delete-account?lang={{.Locale}}">{{.Text.DeleteAccount}}</a>
</footer>
</body>
</html>
{{end}}

{{define "legal-top"}}
{{- template "top" .}}
<h1>{{.Title}}</h1>
<p class="lead">{{.Description}}</p>
<p class="hint">{{.Text.Updated}}</p>
{{end}}

{{define "contact"}}<a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>{{end}}

{{define "actions"}}
{{with .AppURL}}<a class="button primary" href="{{.}}">{{$.Text.Open}}</a>{{end}}
{{if or .Apps.AppStoreURL .Apps.PlayStoreURL}}
<p class="hint centered">{{.Text.GetApp}}</p>
<div class="stores">
  {{with .Apps.AppStoreURL}}<a class="button" href="{{.}}">{{template "download-icon"}}App Store</a>{{end}}
  {{with .Apps.PlayStoreURL}}<a class="button" href="{{.}}">{{template "download-icon"}}Google Play</a>{{end}}
</div>
{{end}}
{{end}}
