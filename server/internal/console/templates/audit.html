{{define "title"}}Audit log{{end}}

{{define "content"}}
<main class="page">
  <h1 class="page-title">Audit log</h1>
  {{with .Entries}}
  <section class="card">{{template "linked entries" .}}</section>
  {{else}}
  <section class="card centered empty">
    <span class="emblem large">{{template "icon" "history"}}</span>
    <h2>No decisions yet</h2>
    <p class="secondary">Everything that moderators do is recorded here.</p>
  </section>
  {{end}}
  {{template "paging" .}}
</main>
{{end}}
