{{define "title"}}Reported {{.Case.TargetType}}{{end}}

{{define "content"}}
<main class="page">
  <div class="page-title">
    <a class="back" href="/console" aria-label="Back to open reports">{{template "icon" "back"}}</a>
    <h1>{{template "title" .}}</h1>
  </div>
  {{template "banner" .}}
  <div class="columns">
    {{with .Case}}
    <div class="column">
      <section class="card">
        <div class="row">
          <span class="emblem">{{template "icon" .TargetType}}</span>
          <h2 class="row-text">{{template "subject" .}}</h2>
        </div>
        {{template "chips" .}}
        <div class="item">
          {{if .GetImageID}}<img class="photo" src="/console/reports/{{.ID}}/image" alt="Reported photo">{{end}}
          {{template "text" .}}
        </div>
      </section>
      <section class="card">
        <h2>Report</h2>
        <dl class="facts">
          <dt>Reason</dt><dd>{{capitalize .Reason}}</dd>
          {{with .Note}}<dt>Note</dt><dd class="text" dir="auto">{{.}}</dd>{{end}}
          <dt>Reported by</dt><dd><bdi>{{formatName .Reporter}}</bdi></dd>
          <dt>League</dt><dd><bdi>{{or .LeagueName "Deleted league"}}</bdi></dd>
          <dt>Filed</dt><dd>{{formatTime .CreatedAt}}</dd>
        </dl>
      </section>
    </div>
    {{end}}
    <div class="column">
      {{with .Case.ListActions}}
      <form class="card" method="post" action="{{$.Path}}">
        <h2>Decision</h2>
        <ul class="list">
          {{range .}}
          {{$wording := getWording .}}
          <li class="row decision">
            <p class="row-text caption" id="{{.}}-effect">{{$wording.Effect}}</p>
            <button class="button tonal {{$wording.Tone}}" name="action" value="{{.}}" aria-describedby="{{.}}-effect">{{$wording.Button}}</button>
          </li>
          {{end}}
        </ul>
      </form>
      {{end}}
      {{with .Entries}}
      <section class="card">
        <h2>History</h2>
        <ul class="list">{{range .}}<li class="row">{{template "entry" .}}</li>{{end}}</ul>
      </section>
      {{end}}
    </div>
  </div>
</main>
{{end}}
