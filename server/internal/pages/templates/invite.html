{{define "title"}}You’re invited{{end}}

{{define "content"}}
<main class="page narrow">
  <section class="card centered">
    <span class="emblem large">{{template "icon" "ticket"}}</span>
    <h1>You’re invited</h1>
    <p class="secondary">A friend wants you in their workout league. Here’s your code.</p>
    <p class="code">{{range .Characters}}<span>{{.}}</span>{{end}}</p>
    <a class="button wide" href="sweatproof://invite/{{.Code}}">Open in Sweatproof</a>
  </section>
  <section class="card">
    <h2>Don’t have the app yet?</h2>
    <ol class="steps">
      <li>Install Sweatproof on your phone and sign in.</li>
      <li>Tap <strong>Join with code</strong>.</li>
      <li>Enter <strong>{{.Code}}</strong>. Codes last 7 days.</li>
    </ol>
  </section>
</main>
{{end}}
