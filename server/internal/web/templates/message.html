{{template "top" .}}
<div class="cover">{{template "skyline"}}</div>
<h1>{{.Title}}</h1>
<p class="lead">{{.Description}}</p>
{{template "actions" .}}
<p class="panel hint">{{.Hint}}</p>
{{template "bottom" .}}
