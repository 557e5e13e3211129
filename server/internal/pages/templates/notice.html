{{define "title"}}{{.Title}}{{end}}

{{define "content"}}
<main class="page narrow">
  <section class="card centered">
    <span class="emblem large">{{template "icon" .Icon}}</span>
    <h1>{{.Title}}</h1>
    <p class="secondary">{{.Text}}</p>
    {{if .LinkURL}}<a class="button wide" href="{{.LinkURL}}">{{.LinkText}}</a>{{end}}
  </section>
</main>
{{end}}
