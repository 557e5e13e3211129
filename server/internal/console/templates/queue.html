{{define "title"}}{{capitalize .Tab}} reports{{end}}

{{define "content"}}
<main class="page">
  <h1 class="page-title">{{template "title" .}}</h1>
  {{range .Cases}}
  <a class="card case" href="/console/reports/{{.ID}}">
    <div class="row summary">
      <span class="emblem">{{template "icon" .TargetType}}</span>
      <div class="row-text">
        <h2>{{template "subject" .}}</h2>
        <p class="caption"><bdi>{{or .LeagueName "Deleted league"}}</bdi> · {{formatTime .CreatedAt}}</p>
      </div>
      {{template "chips" .}}
      {{template "icon" "chevron"}}
    </div>
    {{if ne .Status "dismissed"}}
    <div class="item">
      {{if .GetImageID}}<img class="photo" src="/console/reports/{{.ID}}/image?thumbnail=true" alt="Reported photo" loading="lazy">{{end}}
      {{template "text" .}}
    </div>
    {{end}}
  </a>
  {{else}}
  <section class="card centered empty">
    {{if eq .Tab "open"}}
    <span class="emblem large success">{{template "icon" "shield"}}</span>
    <h2>{{if .IsLaterPage}}No more reports{{else}}All clear{{end}}</h2>
    <p class="secondary">New reports appear here, oldest first.</p>
    {{else}}
    <span class="emblem large">{{template "icon" "history"}}</span>
    <h2>No closed reports</h2>
    <p class="secondary">A report moves here when you act on it or dismiss it.</p>
    {{end}}
  </section>
  {{end}}
  {{template "paging" .}}
</main>
{{end}}
