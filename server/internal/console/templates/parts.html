{{define "head"}}<link rel="stylesheet" href="/static/console.css">{{end}}

{{define "navigation"}}
<nav class="tabs" aria-label="Console">
  <a class="tab" href="/console" {{if eq .Tab "open"}}aria-current="page"{{end}}>Open{{with .OpenCount}} <span class="count">{{.}}</span>{{end}}</a>
  <a class="tab" href="/console/closed" {{if eq .Tab "closed"}}aria-current="page"{{end}}>Closed</a>
  <a class="tab" href="/console/accounts" {{if eq .Tab "accounts"}}aria-current="page"{{end}}>Accounts</a>
  <a class="tab" href="/console/audit" {{if eq .Tab "audit"}}aria-current="page"{{end}}>Audit log</a>
</nav>
<form class="session" method="post" action="/console/sign-out">
  <span>{{.ModeratorEmail}}</span>
  <button class="tab">Sign out</button>
</form>
{{end}}

{{define "banner"}}
{{with .Confirmation}}<p class="banner row success" role="status">{{template "icon" "dismiss"}}{{.}}</p>{{end}}
{{if .IsStale}}<p class="banner row warning" role="alert">{{template "icon" "alert"}}This report changed in the meantime. Here is how it stands now.</p>{{end}}
{{end}}

{{define "paging"}}
{{if or .IsLaterPage .NextCursor}}
<nav class="pages" aria-label="Pages">
  {{if .IsLaterPage}}<a class="button tonal" href="{{.Path}}">First page</a>{{end}}
  {{with .NextCursor}}<a class="button" href="?cursor={{.}}" rel="next">Next page</a>{{end}}
</nav>
{{end}}
{{end}}

{{define "chips"}}
<div class="chips">
  {{if eq .Status "open"}}<span class="chip warning">{{capitalize .Reason}}</span>
  {{else if eq .Status "actioned"}}<span class="chip success">Actioned</span>
  {{else}}<span class="chip neutral">Dismissed</span>{{end}}
  {{if and .Target .Target.Hidden}}<span class="chip neutral">Hidden</span>{{end}}
  {{if .Author.Suspended}}<span class="chip error">Suspended</span>{{end}}
</div>
{{end}}

{{define "subject"}}
{{if eq .TargetType "member"}}Profile of{{else}}{{capitalize .TargetType}} by{{end}} <bdi>{{formatName .Author}}</bdi>
{{end}}

{{define "text"}}
{{with .GetText}}<div class="bubble"><p class="text" dir="auto">{{.}}</p></div>{{end}}
{{if eq .Status "dismissed"}}<p class="caption">The content of a dismissed report isn’t shown.</p>
{{else if not .Target}}<p class="caption">The original has been deleted.{{if .GetText}} This copy is kept until the report is closed.{{end}}</p>{{end}}
{{end}}

{{define "entry"}}
<span class="emblem {{(getWording .Action).Tone}}">{{template "icon" .Action}}</span>
<div class="row-text">
  <p>
    {{if eq .Action "hide"}}Hid a {{.Report.TargetType}} by
    {{else if eq .Action "restore"}}Restored a {{.Report.TargetType}} by
    {{else if eq .Action "suspend"}}Suspended
    {{else if eq .Action "reinstate"}}Reinstated
    {{else if eq .Action "dismiss"}}Dismissed a report about
    {{else}}Deleted account{{end}}
    <strong><bdi>{{if .Report}}{{formatName .User}}{{else}}{{.UserID}}{{end}}</bdi></strong>
  </p>
  <p class="caption">{{.ModeratorEmail}} · {{formatTime .CreatedAt}}</p>
</div>
{{end}}

{{define "linked entries"}}
<ul class="list">
  {{range .}}
  <li>
    {{if .Report}}<a class="row" href="/console/reports/{{.Report.ID}}">{{template "entry" .}}{{template "icon" "chevron"}}</a>
    {{else}}<div class="row">{{template "entry" .}}</div>{{end}}
  </li>
  {{end}}
</ul>
{{end}}
